import {
  endOf,
  type LatLng,
  nextStopFor,
  type Person,
  startOf,
  type TripRider,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { useMe } from '../../hooks/use-me';
import { useTripPositions } from '../../hooks/use-positions';
import { about } from '../../services/i18n';
import { isStale } from '../../services/live/ride-status';
import type { Ride } from '../../stores/live.store';
import { type MapMarker, RouteMap } from '../map/route-map';

/** About 500 m. */
const CELL_DEGREES = 0.005;
/** Leaves room for a marker's caption. */
const MARGIN_SHARE = 0.15;

/** Whole grid cells with a margin, so that the camera moves now and then and not with every ping. */
function frameAround(car: LatLng, stop: LatLng): LatLng[] {
  const span = (a: number, b: number): [number, number] => {
    const low = Math.floor(Math.min(a, b) / CELL_DEGREES) * CELL_DEGREES;
    const high = Math.ceil(Math.max(a, b) / CELL_DEGREES) * CELL_DEGREES;
    const margin = (high - low) * MARGIN_SHARE;
    return [low - margin, high + margin];
  };
  const [south, north] = span(car.lat, stop.lat);
  const [west, east] = span(car.lng, stop.lng);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The route with its stops and everyone's marker. Pings redraw this, not the screen around it. */
export function LiveMap({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, riders } = ride;
  const { positions, now } = useTripPositions(trip.id);

  function pickupMarker(rider: TripRider, index: number): MapMarker[] {
    if (rider.status !== 'accepted') return [];
    const point = rider.pickup ?? startOf(trip);
    const name = format.name(rider.passenger);
    return [
      {
        ...point,
        id: `pickup-${rider.id}`,
        character: format.number(index + 1),
        label: t('live.next.pickup', { name, address: point.address }),
      },
    ];
  }

  function personMarker(person: Person): MapMarker[] {
    const position = positions[person.id];
    if (!position) return [];
    const name = format.name(person);
    const stale = isStale(position, now);
    const lastSeen = stale ? t('live.lastSeen') : undefined;
    const isDriver = person.id === trip.driverId;
    const who = isDriver ? t('live.driver', { name, ...about(person) }) : name;
    return [
      {
        id: person.id,
        lat: position.lat,
        lng: position.lng,
        label: lastSeen ? t('common.list', { items: [who, lastSeen] }) : who,
        icon: isDriver ? 'car-sport' : 'person',
        colour: isDriver ? 'success' : 'pin',
        caption: lastSeen ?? (isDriver ? undefined : name.split(' ')[0]),
        stale,
      },
    ];
  }

  const car = positions[trip.driverId];
  const { point } = nextStopFor(useMe().id, trip, riders, car);
  const end = endOf(trip);
  const label = t('map.to', { address: end.address });
  return (
    <RouteMap
      line={useGeoRoute(trip)}
      focus={car && frameAround(car, point)}
      // Later markers lie on top: the next pickup over the rest, and the car over all.
      markers={[
        { ...end, id: 'to', icon: 'flag', label },
        ...riders.flatMap(pickupMarker).reverse(),
        ...riders.flatMap(({ passenger }) => personMarker(passenger)),
        ...personMarker(trip.driver),
      ]}
    />
  );
}
