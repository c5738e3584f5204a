import { refuse } from '@carpool/common';
import { Controller, Get } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from './database/database.ts';
import { Public } from './http/access.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  /** 200 while the database answers, else 503. */
  @Public()
  @Get()
  async check(): Promise<{ status: 'ok' }> {
    await this.db
      .rows(sql`select 1`)
      .catch(() => refuse('service_unavailable'));
    return { status: 'ok' };
  }
}
