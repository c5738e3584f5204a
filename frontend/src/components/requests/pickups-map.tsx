import {
  chosenPickup,
  type IncomingRequest,
  startOf,
  type Trip,
  type TripRider,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { RADIUS } from '../../styles/tokens';
import { type MapMarker, RouteMap } from '../map/route-map';

interface Props {
  trip: Trip;
  riders: TripRider[];
  waiting: IncomingRequest[];
}

/** The start and the pickup points around it, to judge a detour or an order by. None if all board at the start. */
export function PickupsMap({
  trip,
  riders,
  waiting,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const line = useGeoRoute(trip);

  function markerOf(rider: TripRider, look: Partial<MapMarker>): MapMarker[] {
    const point = chosenPickup(rider, trip);
    const label = t('requests.pickupOf', {
      name: format.name(rider.passenger),
    });
    return point ? [{ ...point, id: rider.id, label, ...look }] : [];
  }

  const pickups = [
    ...waiting.flatMap((request) =>
      markerOf(request, {
        icon: 'hourglass',
        colour: 'pin',
        caption: format.name(request.passenger).split(' ')[0],
      }),
    ),
    ...riders.flatMap((rider, index) =>
      markerOf(rider, { character: format.number(index + 1) }),
    ),
  ];
  if (pickups.length === 0) return null;

  const start = startOf(trip);
  const label = t('map.from', { address: format.address(start.address) });
  const markers: MapMarker[] = [
    { ...start, id: 'from', icon: 'ellipse', label },
    ...pickups,
  ];
  return (
    <RouteMap
      hero
      style={styles.map}
      line={line}
      markers={markers}
      focus={markers}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: RADIUS.box },
});
