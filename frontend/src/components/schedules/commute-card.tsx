import type { Schedule } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useScheduleWords } from '../../hooks/use-schedule-words';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import type { Commute } from '../../utils/commutes';
import { RouteLine } from '../trips/route-line';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { Column, MainColumn, Row } from '../ui/layout';
import { StateBanner } from './state-banner';

const IDLE_ICONS = {
  noTripSoon: 'calendar-clear-outline',
  paused: 'pause-circle-outline',
  ended: 'stop-circle-outline',
} as const;

function LegFacts({ leg }: { leg: Schedule }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nextTrip, state } = leg;
  const { departTime } = useScheduleWords().timesNow(leg);
  const idle = state === 'running' ? 'noTripSoon' : state;
  return (
    <MainColumn gap="xs" testID="leg">
      <Row gap="xs">
        <Icon
          name={leg.isReturn ? 'return-down-back' : 'arrow-forward'}
          size={16}
        />
        <AppText bold colour="heading">
          {format.time(departTime)}
        </AppText>
      </Row>
      {departTime !== leg.departTime && (
        <Fact
          icon="time-outline"
          text={t('schedules.usually', { time: format.time(leg.departTime) })}
        />
      )}
      {(state !== 'running' || !nextTrip) && (
        <Fact
          icon={IDLE_ICONS[idle]}
          colour={state === 'running' ? undefined : 'pin'}
          text={t(`schedules.idle.${idle}`)}
        />
      )}
      {nextTrip && (
        <>
          <Fact
            icon="calendar-outline"
            text={t('schedules.next', {
              day:
                nextTrip.localTime === departTime
                  ? format.day(nextTrip.localDate)
                  : format.departure(nextTrip),
            })}
          />
          <Fact
            icon="people-outline"
            colour={nextTrip.seatsTaken ? 'primary' : undefined}
            text={
              nextTrip.seatsTaken
                ? t('trips.seatsTaken', {
                    taken: nextTrip.seatsTaken,
                    seats: nextTrip.seats,
                  })
                : t('trips.freeSeats', { count: nextTrip.seats })
            }
          />
        </>
      )}
      {leg.regulars > 0 && (
        <Fact
          icon="repeat"
          text={t('schedules.regulars', { count: leg.regulars })}
        />
      )}
    </MainColumn>
  );
}

/** A schedule in the list, side by side with its return. */
export function CommuteCard({ commute }: { commute: Commute }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useScheduleWords();
  const format = useFormat();
  const navigation = useNavigation();
  const [first] = commute.legs;
  const kept = commute.legs.reduce((sum, leg) => sum + leg.keptTrips, 0);
  const ending = commute.legs.find(({ endsSoon }) => endsSoon);
  return (
    <Column gap="xs">
      <Card
        testID="schedule-card"
        onPress={() =>
          navigation.navigate('ScheduleDetail', { scheduleId: first.id })
        }
      >
        <Row wrap style={styles.heading}>
          <AppText variant="title">{format.weekdays(first.weekdays)}</AppText>
          <AppText variant="meta">{words.span(first)}</AppText>
        </Row>
        <RouteLine route={first} />
        <Row wrap style={styles.legs}>
          {commute.legs.map((leg) => (
            <LegFacts key={leg.id} leg={leg} />
          ))}
        </Row>
        {kept > 0 && (
          <Fact
            icon="alert-circle"
            colour="pin"
            text={t('schedules.kept.banner', { count: kept })}
          />
        )}
      </Card>
      {ending && <StateBanner schedule={ending} />}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  legs: {
    alignItems: 'flex-start',
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
}));
