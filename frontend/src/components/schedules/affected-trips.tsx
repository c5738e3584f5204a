import type { ChangedTrip, RiderName } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';

/** With regulars every trip is booked, and a longer list would push the buttons out of sight. */
export const LISTED_ONE_BY_ONE = 4;

interface LineProps {
  trips: [ChangedTrip, ...ChangedTrip[]];
  /** Those on all of the trips. */
  riders: RiderName[];
  /** In a list by rider, whose trips overlap and must not read as a sum. */
  ridersFirst?: boolean;
  children?: ReactNode;
}

export function AffectedLine({
  trips,
  riders,
  ridersFirst,
  children,
}: LineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const [first] = trips;
  const span = { from: first.localDate, to: (trips.at(-1) ?? first).localDate };
  const when =
    trips.length === 1
      ? format.departure(first)
      : t('schedules.tripsIn', {
          count: trips.length,
          dates: words.range(span),
        });
  const who = riders.length
    ? words.riders(riders)
    : t('schedules.changedAlone');
  return (
    <Column gap="none" testID="affected-trip">
      <AppText bold colour="heading">
        {ridersFirst ? who : when}
      </AppText>
      {ridersFirst ? (
        <Fact icon="calendar-outline" text={when} />
      ) : (
        <Fact icon={riders.length ? 'people' : 'create-outline'} text={who} />
      )}
      {children}
    </Column>
  );
}

/** A line for each rider's trips. Riders with the very same trips share one, as do trips with no rider. */
function byRider(trips: ChangedTrip[]): LineProps[] {
  const lines = new Map<string, LineProps>();
  const riders = new Map(
    trips.flatMap((trip) => trip.riders).map((rider) => [rider.id, rider]),
  );
  for (const rider of [...riders.values(), undefined]) {
    const [first, ...rest] = trips.filter((trip) =>
      rider
        ? trip.riders.some(({ id }) => id === rider.id)
        : trip.riders.length === 0,
    );
    if (!first) continue;
    const key = [first, ...rest].map(({ tripId }) => tripId).join();
    const line = lines.get(key) ?? {
      trips: [first, ...rest],
      riders: [],
      ridersFirst: true,
    };
    if (rider) line.riders.push(rider);
    lines.set(key, line);
  }
  return [...lines.values()];
}

/** The trips that a change touches, and who is on them. A long list is told rider by rider. */
export function AffectedTrips({
  trips,
}: {
  trips: ChangedTrip[];
}): ReactElement {
  const lines: LineProps[] =
    trips.length > LISTED_ONE_BY_ONE
      ? byRider(trips)
      : trips.map((trip) => ({ trips: [trip], riders: trip.riders }));
  return (
    <Column>
      {lines.map((line, index) => (
        <AffectedLine key={index} {...line} />
      ))}
    </Column>
  );
}
