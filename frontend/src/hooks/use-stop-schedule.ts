import {
  bookedTripsIn,
  type DateRange,
  type KeptTrip,
  type Schedule,
  type ScheduleEffect,
} from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { HAS_SERVER } from '../services/backend';
import {
  useChangeSchedule,
  usePreview,
  useRemoveSchedule,
  useSkipDates,
} from './use-schedules';

export type Stop =
  | { kind: 'skip'; range: DateRange }
  | { kind: 'pause' | 'delete'; range?: undefined };

export interface Stopping {
  preview: UseQueryResult<ScheduleEffect>;
  /** The preview is of this very choice, so it can be confirmed. */
  isReady: boolean;
  booked: KeptTrip[];
  isPending: boolean;
  /** `onDone` learns whether a trip was booked after the preview, and so still needs an answer. */
  run: (
    cancelsBooked: boolean,
    onDone: (hasNewBookings: boolean) => void,
  ) => void;
}

/** Skipping, pausing and deleting: see who is affected, then cancel only the trips that were shown. */
export function useStopSchedule(
  schedule: Schedule,
  { kind, range }: Stop,
  bothLegs: boolean,
): Stopping {
  const target = { id: schedule.id, bothLegs };
  const preview = usePreview(
    range
      ? { skip: { ...target, ...range } }
      : { change: { ...target, active: false } },
  );
  const skip = useSkipDates();
  const change = useChangeSchedule();
  const remove = useRemoveSchedule();
  const bookedIn = (effect?: ScheduleEffect): KeptTrip[] =>
    bookedTripsIn(effect?.kept ?? [], schedule, { range, bothLegs });
  const booked = bookedIn(preview.data);

  const run: Stopping['run'] = (cancelsBooked, onDone) => {
    if (kind === 'delete')
      return remove.run(target, { onDone: () => onDone(false) });
    const alignTripIds = cancelsBooked
      ? booked.map(({ tripId }) => tripId)
      : [];
    const handlers = {
      onDone: ({ effect }: { effect: ScheduleEffect }) =>
        onDone(HAS_SERVER && cancelsBooked && bookedIn(effect).length > 0),
    };
    if (range) skip.run({ ...target, ...range, alignTripIds }, handlers);
    else change.run({ ...target, active: false, alignTripIds }, handlers);
  };

  return {
    preview,
    booked,
    run,
    isReady: !HAS_SERVER || (preview.isSuccess && !preview.isPlaceholderData),
    isPending: skip.isPending || change.isPending || remove.isPending,
  };
}
