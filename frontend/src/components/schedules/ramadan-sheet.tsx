import {
  type DateRange,
  type LocalTime,
  ramadanHours,
  type Schedule,
  type SchedulePatch,
  type TimeOverride,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import type { Commute } from '../../utils/commutes';
import { DateTimeField } from '../form/date-time-field';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { ReviewSheet } from './review-sheet';

interface Props {
  legs: Commute['legs'];
  ramadan: DateRange;
  onClose: () => void;
}

/** Sets Ramadan hours both ways in one edit. */
export function RamadanSheet({ legs, ramadan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const [times, setTimes] = useState<Record<string, LocalTime>>({});
  const [patch, setPatch] = useState<SchedulePatch>();
  const [first, second] = legs;
  const hoursOf = ({ id, departTime }: Schedule): TimeOverride => {
    const usual = ramadanHours(ramadan, departTime);
    return { ...usual, departTime: times[id] ?? usual.departTime };
  };
  const overridesOf = (leg: Schedule): TimeOverride[] => [
    ...leg.overrides,
    hoursOf(leg),
  ];

  return patch ? (
    <ReviewSheet
      schedule={first}
      patch={patch}
      onClose={() => setPatch(undefined)}
      onSaved={onClose}
    />
  ) : (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('schedules.ramadan')}
      footer={
        <Button
          kind="submit"
          label={t('schedules.review')}
          onPress={() =>
            setPatch({
              overrides: overridesOf(first),
              pairedOverrides: second && overridesOf(second),
            })
          }
          writes
        />
      }
    >
      <AppText centred>
        {t('schedules.ramadanDates', { dates: words.range(ramadan) })}
      </AppText>
      {legs.map((leg) => (
        <DateTimeField
          key={leg.id}
          mode="time"
          label={t(leg.isReturn ? 'schedules.returnTime' : 'offer.time')}
          hint={t('schedules.usually', { time: format.time(leg.departTime) })}
          value={hoursOf(leg).departTime}
          onChange={(time) => setTimes({ ...times, [leg.id]: time })}
        />
      ))}
    </Sheet>
  );
}
