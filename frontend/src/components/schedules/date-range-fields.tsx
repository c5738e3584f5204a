import type { DateRange, LocalDate } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../form/date-time-field';
import { FieldPair } from '../offer/field-pair';

interface Props {
  value: DateRange;
  onChange: (value: DateRange) => void;
  min?: LocalDate;
  max?: LocalDate;
}

/** A first and a last day. The last follows a first that is moved past it. */
export function DateRangeFields({
  value: { from, to },
  onChange,
  min,
  max,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldPair even>
      <DateTimeField
        mode="date"
        label={t('schedules.firstDay')}
        min={min}
        max={max}
        value={from}
        onChange={(first) =>
          onChange({ from: first, to: to < first ? first : to })
        }
      />
      <DateTimeField
        mode="date"
        label={t('schedules.lastDay')}
        min={from}
        max={max}
        value={to}
        onChange={(last) => onChange({ from, to: last })}
      />
    </FieldPair>
  );
}
