import {
  addDays,
  daysBetween,
  type LocalDate,
  type LocalTime,
  type TimeOverride,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidays } from '../../hooks/use-schedules';
import { DateTimeField } from '../form/date-time-field';
import { FieldFrame } from '../form/field-frame';
import { FieldPair } from '../offer/field-pair';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';

interface CardProps {
  change: TimeOverride;
  isRamadan: boolean;
  onChange: (change: TimeOverride) => void;
  onRemove: () => void;
}

function TimeChangeCard({
  change,
  isRamadan,
  onChange,
  onRemove,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(isRamadan ? 'schedules.ramadan' : 'schedules.timeChange');
  return (
    <Card testID="time-change">
      <Row>
        <Icon name={isRamadan ? 'moon-outline' : 'calendar-outline'} />
        <AppText grow bold colour="heading">
          {title}
        </AppText>
        <IconButton
          icon="trash-outline"
          colour="danger"
          name={t('schedules.remove', { what: title })}
          onPress={onRemove}
        />
      </Row>
      <DateTimeField
        mode="time"
        label={t('schedules.changedTime')}
        value={change.departTime}
        onChange={(departTime) => onChange({ ...change, departTime })}
      />
      <FieldPair>
        <DateTimeField
          mode="date"
          label={t('schedules.firstDay')}
          value={change.from}
          onChange={(from) =>
            onChange({
              ...change,
              from,
              to: change.to < from ? from : change.to,
            })
          }
        />
        <DateTimeField
          mode="date"
          label={t('schedules.lastDay')}
          min={change.from}
          value={change.to}
          onChange={(to) => onChange({ ...change, to })}
        />
      </FieldPair>
      {isRamadan && (
        <AppText variant="meta">{t('schedules.ramadanHint')}</AppText>
      )}
    </Card>
  );
}

interface Props {
  value: TimeOverride[];
  onChange: (value: TimeOverride[]) => void;
  error?: string;
  firstDate: LocalDate;
  usualTime: LocalTime;
}

const RAMADAN_TIME = '09:00';
/** How far the sighting of the moon can move Ramadan. */
const SIGHTING_DAYS = 2;

/** Another time between two dates, after which the usual one is back. */
export function TimeChangesField({
  value,
  onChange,
  error,
  firstDate,
  usualTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const ramadan = useHolidays().find(({ kind }) => kind === 'ramadan');
  const isRamadan = ({ from, to }: TimeOverride): boolean =>
    ramadan !== undefined &&
    [daysBetween(ramadan.from, from), daysBetween(ramadan.to, to)].every(
      (days) => Math.abs(days) <= SIGHTING_DAYS,
    );

  function addWeek(): void {
    const taken = value.map(({ to }) => addDays(to, 1));
    const from = [firstDate, ...taken].sort().at(-1) ?? firstDate;
    onChange([...value, { from, to: addDays(from, 6), departTime: usualTime }]);
  }

  return (
    <FieldFrame
      label={t('schedules.timeChanges')}
      hint={t('schedules.timeChangesHint')}
      error={error}
    >
      {value.map((change, index) => (
        <TimeChangeCard
          key={index}
          change={change}
          isRamadan={isRamadan(change)}
          onChange={(next) =>
            onChange(value.map((old) => (old === change ? next : old)))
          }
          onRemove={() => onChange(value.filter((old) => old !== change))}
        />
      ))}
      <Row wrap gap="xs">
        {ramadan && !value.some(isRamadan) && (
          <Chip
            icon="moon-outline"
            label={t('schedules.ramadan')}
            onPress={() =>
              onChange([
                ...value,
                {
                  from: ramadan.from,
                  to: ramadan.to,
                  departTime: RAMADAN_TIME,
                },
              ])
            }
          />
        )}
        <Chip icon="add" label={t('schedules.otherDates')} onPress={addWeek} />
      </Row>
    </FieldFrame>
  );
}
