import type {
  NoticeDetails,
  NoticeDraft,
  NoticeKind,
} from '../inbox/notice.ts';
import type { Ledger } from '../trips/ledger.ts';

/** Not `seat_freed`: each of those is a trip to ask for again. */
const MERGED_KINDS: NoticeKind[] = [
  'trip_changed',
  'trip_cancelled',
  'request_expired',
  'request_cancelled',
  'rider_joined',
];

function merged([first, ...others]: [
  NoticeDraft,
  ...NoticeDraft[],
]): NoticeDraft {
  if (others.length === 0) return first;
  const all = [first, ...others].map(({ details }) => details);
  const shared = Object.entries(first.details).filter(([name, value]) =>
    all.every((details) => details[name as keyof NoticeDetails] === value),
  );
  const dates = all
    .flatMap((each) => each.dates ?? each.localDate ?? [])
    .sort();
  const changes = [...new Set(all.flatMap((each) => each.changes ?? []))];
  return {
    ...first,
    details: {
      ...Object.fromEntries(shared),
      localDate: dates[0],
      dates: [...new Set(dates)],
      changes: changes.length ? changes : undefined,
      plate: first.details.plate,
      car: first.details.car,
    },
  };
}

/** One action on many trips makes one notice for each person, with the details that hold for all. */
export function mergeTripNotices(ledger: Ledger): void {
  const groups = new Map<string | number, [NoticeDraft, ...NoticeDraft[]]>();
  for (const [index, notice] of ledger.notices.entries()) {
    const { userId, actorId, kind, details } = notice;
    const key = MERGED_KINDS.includes(kind)
      ? JSON.stringify([userId, actorId, kind, details.reason, details.plate])
      : index;
    const group = groups.get(key);
    if (group) group.push(notice);
    else groups.set(key, [notice]);
  }
  ledger.notices = [...groups.values()].map(merged);
}
