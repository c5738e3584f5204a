import {
  type AskOption,
  askOptionFor,
  chosenPickup,
  isAboard,
  mayAskWeekly,
  type ScheduleOffer,
  type Trip,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type HowOften,
  RequestSheet,
} from '../../components/requests/request-sheet';
import { DriverCard } from '../../components/trips/driver-card';
import { FindAnotherButton } from '../../components/trips/find-another-button';
import { MyRequestCard } from '../../components/trips/my-request-card';
import { RidersCard } from '../../components/trips/riders-card';
import {
  GoneTripOverview,
  TripOverview,
} from '../../components/trips/trip-overview';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Row } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/link-row';
import { useMe } from '../../hooks/use-me';
import { useNow } from '../../hooks/use-now';
import { useAskAgain } from '../../hooks/use-requests';
import { useSheetSubject } from '../../hooks/use-sheet-subject';
import { useScheduleOffer } from '../../hooks/use-standing-seats';
import { about } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { LiveMapButton, TripFrame } from './trip-frame';

function AskAgainButtons({
  requestId,
  onChange,
}: {
  requestId: string;
  onChange: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { run, isPending } = useAskAgain();
  const onDone = ({ status }: { status: string }): void =>
    showToast(
      t(status === 'accepted' ? 'tripDetail.seated' : 'tripDetail.sent'),
    );
  return (
    <Row wrap>
      <Button
        grow
        writes
        kind="outline"
        label={t('tripDetail.askDifferently')}
        onPress={onChange}
      />
      <Button
        grow
        writes
        label={t('tripDetail.askAgain')}
        busy={isPending}
        onPress={() => run(requestId, { onDone })}
      />
    </Row>
  );
}

function StandingSeatLink({
  seat,
}: {
  seat: NonNullable<ScheduleOffer['myStandingSeat']>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <LinkRow
        icon="repeat"
        label={t('standingSeats.one')}
        detail={t(`standingSeats.status.${seat.status}`)}
        onPress={() =>
          navigation.navigate(
            'StandingSeat',
            { standingSeatId: seat.id },
            { pop: true },
          )
        }
      />
    </Card>
  );
}

/** Trip Detail for anyone but its driver. `isGone` is for a kept copy of a trip now hidden. */
export function RidersTrip({
  trip,
  isGone,
}: {
  trip: Trip;
  isGone: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { now } = useNow();
  const sheet = useSheetSubject<HowOften>();
  const offer = useScheduleOffer(trip.scheduleId);
  const { myRequest } = trip;
  const option: AskOption = isGone ? 'closed' : askOptionFor(trip, now);
  const mayAskOnce = option === 'ask' || option === 'again';
  const weeklyOffer = offer && mayAskWeekly(offer) ? offer : undefined;
  const hasSeat = isAboard(trip, me.id);

  function footer(): ReactElement | undefined {
    const askOnce = (): void => sheet.open('once');
    if (hasSeat && trip.status === 'active')
      return <LiveMapButton tripId={trip.id} />;
    if (option === 'ask' && offer?.myStandingSeat)
      return (
        <Button
          writes
          kind="outline"
          label={t('tripDetail.askOnce')}
          onPress={askOnce}
        />
      );
    if (option === 'ask')
      return (
        <Button writes label={t('tripDetail.requestSeat')} onPress={askOnce} />
      );
    if (option === 'again' && myRequest)
      return <AskAgainButtons requestId={myRequest.id} onChange={askOnce} />;
    if (weeklyOffer) {
      return (
        <Button
          writes
          kind="outline"
          icon="repeat"
          label={t('tripDetail.askWeekly')}
          onPress={() => sheet.open('weekly')}
        />
      );
    }
    if (myRequest) {
      const needsRide = myRequest.reason && Date.parse(trip.departAt) > now;
      return needsRide ? <FindAnotherButton trip={trip} /> : undefined;
    }
    const why = t(
      option === 'full' ? 'tripDetail.full' : 'tripDetail.departed',
    );
    return (
      <>
        <AppText bold centred>
          {why}
        </AppText>
        <FindAnotherButton trip={trip} />
      </>
    );
  }

  return (
    <TripFrame
      trip={trip}
      pickup={
        myRequest && !myRequest.reason
          ? chosenPickup(myRequest, trip)
          : undefined
      }
      footer={footer()}
    >
      {isGone && !trip.reason && <Banner text={t('tripDetail.gone')} />}
      {isGone ? <GoneTripOverview trip={trip} /> : <TripOverview trip={trip} />}
      {myRequest && (
        <MyRequestCard
          trip={trip}
          request={myRequest}
          isSeatFreed={mayAskOnce && myRequest.reason === 'trip_full'}
        />
      )}
      {offer?.myStandingSeat && (
        <StandingSeatLink seat={offer.myStandingSeat} />
      )}
      <DriverCard trip={trip} isDriving={false} />
      {hasSeat && (
        <RidersCard tripId={trip.id}>
          <AppText role="heading" variant="title">
            {t('tripDetail.fellowRiders', about(me))}
          </AppText>
        </RidersCard>
      )}
      <RequestSheet
        trip={trip}
        sheet={sheet}
        mayAskOnce={mayAskOnce}
        offer={weeklyOffer}
      />
    </TripFrame>
  );
}
