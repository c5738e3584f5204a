import type { TripSummary } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../ui/fact';

/** Whether a trip repeats, and whom it is kept for. */
export function OfferFacts({ trip }: { trip: TripSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {trip.scheduleId && <Fact icon="repeat" text={t('trips.repeats')} />}
      {trip.womenOnly && <Fact icon="female" text={t('trips.womenOnly')} />}
      {trip.circleIds.length > 0 && (
        <Fact icon="lock-closed-outline" text={t('trips.circlesOnly')} />
      )}
    </>
  );
}
