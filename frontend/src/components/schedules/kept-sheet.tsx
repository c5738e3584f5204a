import type { KeptTrip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptChoice } from '../../hooks/use-kept-choice';
import { useAlignTrips } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { KeptTrips } from './kept-trips';

interface Props {
  scheduleId: string;
  trips: KeptTrip[];
  onClose: () => void;
}

/** Makes trips that were left as they were follow their schedule after all. */
export function KeptSheet({ scheduleId, trips, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const align = useAlignTrips();
  const choice = useKeptChoice(trips);
  const { tripIds } = choice;
  const apply = (): void =>
    align.run(
      { id: scheduleId, tripIds },
      {
        onDone: () => {
          showToast(t('schedules.aligned'));
          onClose();
        },
      },
    );

  return (
    <Sheet
      footer={
        <>
          <Button
            label={t('schedules.kept.apply')}
            onPress={apply}
            disabled={tripIds.length === 0}
            busy={align.isPending}
            writes
          />
          <Button
            kind="link"
            label={t('schedules.kept.leave')}
            onPress={onClose}
          />
        </>
      }
      isOpen
      onClose={onClose}
      title={t('schedules.kept.title')}
    >
      <AppText centred>{t('schedules.kept.message')}</AppText>
      <KeptTrips choice={choice} />
    </Sheet>
  );
}
