import type { TimeOverride } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { DateTimeField } from '../form/date-time-field';
import { Disclosure } from '../offer/disclosure';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { DateRangeFields } from './date-range-fields';

interface Props {
  change: TimeOverride;
  isRamadan: boolean;
  startsOpen: boolean;
  onChange: (change: TimeOverride) => void;
  onRemove: () => void;
}

export function TimeChangeCard({
  change,
  isRamadan,
  startsOpen,
  onChange,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  return (
    <Card testID="time-change">
      <Disclosure
        icon={isRamadan ? 'moon-outline' : 'calendar-outline'}
        label={t(isRamadan ? 'schedules.ramadan' : 'schedules.timeChange')}
        detail={words.timeChange(change)}
        startsOpen={startsOpen}
      >
        <DateTimeField
          mode="time"
          label={t('schedules.changedTime')}
          value={change.departTime}
          onChange={(departTime) => onChange({ ...change, departTime })}
        />
        <DateRangeFields
          value={change}
          onChange={(range) => onChange({ ...change, ...range })}
        />
        {isRamadan && (
          <AppText variant="meta">{t('schedules.ramadanHint')}</AppText>
        )}
        <Button
          kind="dangerLink"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onRemove}
        />
      </Disclosure>
    </Card>
  );
}
