// Turns the environment into a server's settings, and names all that is wrong with it.
import express from 'express';
import type { Level } from 'pino';
import type { AppConfig, CodeDelivery, Limits } from '../core/config.ts';
import { CommandError } from './command-error.ts';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
const MIN_SECRET_LENGTH = 32;

export class Settings {
  private readonly faults: string[] = [];

  /** Gives what `read` makes of the settings, unless any of them is wrong. */
  static read<Result>(
    read: (settings: Settings) => Result,
    env = process.env,
  ): Result {
    const settings = new Settings(env);
    const result = read(settings);
    if (settings.faults.length === 0) return result;
    throw new CommandError(
      ['These settings need fixing:', ...settings.faults].join('\n  '),
    );
  }

  private constructor(private readonly env: NodeJS.ProcessEnv) {}

  database(): Pick<
    AppConfig,
    'databaseUrl' | 'databasePoolSize' | 'jwtSecret'
  > {
    const databaseUrl = this.required(
      'DATABASE_URL',
      'a PostgreSQL address, such as postgres://user:password@host:5432/carpool',
      // The driver also takes an empty host, for a Unix socket, which `URL` does not.
      (value) =>
        /^postgres(ql)?:\/\//.test(value) &&
        URL.canParse(value.replace('@/', '@host/')),
    );
    const jwtSecret = this.required(
      'JWT_SECRET',
      `${MIN_SECRET_LENGTH} characters or more, such as the output of \`openssl rand -hex 32\``,
      (value) => value.length >= MIN_SECRET_LENGTH,
    );
    return {
      databaseUrl,
      jwtSecret,
      databasePoolSize: this.number('DATABASE_POOL_SIZE', 10, 2, 1000),
    };
  }

  smsGateway(): CodeDelivery {
    const url = this.required(
      'SMS_WEBHOOK_URL',
      'the http or https address of your SMS gateway, with no user name in it',
      (value) => {
        const parsed = URL.parse(value);
        return /^https?:$/.test(parsed?.protocol ?? '') && !parsed?.username;
      },
    );
    const token = this.env.SMS_WEBHOOK_TOKEN?.trim() || undefined;
    if (token && /[^ -~]/.test(token))
      this.fault('SMS_WEBHOOK_TOKEN', 'printable ASCII');
    // The app waits 15 s for an answer.
    const timeoutMs = this.number('SMS_TIMEOUT_SECONDS', 8, 1, 14) * 1000;
    return { kind: 'webhook', url, token, timeoutMs };
  }

  limits(): Limits {
    return {
      callsPerMinute: this.number('RATE_LIMIT_PER_MINUTE', 600),
      codesPerAddressPerHour: this.number('CODES_PER_ADDRESS_PER_HOUR', 300),
      codesPerDay: this.number('CODES_PER_DAY', 10_000),
    };
  }

  port(): number {
    return this.number('PORT', 3000, 0, 65_535);
  }

  trustProxy(): AppConfig['trustProxy'] {
    const value = this.env.TRUST_PROXY?.trim() || 'false';
    if (value === 'false') return false;
    // Express's own `true` believes the whole header, which a client can forge.
    if (value === 'true') return 1;
    if (/^\d+$/.test(value)) return Number(value);
    try {
      express().set('trust proxy', value);
    } catch {
      this.fault(
        'TRUST_PROXY',
        'the number of proxies in front, or their addresses or subnets',
      );
    }
    return value;
  }

  logLevel(fallback: Level): Level {
    const value = this.env.LOG_LEVEL || fallback;
    const level = LOG_LEVELS.find((known) => known === value);
    if (!level) this.fault('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`);
    return level ?? fallback;
  }

  private required(
    name: string,
    wanted: string,
    isValid: (value: string) => boolean,
  ): string {
    const value = this.env[name]?.trim() ?? '';
    if (!value) this.faults.push(`${name} is not set. It must be ${wanted}.`);
    else if (!isValid(value)) this.fault(name, wanted);
    return value;
  }

  private number(
    name: string,
    fallback: number,
    min = 1,
    max = Number.MAX_SAFE_INTEGER,
  ): number {
    const value = Number(this.env[name]?.trim() || fallback);
    if (!Number.isInteger(value) || value < min || value > max) {
      const range =
        max === Number.MAX_SAFE_INTEGER
          ? `${min} or more`
          : `from ${min} to ${max}`;
      this.fault(name, `a whole number, ${range}`);
    }
    return value;
  }

  // The value is never repeated: it may be a secret.
  private fault(name: string, wanted: string): void {
    this.faults.push(`${name} must be ${wanted}.`);
  }
}
