import { aYearAfter, SEARCH_WINDOW, type WallClock } from '@carpool/common';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { DateTimeField } from '../../components/form/date-time-field';
import { Button } from '../../components/ui/button';
import { Chip } from '../../components/ui/chip';
import { Row } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/sheet';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';

export interface When extends WallClock {
  /** Minutes either side. */
  window: number;
}

interface Props {
  when: When;
  onChange: (when: When) => void;
  /** More chips for the row. */
  children?: ReactNode;
}

const WINDOWS = [
  SEARCH_WINDOW.min,
  SEARCH_WINDOW.default,
  45,
  60,
  90,
  SEARCH_WINDOW.max,
];

/** The date, time and window of a search, as chips that open a sheet. */
export function WhenRow({ when, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);
  const close = (): void => setOpen(false);
  const margin = (minutes: number): string =>
    t('search.margin', { duration: format.duration(minutes) });
  return (
    <Row wrap>
      <Chip
        icon="calendar-outline"
        label={format.departure(when)}
        onPress={open}
      />
      <Chip label={margin(when.window)} onPress={open} />
      {children}
      <Sheet isOpen={isOpen} onClose={close} title={t('search.when')}>
        <DateTimeField
          mode="date"
          label={t('search.date')}
          min={today}
          max={aYearAfter(today)}
          value={when.localDate}
          onChange={(localDate) => onChange({ ...when, localDate })}
        />
        <DateTimeField
          mode="time"
          label={t('search.time')}
          value={when.localTime}
          onChange={(localTime) => onChange({ ...when, localTime })}
        />
        <ChoiceField
          label={t('search.window')}
          options={WINDOWS.map((value) => ({ value, label: margin(value) }))}
          value={when.window}
          onChange={(window) => onChange({ ...when, window })}
        />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </Row>
  );
}
