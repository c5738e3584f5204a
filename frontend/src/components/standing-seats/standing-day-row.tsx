import type { StandingDay, StandingSeat } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGiveUpSeat } from '../../hooks/use-give-up-seat';
import { useFormat } from '../../hooks/use-format';
import { describeProblem } from '../../services/i18n';
import { Facts } from '../requests/request-facts';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact, type FactProps } from '../ui/fact';
import { Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';

const LOOKS = {
  booked: { icon: 'checkmark-circle', colour: 'success' },
  asked: { icon: 'hourglass-outline', colour: 'pin' },
  unbooked: { icon: 'alert-circle', colour: 'danger' },
  skipped: { icon: 'remove-circle-outline' },
  no_trip: { icon: 'close-circle-outline' },
} satisfies Record<string, Omit<FactProps, 'text'>>;

interface Props {
  day: StandingDay;
  seat: StandingSeat;
}

/** One day of a rider's standing seat: skip it if booked, or go and ask for it. */
export function StandingDayRow({ day, seat }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useFormat().departure(day);
  const { giveUp, isPending } = useGiveUpSeat();
  const { tripId, requestId, reason } = day;
  const state = day.state !== 'booked' && requestId ? 'asked' : day.state;
  const openTrip = (): void => {
    if (tripId) navigation.navigate('TripDetail', { tripId });
  };
  return (
    <Row testID="standing-day">
      <Tappable disabled={!tripId} onPress={openTrip} style={styles.day}>
        <AppText colour="heading">{when}</AppText>
        <Facts>
          <Fact {...LOOKS[state]} text={t(`standingSeats.day.${state}`)} />
          {day.scheduleId !== seat.scheduleId && (
            <Fact icon="return-down-back" text={t('standingSeats.back')} />
          )}
        </Facts>
        {state === 'unbooked' && reason && (
          <AppText variant="meta">
            {describeProblem({
              code: reason === 'not_enough_seats' ? 'trip_full' : reason,
            })}
          </AppText>
        )}
      </Tappable>
      {state === 'booked' && requestId && (
        <Button
          writes
          kind="link"
          label={t('standingSeats.skip')}
          name={t('standingSeats.skipNamed', { when })}
          busy={isPending}
          onPress={() =>
            void giveUp(
              { id: requestId, status: 'accepted', standingSeatId: seat.id },
              day,
            )
          }
        />
      )}
      {state === 'unbooked' && tripId && (
        <Button
          kind="link"
          label={t('standingSeats.ask')}
          name={t('standingSeats.askNamed', { when })}
          onPress={openTrip}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
