import type { Schedule } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { type Stop, useStopSchedule } from '../../hooks/use-stop-schedule';
import { HAS_SERVER } from '../../services/backend';
import { showToast } from '../../services/toasts';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { PendingState } from '../ui/states';
import { BothLegsSwitch } from './both-legs-switch';
import { AffectedTrips } from './affected-trips';

interface Props {
  schedule: Schedule;
  stop: Stop;
  onClose: () => void;
  onDone?: () => void;
}

/** Confirms a skip, a pause or a deletion, naming every rider who would lose a seat. */
export function StopSheet({
  schedule,
  stop,
  onClose,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const [bothLegs, setBothLegs] = useState(Boolean(schedule.pairedScheduleId));
  const { preview, booked, isReady, isPending, run } = useStopSchedule(
    schedule,
    stop,
    bothLegs,
  );
  const { kind, range } = stop;
  const dates = range ? words.range(range) : '';
  const isBooked = booked.length > 0;
  const emptyTrips = preview.data?.cancelled.length;
  const mayKeepBooked = kind === 'pause' || range?.from !== range?.to;

  const confirm = (cancelsBooked: boolean): void =>
    run(cancelsBooked, (hasNewBookings) => {
      if (hasNewBookings)
        return showToast(t('schedules.bookedMeanwhile'), { isError: true });
      showToast(t(`schedules.stop.${kind}.done`, { dates }));
      onClose();
      onDone?.();
    });

  return (
    <Sheet
      footer={
        <>
          <Button
            kind={isBooked || kind === 'delete' ? 'danger' : 'primary'}
            label={t(
              `schedules.stop.${kind}.${isBooked ? 'andTell' : 'action'}`,
            )}
            onPress={() => confirm(true)}
            disabled={!isReady}
            busy={isPending}
            writes
          />
          {isBooked && mayKeepBooked && (
            <Button
              kind="link"
              label={t('schedules.keepBooked')}
              onPress={() => confirm(false)}
              disabled={!isReady || isPending}
              writes
            />
          )}
        </>
      }
      isOpen
      onClose={onClose}
      title={t(`schedules.stop.${kind}.title`, { dates })}
    >
      <AppText centred>{t(`schedules.stop.${kind}.message`)}</AppText>
      <BothLegsSwitch
        schedule={schedule}
        value={bothLegs}
        onChange={setBothLegs}
      />
      {HAS_SERVER && (!preview.data || preview.isError) && (
        <PendingState query={preview} />
      )}
      {emptyTrips ? (
        <Banner
          icon="car-outline"
          text={t('schedules.emptyCancelled', { count: emptyTrips })}
        />
      ) : null}
      {isBooked && (
        <Banner
          icon="alert-circle"
          colour="danger"
          text={t('schedules.bookedCancelled', { count: booked.length })}
        >
          <AffectedTrips trips={booked} />
        </Banner>
      )}
    </Sheet>
  );
}
