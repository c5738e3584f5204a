import type { StandingSeat } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/requests/call-button';
import { Words } from '../../components/requests/request-facts';
import { ChangedTerms } from '../../components/standing-seats/changed-terms';
import { DaysOff } from '../../components/standing-seats/days-off';
import { RegularCard } from '../../components/standing-seats/regular-card';
import {
  SeatStatusFact,
  SeatTerms,
} from '../../components/standing-seats/seat-facts';
import { StandingDayRow } from '../../components/standing-seats/standing-day-row';
import { PersonLine } from '../../components/trips/person-line';
import { PersonActions } from '../../components/trust/person-actions';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { useMe } from '../../hooks/use-me';
import {
  useStandingSeat,
  useStandingSeatAction,
} from '../../hooks/use-standing-seats';
import { askToConfirm } from '../../stores/confirmation.store';
import type { ScreenProps } from '../../utils/routes';

function EndButton({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const write = useStandingSeatAction();
  const question =
    seat.status === 'pending'
      ? {
          title: t('tripDetail.cancelRequestTitle'),
          action: t('tripDetail.cancelRequest'),
        }
      : {
          title: t('standingSeats.endTitle'),
          message: t('standingSeats.endWarning'),
          action: t('standingSeats.end'),
        };
  async function end(): Promise<void> {
    if (await askToConfirm({ ...question, isDestructive: true })) {
      write.run({ id: seat.id, action: 'cancel' });
    }
  }
  return (
    <Button
      writes
      kind="dangerOutline"
      label={question.action}
      busy={write.isPending}
      onPress={end}
    />
  );
}

function RidersSeat({ seat }: { seat: StandingSeat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = [...new Set(seat.days.map(({ firstLegDate }) => firstLegDate))];
  return (
    <>
      <ChangedTerms seat={seat} />
      <Card>
        <PersonLine person={seat.driver}>
          <PersonActions person={seat.driver} />
        </PersonLine>
        <SeatTerms seat={seat} />
        <SeatStatusFact seat={seat} />
        <Words text={seat.message} />
        {'tripsCompleted' in seat.driver && (
          <CallButton kind="outline" person={seat.driver} />
        )}
      </Card>
      {seat.status === 'accepted' && (
        <Card>
          <AppText role="heading" variant="title">
            {t('standingSeats.comingDays')}
          </AppText>
          {seat.days.length === 0 && (
            <AppText variant="meta">{t('standingSeats.noDays')}</AppText>
          )}
          <DaysOff seat={seat} />
          {dates.map((date) => (
            <StandingDayRow key={date} seat={seat} date={date} />
          ))}
        </Card>
      )}
      {seat.reason ? (
        <Button
          icon="search"
          label={t('trips.findRide')}
          onPress={() => navigation.navigate('RouteSearch')}
        />
      ) : (
        <EndButton seat={seat} />
      )}
    </>
  );
}

/** One standing seat, for its rider, or for its driver coming from a notice. */
export function StandingSeatScreen({
  route,
}: ScreenProps<'StandingSeat'>): ReactElement {
  const { t } = useTranslation();
  const { id: myId } = useMe();
  const query = useStandingSeat(route.params.standingSeatId);
  const seat = query.data;
  return (
    <Screen title={t('standingSeats.one')}>
      {!seat ? (
        <PendingState query={query} />
      ) : seat.passengerId === myId ? (
        <RidersSeat seat={seat} />
      ) : (
        <RegularCard key={seat.id} seat={seat} />
      )}
    </Screen>
  );
}
