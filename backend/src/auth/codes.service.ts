import { createHmac, randomInt } from 'node:crypto';
import {
  type CodeAttempt,
  type CodesSent,
  DAY,
  fullCodeLimit,
  HOUR,
  type Language,
  refuse,
  refuseCode,
  tryCode,
} from '@carpool/common';
import { Injectable, Logger } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { AppConfig } from '../core/config.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { Jobs } from '../core/jobs.ts';
import { CodeSender } from './code-sender.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

/** One-time codes. Their limits are counted in the database, so they hold across servers. */
@Injectable()
export class CodesService {
  private readonly logger = new Logger(CodesService.name);

  constructor(
    private readonly config: AppConfig,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sender: CodeSender,
    jobs: Jobs,
  ) {
    jobs.every('forget-sign-in-codes', '10 * * * *', async () => {
      await db.rows(
        sql`delete from sign_in_code where created_at <= ${sqlInstant(clock.now() - DAY)}`,
      );
    });
  }

  async send(
    phone: string,
    address: string,
    language: Language,
  ): Promise<void> {
    if (this.config.codeDelivery.kind === 'fixed') return;
    const phoneHash = this.hash(phone);
    const id = await this.reserve(phoneHash, this.hash(address));
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const outcome = await this.sender.send(phone, code, language);
    if (outcome === 'refused') {
      await this.db.rows(sql`delete from sign_in_code where id = ${id}`);
    } else {
      // Only now can it be tried, so a send that is not counted gives no guesses.
      await this.inTurn(() =>
        this.db.rows(sql`
          update sign_in_code
          set code_hash = case when id = ${id} then ${this.hash(phone + code)} end
          where phone_hash = ${phoneHash}`),
      );
    }
    if (outcome !== 'sent') refuse('sms_failed');
  }

  /** Uses up a right code and runs `signIn`, in one transaction. A wrong one costs a try. */
  async redeem(
    phone: string,
    code: string,
    signIn: () => Promise<string>,
  ): Promise<string> {
    const result = await this.db.transact(async () => {
      const fault = await this.attempt(phone, code);
      return fault ? { fault } : { token: await signIn() };
    });
    return result.fault ? refuseCode(result.fault) : result.token;
  }

  private async attempt(
    phone: string,
    code: string,
  ): Promise<CodeAttempt<SignInCodeEntity>['fault']> {
    const delivery = this.config.codeDelivery;
    if (delivery.kind === 'fixed') {
      return code === delivery.code ? undefined : 'wrong_code';
    }
    // Parallel guesses queue on the row, so each is counted.
    const [sent] = await this.db.rows<SignInCodeEntity>(sql`
      select ${this.db.columns(SignInCodeEntity, 'c')} from sign_in_code c
      where phone_hash = ${this.hash(phone)} and code_hash is not null for update`);
    const guess = this.hash(phone + code);
    const { fault, spent } = tryCode(sent, guess, this.clock.now());
    if (spent) await this.db.save(SignInCodeEntity, [spent]);
    return fault;
  }

  /** Counts a send against the limits before it is made. */
  private reserve(phoneHash: string, addressHash: string): Promise<string> {
    return this.inTurn(async () => {
      const now = this.clock.now();
      const isRecent = sql`created_at > ${sqlInstant(now - HOUR)}`;
      const [sent] = await this.db.rows<CodesSent>(sql`
        select count(*) filter (where ${isRecent} and phone_hash = ${phoneHash})::int as "toNumberThisHour",
          count(*) filter (where ${isRecent} and address_hash = ${addressHash})::int as "forAddressThisHour",
          count(*)::int as "toAllToday"
        from sign_in_code where created_at > ${sqlInstant(now - DAY)}`);
      const full = fullCodeLimit(sent as CodesSent, this.config.limits);
      if (full === 'everyone') this.logger.warn('CODES_PER_DAY is used up');
      if (full) refuse('too_many_codes');
      const id = newId();
      await this.db.save(SignInCodeEntity, [
        {
          id,
          phoneHash,
          addressHash,
          codeHash: null,
          tries: 0,
          createdAt: now,
        },
      ]);
      return id;
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.db.transact(async () => {
      await this.db.rows(
        sql`select pg_advisory_xact_lock(hashtext('sign_in_code'))`,
      );
      return work();
    });
  }

  private hash(value: string): string {
    return createHmac('sha256', this.config.jwtSecret)
      .update(`sign-in:${value}`)
      .digest('base64url');
  }
}
