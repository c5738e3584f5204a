import type { LocalTime, WeekdayTimes } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useIsLargeText } from '../../styles/text-size';
import { WEEK } from '../../utils/format';
import { DateTimeField } from '../form/date-time-field';
import { FieldFrame } from '../form/field-frame';
import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';

interface Props {
  value: WeekdayTimes;
  onChange: (value: WeekdayTimes) => void;
  error?: string;
  weekdays: number[];
  usualTime: LocalTime;
}

/** A time of its own for any of the schedule's weekdays. */
export function WeekdayTimesField({
  value,
  onChange,
  error,
  weekdays,
  usualTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useIsLargeText();
  const days = WEEK.filter((day) => weekdays.includes(day));
  const set = (day: number, time: LocalTime): void =>
    onChange({ ...value, [day]: time });
  const clear = (day: number): void =>
    onChange(
      Object.fromEntries(
        Object.entries(value).filter(([key]) => Number(key) !== day),
      ),
    );

  const unset = days.filter((day) => !value[day]);
  return (
    <Column>
      <FieldFrame label={t('schedules.weekdayTimes')} error={error}>
        <Row wrap gap="xs">
          {unset.map((day) => (
            <Chip
              key={day}
              columns={isLarge || unset.length === 4 ? 2 : 3}
              icon="add"
              label={format.weekday(day)}
              onPress={() => set(day, usualTime)}
            />
          ))}
        </Row>
      </FieldFrame>
      {days.map((day) => {
        const time = value[day];
        const label = t('schedules.timeOn', {
          day: format.weekday(day, 'long'),
        });
        return time ? (
          <Row key={day} gap="xs" style={{ alignItems: 'flex-end' }}>
            <Column grow>
              <DateTimeField
                mode="time"
                label={label}
                value={time}
                onChange={(next) => set(day, next)}
              />
            </Column>
            <IconButton
              icon="trash-outline"
              colour="danger"
              name={t('schedules.remove', { what: label })}
              onPress={() => clear(day)}
            />
          </Row>
        ) : null;
      })}
    </Column>
  );
}
