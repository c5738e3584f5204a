import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { GeoController } from './geo.controller.ts';
import { GeoService } from './geo.service.ts';

@Module({
  controllers: [GeoController],
  providers: [GeoService],
  exports: [GeoService],
})
export class GeoModule {
  constructor(host: HttpAdapterHost, geo: GeoService) {
    // A command that only borrows the services never listens.
    host.listen$.subscribe(() => geo.loadImportAhead());
  }
}
