import type { Point, Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteHero } from '../../components/map/route-hero';
import { SaveRouteButton } from '../../components/places/save-route-button';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';

interface Props {
  trip: Trip;
  /** The reader's own, if it is not the start. */
  pickup?: Point;
  footer: ReactNode;
  children: ReactNode;
}

export function LiveMapButton({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="success"
      icon="navigate"
      label={t('tripDetail.openLive')}
      onPress={() =>
        navigation.navigate('ActiveTrip', { tripId }, { pop: true })
      }
    />
  );
}

/** What Trip Detail is for every reader. */
export function TripFrame({
  trip,
  pickup,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const myId = useMe().id;
  const reason =
    trip.reason === 'driver_cancelled' && trip.driverId === myId
      ? 'byYou'
      : trip.reason;
  return (
    <Screen title={t('tripDetail.title')} footer={footer}>
      <RouteHero route={trip} pickup={pickup} />
      {reason && (
        <Banner
          icon="close-circle-outline"
          colour="danger"
          text={t(`tripDetail.cancelledBecause.${reason}`)}
        />
      )}
      {children}
      <SaveRouteButton route={trip} time={trip.localTime} />
    </Screen>
  );
}
