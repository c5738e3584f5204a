import { setTimeout } from 'node:timers/promises';
import { refuse } from '@carpool/common';
import { Controller, Get } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from './database/database.ts';
import { Public } from './http/access.ts';

const PATIENCE_MS = 3000;

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  /** 200 while the database answers, else 503. */
  @Public()
  @Get()
  async check(): Promise<{ status: 'ok' }> {
    const answers = await Promise.race([
      this.db.rows(sql`select 1`).then(
        () => true,
        () => false,
      ),
      setTimeout(PATIENCE_MS, false, { ref: false }),
    ]);
    return answers ? { status: 'ok' } : refuse('service_unavailable');
  }
}
