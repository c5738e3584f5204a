import {
  type DateRange,
  isInRange,
  type LocalDate,
  type Schedule,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { useRestoreDates } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/button';
import { BothLegsSwitch } from './both-legs-switch';

interface Props {
  schedule: Schedule;
  date: LocalDate;
  onDone: () => void;
}

/** Brings back a skipped day, or the whole leave that it is part of. */
export function RestoreForm({ schedule, date, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const [bothLegs, setBothLegs] = useState(Boolean(schedule.pairedScheduleId));
  const restore = useRestoreDates();
  const leave = schedule.skips.find(
    (skip) => skip.from < skip.to && isInRange(date, skip),
  );
  const run = (range: DateRange): void =>
    restore.run(
      { ...range, id: schedule.id, bothLegs },
      {
        onDone: () => {
          showToast(t('schedules.restored', { dates: words.range(range) }));
          onDone();
        },
      },
    );

  return (
    <>
      <BothLegsSwitch
        schedule={schedule}
        value={bothLegs}
        onChange={setBothLegs}
      />
      <Button
        icon="arrow-undo-outline"
        label={t('schedules.restoreDay')}
        onPress={() => run({ from: date, to: date })}
        busy={restore.isPending}
        writes
      />
      {leave && (
        <Button
          kind="link"
          label={t('schedules.restoreNamed', { what: words.range(leave) })}
          onPress={() => run(leave)}
          disabled={restore.isPending}
          writes
        />
      )}
    </>
  );
}
