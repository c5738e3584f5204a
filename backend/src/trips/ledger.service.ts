import { Ledger, type LedgerChanges } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import {
  Database,
  sqlIds,
  sqlInstant,
  StaleLocks,
} from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { UsersService } from '../users/users.service.ts';
import { LedgerLoader } from './ledger-loader.ts';
import { LedgerWriter } from './ledger-writer.ts';

export interface LedgerScope {
  /** Whoever may gain or move a seat, complete a trip, or use a vehicle. */
  userIds?: string[];
  scheduleIds?: string[];
  tripIds?: string[];
  /** Adds to `userIds` everyone with an open request on those trips. */
  withRiders?: boolean;
}

/** A function is asked again under the locks, and the work restarts if it grew. */
type ScopeSource = LedgerScope | (() => Promise<LedgerScope>);
type Locks = Record<'userIds' | 'scheduleIds' | 'tripIds', string[]>;
type Rule<Result> = (ledger: Ledger) => Result | Promise<Result>;
type Listener = (changes: LedgerChanges) => void | Promise<void>;

function covers(held: string[], needed: string[]): boolean {
  const heldIds = new Set(held);
  return needed.every((id) => heldIds.has(id));
}

/** The one place that changes trips and seats: lock, apply a rule, save. */
@Injectable()
export class LedgerService {
  private readonly listeners: Listener[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly loader: LedgerLoader,
    private readonly writer: LedgerWriter,
  ) {}

  /** Lets a higher floor act on every change, inside its transaction. */
  onChanges(listener: Listener): void {
    this.listeners.push(listener);
  }

  run<Result>(source: ScopeSource, rule: Rule<Result>): Promise<Result> {
    return this.db.transact(async () => {
      const locks = await this.lock(await this.resolve(source));
      const needed = await this.resolve(source);
      const kinds = Object.keys(locks) as (keyof Locks)[];
      if (!kinds.every((kind) => covers(locks[kind], needed[kind]))) {
        throw new StaleLocks();
      }

      const ledger = await this.open(locks);
      const result = await rule(ledger);
      const changes = ledger.changes();
      this.checkLocked(changes, locks);
      await this.writer.save(ledger, changes);
      for (const listener of this.listeners) await listener(changes);
      return result;
    });
  }

  /** The rule's answer, with nothing locked or saved. */
  async preview<Result>(
    source: ScopeSource,
    rule: Rule<Result>,
  ): Promise<Result> {
    return rule(await this.open(await this.resolve(source)));
  }

  private async open({ userIds, tripIds }: Locks): Promise<Ledger> {
    const now = this.clock.now();
    return new Ledger(
      await this.loader.load(userIds, tripIds, now),
      now,
      newId,
    );
  }

  private async resolve(source: ScopeSource): Promise<Locks> {
    const scope = typeof source === 'function' ? await source() : source;
    const { userIds = [], scheduleIds = [], tripIds = [] } = scope;
    const riderIds = scope.withRiders
      ? await this.db.ids(sql`
          select passenger_id as id from seat_request
          where trip_id = any(${sqlIds(tripIds)}) and reason is null`)
      : [];
    return { userIds: [...userIds, ...riderIds], scheduleIds, tripIds };
  }

  /** The one lock order: users, then schedules, then trips, each by id. */
  private async lock({ userIds, scheduleIds, tripIds }: Locks): Promise<Locks> {
    await this.users.lock(userIds);
    if (scheduleIds.length) {
      await this.db.rows(sql`
        select from schedule where id = any(${sqlIds(scheduleIds)})
        order by id for no key update`);
    }
    // Seating a rider cancels their pending requests on other trips.
    const lockedTripIds = await this.db.ids(sql`
      select id from trip where id = any(${sqlIds(tripIds)} || array(
        select trip_id from seat_request
        where passenger_id = any(${sqlIds(userIds)}) and status = 'pending'
          and depart_at > ${sqlInstant(this.clock.now())}))
      order by id for no key update`);
    return { userIds, scheduleIds, tripIds: [...tripIds, ...lockedTripIds] };
  }

  /** A scope that is too narrow is a bug that could oversell, so it must not pass quietly. */
  private checkLocked(changes: LedgerChanges, locks: Locks): void {
    const added = changes.trips.filter(({ before }) => !before);
    const writable = [...locks.tripIds, ...added.map(({ after }) => after.id)];
    const written = [
      ...changes.trips.map(({ after }) => after.id),
      ...changes.requests.map(({ after }) => after.tripId),
    ];
    const seated = changes.requests
      .filter(({ after }) => after.status === 'accepted')
      .filter(
        ({ before, after }) =>
          before?.status !== 'accepted' || before.departAt !== after.departAt,
      )
      .map(({ after }) => after.passengerId);
    if (
      !covers(writable, written) ||
      !covers(locks.userIds, [...seated, ...changes.completedBy])
    ) {
      throw new Error('A rule changed rows outside its ledger scope');
    }
  }
}
