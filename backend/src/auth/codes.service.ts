import { refuseField } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { AppConfig } from '../core/config.ts';

@Injectable()
export class CodesService {
  constructor(private readonly config: AppConfig) {}

  check(code: string): void {
    const { codeDelivery } = this.config;
    if (codeDelivery.kind !== 'fixed' || code !== codeDelivery.code) {
      refuseField('code', 'wrong_code');
    }
  }
}
