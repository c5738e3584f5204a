import type { ChangedTrip } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';

/** A trip that a change touches, and who is on it. */
export function TripRidersLine({
  trip,
  children,
}: {
  trip: ChangedTrip;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  return (
    <Column gap="none" testID="affected-trip">
      <AppText bold colour="heading">
        {format.departure(trip)}
      </AppText>
      {trip.riders.length ? (
        <Fact icon="people" text={words.riders(trip.riders)} />
      ) : (
        <Fact icon="create-outline" text={t('schedules.changedAlone')} />
      )}
      {children}
    </Column>
  );
}
