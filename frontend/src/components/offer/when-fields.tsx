import { aYearAfter } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useRideField } from '../../hooks/use-ride-field';
import type { RideForm } from '../../hooks/use-ride-form';
import { DateTimeField } from '../form/date-time-field';
import { FieldPair } from './field-pair';

interface Props {
  form: RideForm;
  /** Without it the date is fixed, and only the time shows. */
  dateLabel?: string;
}

export function WhenFields({ form, dateLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useNow().localDate;
  const date = useRideField(form, 'date');
  const time = useRideField(form, 'time');
  const timeField = (
    <DateTimeField mode="time" label={t('offer.time')} {...time} />
  );
  if (!dateLabel) return timeField;
  return (
    <FieldPair>
      <DateTimeField
        mode="date"
        label={dateLabel}
        min={today}
        max={aYearAfter(today)}
        {...date}
      />
      {timeField}
    </FieldPair>
  );
}
