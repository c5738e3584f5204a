import type {
  StandingLeg,
  StandingSeat,
  StandingSeatStatus,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { Facts, PickupFact, Words } from '../requests/request-facts';
import { AppText } from '../ui/app-text';
import { Fact, type FactProps } from '../ui/fact';
import { Column } from '../ui/layout';

const LOOKS: Record<StandingSeatStatus, Omit<FactProps, 'text'>> = {
  pending: { icon: 'hourglass-outline', colour: 'pin' },
  accepted: { icon: 'checkmark-circle', colour: 'success' },
  declined: { icon: 'close-circle-outline', colour: 'danger' },
  cancelled: { icon: 'remove-circle-outline', colour: 'textSecondary' },
};

export function SeatStatusFact({
  seat: { status, reason, needsConfirming },
}: {
  seat: Pick<StandingSeat, 'status' | 'reason'> &
    Partial<Pick<StandingSeat, 'needsConfirming'>>;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'accepted' && needsConfirming) {
    return <Fact {...LOOKS.pending} text={t('standingSeats.onHold')} />;
  }
  const word = t(`standingSeats.status.${status}`);
  const text =
    reason && reason !== 'declined'
      ? t('common.dotted', {
          first: word,
          second: t(`standingSeats.reason.${reason}`),
        })
      : word;
  return <Fact {...LOOKS[status]} text={text} />;
}

function LegTimes({
  leg,
  isReturn,
}: {
  leg: StandingLeg;
  isReturn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { schedule } = leg;
  const weekdays = leg.weekdays.filter((day) =>
    schedule.weekdays.includes(day),
  );
  const dropped = leg.weekdays.filter((day) => !weekdays.includes(day));
  const { departTime, others } = useScheduleWords().timesNow({
    ...schedule,
    weekdays,
  });
  return (
    <Column gap="none">
      {weekdays.length > 0 && (
        <AppText bold colour="heading">
          {t(isReturn ? 'standingSeats.returnLeg' : 'standingSeats.legTimes', {
            days: format.weekdays(weekdays),
            time: format.time(departTime),
          })}
        </AppText>
      )}
      {dropped.length > 0 && (
        <Fact
          icon="close-circle-outline"
          colour="pin"
          text={t(
            isReturn ? 'standingSeats.noReturnOn' : 'standingSeats.noTripOn',
            { days: format.weekdays(dropped) },
          )}
        />
      )}
      {others.map((line) => (
        <Fact key={line} icon="time-outline" text={line} />
      ))}
    </Column>
  );
}

/** What a standing seat covers: its days and times, route, pickup, seats and share. */
export function SeatTerms({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { schedule } = seat.legs[0] as StandingLeg;
  const dearest = (name: 'costShare' | 'highestShare'): string =>
    format.money(Math.max(...seat.legs.map((leg) => leg[name])));
  const [usual, share] = [dearest('costShare'), dearest('highestShare')];
  return (
    <Column gap="xs">
      <AppText variant="meta">{format.route(schedule)}</AppText>
      {seat.legs.map((leg, index) => (
        <LegTimes key={leg.schedule.id} leg={leg} isReturn={index > 0} />
      ))}
      <PickupFact pickup={seat.pickup} route={schedule} />
      {!seat.reason && (
        <Facts>
          <Fact
            icon="person-outline"
            text={t('common.seats', { count: seat.seats })}
          />
          <Fact
            icon="calendar-outline"
            text={t('standingSeats.until', {
              date: format.date(schedule.endDate),
            })}
          />
          <Fact
            icon="cash-outline"
            colour="primary"
            text={t(
              usual === share
                ? 'standingSeats.share'
                : 'standingSeats.usualShare',
              { usual, share },
            )}
          />
          {schedule.state === 'paused' && (
            <Fact
              icon="pause-circle-outline"
              colour="pin"
              text={t('standingSeats.paused')}
            />
          )}
        </Facts>
      )}
      <Words text={seat.note} />
    </Column>
  );
}
