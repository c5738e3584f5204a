import {
  addDays,
  aYearAfter,
  type DateRange,
  isInRange,
  type StandingSeat,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import {
  useRestoreStandingDays,
  useSkipStandingDays,
} from '../../hooks/use-standing-seats';
import { showToast } from '../../services/toasts';
import { DateRangeFields } from '../schedules/date-range-fields';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { MainColumn, Row } from '../ui/layout';
import { Sheet } from '../ui/sheet';

/** Takes back days that the rider gave up, and says so if one has no room left. */
export function RideAfterAllButton({
  seatId,
  range,
  label,
}: {
  seatId: string;
  range: DateRange;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const restore = useRestoreStandingDays();
  const dates = words.range(range);
  function onDone({ days }: StandingSeat): void {
    const isError = days.some(
      ({ firstLegDate, state }) =>
        isInRange(firstLegDate, range) &&
        (state === 'skipped' || state === 'unbooked'),
    );
    showToast(
      t(isError ? 'standingSeats.notAllBack' : 'standingSeats.back', { dates }),
      { isError },
    );
  }
  return (
    <Button
      writes
      kind="link"
      label={label}
      name={t('standingSeats.rideNamed', { label, dates })}
      busy={restore.isPending}
      onPress={() => restore.run({ ...range, id: seatId }, { onDone })}
    />
  );
}

function DaysOffSheet({
  seatId,
  onClose,
}: {
  seatId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const today = useNow().localDate;
  const [range, setRange] = useState({
    from: addDays(today, 1),
    to: addDays(today, 7),
  });
  const skip = useSkipStandingDays();
  function onDone(): void {
    showToast(t('schedules.stop.skip.done', { dates: words.range(range) }));
    onClose();
  }
  return (
    <Sheet isOpen onClose={onClose} title={t('schedules.takeLeave')}>
      <AppText centred>{t('standingSeats.leaveMessage')}</AppText>
      <DateRangeFields
        value={range}
        onChange={setRange}
        min={today}
        max={aYearAfter(today)}
      />
      <Button
        writes
        label={t('standingSeats.skipDays')}
        busy={skip.isPending}
        onPress={() => skip.run({ ...range, id: seatId }, { onDone })}
      />
    </Sheet>
  );
}

/** A rider's coming leave, and the way to take more. */
export function DaysOff({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const [isOpen, setOpen] = useState(false);
  // A single day within the 14 has its own row.
  const leaves = seat.skips.filter(
    ({ from, to }) =>
      from < to || !seat.days.some(({ firstLegDate }) => firstLegDate === from),
  );
  return (
    <>
      {leaves.map((range) => (
        <Row wrap key={range.from} testID="days-off" style={{ rowGap: 0 }}>
          <MainColumn>
            <Fact icon="airplane-outline" text={words.range(range)} />
          </MainColumn>
          <RideAfterAllButton
            seatId={seat.id}
            range={range}
            label={t('schedules.restore')}
          />
        </Row>
      ))}
      <Button
        writes
        kind="outline"
        icon="airplane-outline"
        label={t('schedules.takeLeave')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DaysOffSheet seatId={seat.id} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
