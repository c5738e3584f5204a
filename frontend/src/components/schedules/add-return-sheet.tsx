import { returnsNextDay, type Schedule } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddReturn } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { USUAL_RETURN_TIME } from '../../utils/ride-values';
import { DateTimeField } from '../form/date-time-field';
import { RouteLine } from '../trips/route-line';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

export function AddReturnSheet({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [returnTime, setReturnTime] = useState(USUAL_RETURN_TIME);
  const add = useAddReturn();
  const publish = (): void =>
    add.run(
      { id: schedule.id, returnTime },
      {
        onDone: () => {
          showToast(t('schedules.published'));
          onClose();
        },
      },
    );
  return (
    <Sheet isOpen onClose={onClose} title={t('schedules.addReturn')}>
      <AppText centred>{t('schedules.returnCopies')}</AppText>
      <RouteLine
        route={{
          fromAddress: schedule.toAddress,
          toAddress: schedule.fromAddress,
        }}
      />
      <DateTimeField
        mode="time"
        label={t('schedules.returnTime')}
        hint={
          returnsNextDay(schedule.departTime, returnTime)
            ? t('schedules.nextDay')
            : undefined
        }
        value={returnTime}
        onChange={setReturnTime}
      />
      <Button
        kind="submit"
        label={t('schedules.publish')}
        onPress={publish}
        busy={add.isPending}
        writes
      />
    </Sheet>
  );
}
