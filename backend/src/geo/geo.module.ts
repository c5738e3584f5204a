import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR, HttpAdapterHost } from '@nestjs/core';
import { GeoController } from './geo.controller.ts';
import { GeoService } from './geo.service.ts';
import { TranslationsInterceptor } from './translations.interceptor.ts';

@Module({
  controllers: [GeoController],
  providers: [
    GeoService,
    { provide: APP_INTERCEPTOR, useClass: TranslationsInterceptor },
  ],
  exports: [GeoService],
})
export class GeoModule {
  constructor(host: HttpAdapterHost, geo: GeoService) {
    // A command that only borrows the services never listens.
    host.listen$.subscribe(() => geo.loadImportAhead());
  }
}
