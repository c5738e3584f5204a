// The stand-in's database. Like the server, it opens a ledger, applies a rule and saves.
import {
  type AddressBook,
  type Instant,
  Ledger,
  type NoticeRecord,
  outdatedNotices,
  presentNotice,
  recordDeadlines,
  refuse,
  type RequestRecord,
  ScheduleBook,
  type ScheduleRecord,
  statusAudiences,
  topUpSchedules,
  type TripRecord,
  type UserRecord,
  type VehicleRecord,
  type Viewer,
} from '@carpool/common';
import type { RealtimeEvents } from '../realtime';

type Emit = <Name extends keyof RealtimeEvents>(
  name: Name,
  payload: RealtimeEvents[Name],
) => void;

export function viewerOf(user: UserRecord): Viewer {
  return { ...user, circleIds: [], blockedIds: [], trustedByIds: [] };
}

export class Memory {
  readonly users = new Map<string, UserRecord>();
  readonly vehicles = new Map<string, VehicleRecord>();
  readonly trips = new Map<string, TripRecord>();
  readonly requests = new Map<string, RequestRecord>();
  readonly schedules = new Map<string, ScheduleRecord>();
  readonly addressBooks = new Map<string, AddressBook>();
  /** Newest first. */
  notices: NoticeRecord[] = [];
  /** The token is fixed, so the caller is whoever signed in last. */
  phone: string | null = null;
  private idsUsed = 0;

  constructor(
    readonly now: () => Instant,
    private readonly emit: Emit,
  ) {}

  readonly newId = (): string =>
    `00000000-0000-7000-8000-${String(++this.idsUsed).padStart(12, '0')}`;

  signedInUser(): UserRecord | undefined {
    return [...this.users.values()].find(
      ({ phone }) => phone !== null && phone === this.phone,
    );
  }

  user(id: string): UserRecord {
    return this.users.get(id) ?? refuse('not_found');
  }

  open(): ScheduleBook {
    const state = {
      people: [...this.users.values()].map(viewerOf),
      trips: this.trips.values(),
      requests: this.requests.values(),
    };
    return new ScheduleBook(new Ledger(state, this.now(), this.newId), {
      schedules: [...this.schedules.values()],
      vehicles: [...this.vehicles.values()],
    });
  }

  /** Nothing is saved if the rule refuses. */
  change<Result>(rule: (book: ScheduleBook) => Result): Result {
    const book = this.open();
    const result = rule(book);
    const { schedules, removedScheduleIds } = book.changes();
    for (const schedule of schedules) this.schedules.set(schedule.id, schedule);
    for (const id of removedScheduleIds) this.schedules.delete(id);
    this.saveLedger(book.ledger);
    return result;
  }

  /** What the server's timed jobs do. */
  catchUp(): void {
    this.change((book) => {
      for (const id of this.trips.keys()) recordDeadlines(book.ledger, id);
      topUpSchedules(book);
    });
  }

  private saveLedger(ledger: Ledger): void {
    const { trips, requests, notices, reopened, completedBy } =
      ledger.changes();
    for (const { after } of trips) this.trips.set(after.id, after);
    for (const { after } of requests) this.requests.set(after.id, after);
    for (const user of completedBy.map((id) => this.user(id)))
      user.tripsCompleted++;
    this.notices = this.notices.filter(
      ({ kind, details }) =>
        kind !== 'request_declined' ||
        !reopened.some(({ id }) => id === details.requestId),
    );
    for (const { userId, kind, about } of outdatedNotices(ledger)) {
      for (const notice of this.notices) {
        if (
          notice.userId === userId &&
          notice.details.requestId === about.requestId &&
          notice.kind === kind
        )
          notice.readAt ??= ledger.now;
      }
    }

    const listenerId = this.signedInUser()?.id ?? '';
    for (const draft of notices) {
      const notice = {
        ...draft,
        id: this.newId(),
        createdAt: ledger.now,
        readAt: null,
      };
      this.notices.unshift(notice);
      if (notice.userId !== listenerId) continue;
      this.emit(
        'notice',
        presentNotice(notice, this.users.get(notice.actorId ?? '')),
      );
    }
    for (const { userIds, event } of statusAudiences(ledger)) {
      if (userIds.includes(listenerId)) this.emit('trip:status', event);
    }
  }
}
