import {
  endOf,
  type LocalDate,
  mayAskSingly,
  mayTakeBack,
  type StandingDay,
  type StandingLeg,
  type StandingSeat,
  unbookedDays,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useSkipStandingDays } from '../../hooks/use-standing-seats';
import { useTakeRoute } from '../../hooks/use-take-route';
import { describeProblem } from '../../services/i18n';
import { askToConfirm } from '../../stores/confirmation.store';
import { useIsLargeText } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact, type FactProps } from '../ui/fact';
import { Icon } from '../ui/icon';
import { MainColumn, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { RideAfterAllButton } from './days-off';

const LOOKS = {
  booked: { icon: 'checkmark-circle', colour: 'success' },
  asked: { icon: 'hourglass-outline', colour: 'pin' },
  unbooked: { icon: 'alert-circle', colour: 'danger' },
  skipped: { icon: 'remove-circle-outline' },
  no_trip: { icon: 'close-circle-outline' },
} satisfies Record<string, Omit<FactProps, 'text'>>;

interface Props {
  seat: StandingSeat;
  date: LocalDate;
}

/** It opens its trip, where that leg alone can be skipped. */
function Leg({
  leg,
  isReturn,
}: {
  leg: StandingDay;
  isReturn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { tripId } = leg;
  const state = leg.state !== 'booked' && leg.requestId ? 'asked' : leg.state;
  return (
    <Tappable
      testID="standing-leg"
      disabled={!tripId}
      onPress={() => tripId && navigation.navigate('TripDetail', { tripId })}
      style={[styles.leg, useIsLargeText() ? styles.wholeLine : styles.shared]}
    >
      <Row gap="xs">
        <Icon
          name={isReturn ? 'return-down-back' : 'arrow-forward'}
          size={16}
          colour="textSecondary"
        />
        <AppText variant="meta" colour="text">
          {useFormat().time(leg.localTime)}
        </AppText>
      </Row>
      <Fact {...LOOKS[state]} text={t(`standingSeats.day.${state}`)} />
    </Tappable>
  );
}

function Unbooked({
  leg,
  onFindOther,
}: {
  leg: StandingDay;
  onFindOther: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useFormat().departure(leg);
  const { tripId, reason } = leg;
  const code = reason === 'not_enough_seats' ? 'trip_full' : reason;
  return (
    <Row wrap>
      <MainColumn>
        <AppText variant="meta">
          {code ? describeProblem({ code }) : t('tripDetail.seatFreed')}
        </AppText>
      </MainColumn>
      {code === 'trip_full' && (
        <Button
          kind="link"
          label={t('standingSeats.findOther')}
          name={t('standingSeats.findOtherNamed', { when })}
          onPress={onFindOther}
        />
      )}
      {tripId && mayAskSingly(leg) && (
        <Button
          kind="link"
          label={t('standingSeats.ask')}
          name={t('standingSeats.askNamed', { when })}
          onPress={() => navigation.navigate('TripDetail', { tripId })}
        />
      )}
    </Row>
  );
}

/** One date of a rider's standing seat. Skipping it frees both legs. */
export function StandingDayRow({ seat, date }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const skipDays = useSkipStandingDays();
  const takeRoute = useTakeRoute();
  const isLargeText = useIsLargeText();
  const when = format.day(date);
  const range = { from: date, to: date };
  const legs = seat.days.filter(({ firstLegDate }) => firstLegDate === date);
  const givenUp = legs.some(mayTakeBack);
  const lost = legs.find(({ state }) => state === 'no_trip');
  const booked = legs.filter(({ state }) => state === 'booked');

  async function skip(): Promise<void> {
    const times = booked.map(({ localTime }) => format.time(localTime));
    const isSure = await askToConfirm({
      title: t('standingSeats.skipTitle', { when }),
      message: t('standingSeats.skipMessage', { times }),
      action: t('standingSeats.skipDay'),
      isDestructive: true,
    });
    if (isSure) skipDays.run({ ...range, id: seat.id });
  }

  function findOther(day: StandingDay): void {
    const { schedule, pickup } = seat.legs.find(
      (leg) => leg.schedule.id === day.scheduleId,
    ) as StandingLeg;
    takeRoute.search({ from: pickup, to: endOf(schedule) }, day);
  }

  const takeBack = givenUp && (
    <RideAfterAllButton
      seatId={seat.id}
      range={range}
      label={t('standingSeats.rideAfterAll')}
    />
  );
  return (
    <View testID="standing-day" style={styles.day}>
      <AppText bold colour="heading">
        {when}
      </AppText>
      <Row wrap style={styles.legs}>
        {legs.map((leg) => (
          <Leg
            key={leg.scheduleId}
            leg={leg}
            isReturn={leg.scheduleId === seat.returnScheduleId}
          />
        ))}
        <View style={!isLargeText && styles.action}>
          {booked.length > 0 && (
            <Button
              writes
              kind="link"
              label={t('standingSeats.skip')}
              name={t('standingSeats.skipNamed', { when })}
              busy={skipDays.isPending}
              onPress={skip}
            />
          )}
          {booked.length === 0 && !givenUp && lost && (
            <Button
              kind="link"
              label={t('standingSeats.findOther')}
              name={t('standingSeats.findOtherNamed', { when })}
              onPress={() => findOther(lost)}
            />
          )}
          {booked.length === 0 && takeBack}
        </View>
      </Row>
      {booked.length > 0 && takeBack && <Row>{takeBack}</Row>}
      {unbookedDays({ days: legs }).map((leg) => (
        <Unbooked
          key={leg.scheduleId}
          leg={leg}
          onFindOther={() => findOther(leg)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  legs: { columnGap: 2 },
  leg: { justifyContent: 'center' },
  shared: { flex: 1 },
  wholeLine: { width: '100%' },
  action: { minWidth: 80, alignItems: 'flex-end' },
}));
