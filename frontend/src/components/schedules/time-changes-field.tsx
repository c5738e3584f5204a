import {
  addDays,
  isRamadanHours,
  type LocalDate,
  type LocalTime,
  ramadanHours,
  type TimeOverride,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRamadan } from '../../hooks/use-ramadan';
import { FieldFrame } from '../form/field-frame';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { TimeChangeCard } from './time-change-card';

interface Props {
  value: TimeOverride[];
  onChange: (value: TimeOverride[]) => void;
  error?: string;
  firstDate: LocalDate;
  usualTime: LocalTime;
}

/** Another time between two dates, after which the usual one is back. */
export function TimeChangesField({
  value,
  onChange,
  error,
  firstDate,
  usualTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  // A card starts open only when it is added. A removal shifts the rest, so it folds them all.
  const [{ folded, removals }, setFolds] = useState({
    folded: value.length,
    removals: 0,
  });
  const ramadan = useRamadan();
  const isRamadan = (change: TimeOverride): boolean =>
    ramadan !== undefined && isRamadanHours(change, ramadan);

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
          key={`${removals}-${index}`}
          change={change}
          isRamadan={isRamadan(change)}
          startsOpen={index >= folded}
          onChange={(next) =>
            onChange(value.map((old) => (old === change ? next : old)))
          }
          onRemove={() => {
            setFolds({ folded: value.length - 1, removals: removals + 1 });
            onChange(value.filter((old) => old !== change));
          }}
        />
      ))}
      <Row wrap gap="xs">
        {ramadan && !value.some(isRamadan) && (
          <Chip
            icon="moon-outline"
            label={t('schedules.ramadan')}
            onPress={() =>
              onChange([...value, ramadanHours(ramadan, usualTime)])
            }
          />
        )}
        <Chip icon="add" label={t('schedules.otherDates')} onPress={addWeek} />
      </Row>
    </FieldFrame>
  );
}
