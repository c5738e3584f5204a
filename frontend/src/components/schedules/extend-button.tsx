import { endTogether, extendedEndDate, needsExtending } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useChangeSchedule, useSchedules } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { otherLeg } from '../../utils/commutes';
import { Button } from '../ui/button';

/** One tap for another three months. It shows only while the schedule's end is near or past. */
export function ExtendButton({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const schedules = useSchedules().data ?? [];
  const change = useChangeSchedule();
  const schedule = schedules.find(({ id }) => id === scheduleId);
  if (!schedule || !needsExtending(schedule)) return null;

  const other = otherLeg(schedule, schedules);
  const bothLegs = other !== undefined && endTogether(schedule, other);
  const endDate = extendedEndDate(schedule.endDate, today);
  const date = format.date(endDate);
  return (
    <Button
      kind="outline"
      label={t('schedules.extend', { date })}
      onPress={() =>
        change.run(
          { id: scheduleId, endDate, bothLegs },
          { onDone: () => showToast(t('schedules.extended', { date })) },
        )
      }
      busy={change.isPending}
      writes
    />
  );
}
