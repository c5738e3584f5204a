import type { CalendarDay, DateRange, Schedule } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { useAlignTrips, useKeptTrips } from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { useLanguage } from '../../stores/settings.store';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';
import { LinkRow } from '../ui/link-row';
import { Sheet } from '../ui/sheet';
import { DayTimeForm } from './day-time-form';
import { RestoreForm } from './restore-form';

interface Props {
  schedule: Schedule;
  day: CalendarDay;
  onClose: () => void;
  onSkip: (range: DateRange) => void;
}

function DayFacts({ day }: { day: CalendarDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const language = useLanguage();
  const { trip, holiday, localTime, state } = day;
  return (
    <Column gap="xs">
      {holiday && (
        <Fact icon="flag" colour="danger" text={holiday.name[language]} />
      )}
      {trip && localTime && (
        <Fact
          icon="time-outline"
          text={t('schedules.leavesAt', { time: format.time(localTime) })}
        />
      )}
      {trip && (
        <Fact
          icon="checkmark-circle-outline"
          text={t('trips.seatsTaken', {
            taken: trip.seatsTaken,
            seats: trip.seats,
          })}
        />
      )}
      {trip?.riders.length ? (
        <Fact icon="people" text={words.riders(trip.riders)} />
      ) : null}
      {trip?.pendingRequests ? (
        <Fact
          icon="hourglass-outline"
          colour="pin"
          text={t('schedules.waiting', { count: trip.pendingRequests })}
        />
      ) : null}
      {trip && day.skipped && (
        <Fact
          icon="alert-circle"
          colour="pin"
          text={t('schedules.skippedButBooked')}
        />
      )}
      {(state === 'later' || state === 'skipped' || state === 'paused') && (
        <Fact
          icon="information-circle-outline"
          text={t(`schedules.dayIs.${state}`)}
        />
      )}
    </Column>
  );
}

/** One date of a schedule: what is on it, and what can be done about it. */
export function DaySheet({
  schedule,
  day,
  onClose,
  onSkip,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const align = useAlignTrips();
  const { localDate, trip, state } = day;
  const kept = useKeptTrips(schedule.id).data?.find(
    ({ tripId }) => tripId === trip?.id,
  );
  const isAhead = trip ? trip.status === 'scheduled' : state !== 'skipped';
  const open = (screen: 'EditTrip' | 'TripDetail', tripId: string): void => {
    onClose();
    navigation.navigate(screen, { tripId });
  };
  const follow = (tripId: string): void =>
    align.run(
      { id: schedule.id, tripIds: [tripId] },
      {
        onDone: () => {
          showToast(t('schedules.aligned'));
          onClose();
        },
      },
    );

  return (
    <Sheet isOpen onClose={onClose} title={format.date(localDate)}>
      <DayFacts day={day} />
      {trip && (
        <Column gap="none">
          <LinkRow
            icon="car-outline"
            label={t('schedules.openTrip')}
            onPress={() => open('TripDetail', trip.id)}
          />
          {isAhead && (
            <LinkRow
              icon="create-outline"
              label={t('schedules.changeOneTrip')}
              onPress={() => open('EditTrip', trip.id)}
            />
          )}
        </Column>
      )}
      {kept?.align === 'move' && (
        <Button
          kind="outline"
          icon="repeat"
          label={t('schedules.followSchedule')}
          onPress={() => follow(kept.tripId)}
          busy={align.isPending}
          writes
        />
      )}
      {state === 'later' && (
        <DayTimeForm schedule={schedule} date={localDate} onDone={onClose} />
      )}
      {day.skipped && (
        <RestoreForm schedule={schedule} date={localDate} onDone={onClose} />
      )}
      {isAhead && (
        <Button
          kind="dangerOutline"
          icon="close"
          label={t('schedules.skipDay')}
          onPress={() => {
            onClose();
            onSkip({ from: localDate, to: localDate });
          }}
          writes
        />
      )}
    </Sheet>
  );
}
