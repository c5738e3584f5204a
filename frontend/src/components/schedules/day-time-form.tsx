import {
  departTimeOn,
  type LocalDate,
  type Schedule,
  withTimeOn,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeSchedule } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { DateTimeField } from '../form/date-time-field';
import { Button } from '../ui/button';

interface Props {
  schedule: Schedule;
  date: LocalDate;
  onDone: () => void;
}

/** Changes the time of one date that has no trip yet. */
export function DayTimeForm({ schedule, date, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const planned = departTimeOn(schedule, date);
  const [time, setTime] = useState(planned);
  const change = useChangeSchedule();
  const save = (): void =>
    change.run(
      { id: schedule.id, overrides: withTimeOn(schedule, date, time) },
      {
        onDone: () => {
          showToast(t('schedules.saved'));
          onDone();
        },
      },
    );
  return (
    <>
      <DateTimeField
        mode="time"
        label={t('schedules.timeThisDay')}
        value={time}
        onChange={setTime}
      />
      {time !== planned && (
        <Button
          kind="submit"
          label={t('common.save')}
          onPress={save}
          busy={change.isPending}
          writes
        />
      )}
    </>
  );
}
