import { Migration0001Core } from './0001-core.ts';
import { Migration0002SignIn } from './0002-sign-in.ts';
import { Migration0003Schedules } from './0003-schedules.ts';
import { Migration0004StandingSeats } from './0004-standing-seats.ts';
import { Migration0005Trust } from './0005-trust.ts';
import { Migration0006Places } from './0006-places.ts';
import { Migration0007Accounts } from './0007-accounts.ts';

export const MIGRATIONS = [
  Migration0001Core,
  Migration0002SignIn,
  Migration0003Schedules,
  Migration0004StandingSeats,
  Migration0005Trust,
  Migration0006Places,
  Migration0007Accounts,
];
