import { addDays, departTimeOn } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useSchedules } from '../../hooks/use-schedules';
import { HAS_SERVER } from '../../services/backend';
import { type ComingDay, nextCommuteDay } from '../../utils/commutes';
import { Button } from '../ui/button';
import { StopSheet } from './stop-sheet';

/** For a driver's Home: skips the next day of each commute that runs on it. */
export function SkipNextTripButton(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const coming = nextCommuteDay(useSchedules().data ?? [], today);
  const [chosen, setChosen] = useState<ComingDay>();
  if (!HAS_SERVER) return null;

  function labelOf({ schedule, date }: ComingDay): string {
    const day =
      date === addDays(today, 1) ? t('schedules.tomorrow') : format.date(date);
    const time = format.time(departTimeOn(schedule, date));
    const what =
      coming.length > 1 ? t('common.dayAndTime', { day, time }) : day;
    return t('schedules.skipNamed', { what });
  }

  return (
    <>
      {coming.map((day) => (
        <Button
          key={day.schedule.id}
          kind="outline"
          icon="calendar-clear-outline"
          label={labelOf(day)}
          onPress={() => setChosen(day)}
          writes
        />
      ))}
      {chosen && (
        <StopSheet
          schedule={chosen.schedule}
          stop={{ kind: 'skip', range: { from: chosen.date, to: chosen.date } }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
