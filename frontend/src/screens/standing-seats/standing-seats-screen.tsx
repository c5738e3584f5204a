import {
  countDates,
  needsAttention,
  type StandingSeat,
  unbookedDays,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '../../components/requests/request-facts';
import {
  SeatStatusFact,
  SeatTerms,
} from '../../components/standing-seats/seat-facts';
import { PersonLine } from '../../components/trips/person-line';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useStandingSeats } from '../../hooks/use-standing-seats';

function SeatCard({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      testID="standing-seat-card"
      onPress={() =>
        navigation.navigate('StandingSeat', { standingSeatId: seat.id })
      }
    >
      <PersonLine person={seat.driver} />
      <SeatTerms seat={seat} />
      {!needsAttention(seat) && <SeatStatusFact seat={seat} />}
      <Words text={seat.message} />
      {needsAttention(seat) && (
        <Fact
          icon="alert-circle"
          colour="pin"
          text={
            seat.needsConfirming
              ? t('standingSeats.needsAttention')
              : t('standingSeats.unbooked', {
                  count: countDates(unbookedDays(seat)),
                })
          }
        />
      )}
    </Card>
  );
}

/** A rider's standing seats, the open ones first. */
export function StandingSeatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seats = useStandingSeats({ role: 'rider' });
  return (
    <Screen fill title={t('standingSeats.title')}>
      <QueryList
        query={seats}
        items={
          seats.data &&
          [...seats.data].sort((a, b) => Number(!b.reason) - Number(!a.reason))
        }
        renderItem={(seat) => <SeatCard seat={seat} />}
        empty={
          <EmptyState
            icon="repeat"
            title={t('standingSeats.none')}
            hint={t('standingSeats.noneHint')}
          >
            <Button
              label={t('trips.findRide')}
              onPress={() => navigation.navigate('RouteSearch')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
