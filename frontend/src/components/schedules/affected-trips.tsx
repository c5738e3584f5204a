import type { ChangedTrip } from '@carpool/common';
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
  /** Trips with the same riders. */
  trips: [ChangedTrip, ...ChangedTrip[]];
  children?: ReactNode;
}

export function AffectedLine({ trips, children }: LineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const [first] = trips;
  const span = { from: first.localDate, to: (trips.at(-1) ?? first).localDate };
  return (
    <Column gap="none" testID="affected-trip">
      <AppText bold colour="heading">
        {trips.length === 1
          ? format.departure(first)
          : t('schedules.tripsIn', {
              count: trips.length,
              dates: words.range(span),
            })}
      </AppText>
      {first.riders.length ? (
        <Fact icon="people" text={words.riders(first.riders)} />
      ) : (
        <Fact icon="create-outline" text={t('schedules.changedAlone')} />
      )}
      {children}
    </Column>
  );
}

/** The trips that a change touches, and who is on them. A long list is grouped by riders. */
export function AffectedTrips({
  trips,
}: {
  trips: ChangedTrip[];
}): ReactElement {
  const groups = new Map<string, LineProps['trips']>();
  for (const trip of trips) {
    const riders = trip.riders.map(({ id }) => id).sort();
    const key = trips.length > LISTED_ONE_BY_ONE ? riders.join() : trip.tripId;
    const group = groups.get(key);
    if (group) group.push(trip);
    else groups.set(key, [trip]);
  }
  return (
    <Column>
      {[...groups].map(([key, group]) => (
        <AffectedLine key={key} trips={group} />
      ))}
    </Column>
  );
}
