import {
  chosenPickup,
  distanceM,
  type IncomingRequest,
  startOf,
  type Trip,
  type TripRider,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { RADIUS, SPACE } from '../../styles/tokens';
import { type MapMarker, RouteMap } from '../map/route-map';
import { markerSpanM } from '../map/use-frame';
import { useMerged } from '../map/use-merged';

interface Props {
  trip: Trip;
  riders: TripRider[];
  waiting: IncomingRequest[];
}

const HEIGHT = 200;

/** The start and the pickup points around it, to judge a detour or an order by. None if all board at the start. */
export function PickupsMap({
  trip,
  riders,
  waiting,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const merged = useMerged();
  const { width } = useWindowDimensions();
  const line = useGeoRoute(trip);

  function markerOf(rider: TripRider, look: Partial<MapMarker>): MapMarker[] {
    const point = chosenPickup(rider, trip);
    const label = t('requests.pickupOf', {
      name: format.name(rider.passenger),
    });
    return point ? [{ ...point, id: rider.id, label, ...look }] : [];
  }

  const pickups = [
    ...riders.flatMap((rider, index) =>
      markerOf(rider, { character: format.number(index + 1) }),
    ),
    ...waiting.flatMap((request) =>
      markerOf(request, {
        icon: 'hourglass',
        colour: 'pin',
        caption: format.name(request.passenger).split(' ')[0],
      }),
    ),
  ];
  if (pickups.length === 0) return null;

  const start = startOf(trip);
  const label = t('map.from', { address: format.address(start.address) });
  const focus = [start, ...pickups];
  const spanM = markerSpanM(focus, {
    width: width - 2 * SPACE.l,
    height: HEIGHT,
  });
  const markers = merged(pickups, spanM);
  // Under a pickup the start needs no ring, since the line begins there.
  if (markers.every((pickup) => distanceM(pickup, start) > spanM))
    markers.push({ ...start, id: 'from', icon: 'ellipse', label });
  return (
    <RouteMap
      hero
      style={styles.map}
      line={line}
      markers={markers.reverse()}
      focus={focus}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: RADIUS.box },
});
