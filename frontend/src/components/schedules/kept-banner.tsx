import { awaitsDecision } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptTrips } from '../../hooks/use-schedules';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { KeptSheet } from './kept-sheet';

/** Booked trips that an edit, a skip or a pause left as they were. */
export function KeptBanner({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const trips = useKeptTrips(scheduleId).data ?? [];
  const count = trips.filter(awaitsDecision).length;
  return (
    <>
      {count > 0 && (
        <Banner
          icon="alert-circle"
          colour="pin"
          text={t('schedules.kept.banner', { count })}
        >
          <Button
            kind="outline"
            label={t('schedules.kept.review')}
            onPress={() => setOpen(true)}
          />
        </Banner>
      )}
      {isOpen && (
        <KeptSheet
          scheduleId={scheduleId}
          trips={trips}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
