import { endOf, nextStopFor, type Person, startOf } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { useMe } from '../../hooks/use-me';
import { useTripPositions } from '../../hooks/use-positions';
import { about } from '../../services/i18n';
import { isStale } from '../../services/live/ride-status';
import type { Ride } from '../../stores/live.store';
import { frameAround, markerReachM } from '../../utils/live-frame';
import { type MapMarker, RouteMap } from '../map/route-map';
import { useMerged } from '../map/use-merged';

/** The route with its stops and everyone's marker. Pings redraw this, not the screen around it. */
export function LiveMap({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const merged = useMerged();
  const { trip, riders } = ride;
  const { positions, now } = useTripPositions(trip.id);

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

  // Those in the car are where its marker is.
  const waiting = riders.filter(({ status }) => status === 'accepted');
  const pickups = waiting.map((rider): MapMarker => {
    const point = rider.pickup ?? startOf(trip);
    return {
      ...point,
      id: `pickup-${rider.id}`,
      character: format.number(riders.indexOf(rider) + 1),
      label: t('live.next.pickup', {
        name: format.name(rider.passenger),
        address: format.address(point.address),
      }),
    };
  });
  const people = waiting
    .flatMap(({ passenger }) => personMarker(passenger))
    .sort((a, b) => Number(a.stale) - Number(b.stale));

  const car = positions[trip.driverId];
  const { point } = nextStopFor(useMe().id, trip, riders, car);
  const end = endOf(trip);
  const frame = frameAround([car ?? end, point, ...pickups]);
  const label = t('map.to', { address: format.address(end.address) });
  return (
    <RouteMap
      line={useGeoRoute(trip)}
      focus={car && frame}
      // Later markers lie on top: the next pickup over the rest, and the car over all.
      markers={[
        { ...end, id: 'to', icon: 'flag', colour: 'pin', label },
        ...merged(pickups, markerReachM(frame)).reverse(),
        ...merged(people, markerReachM(frame)),
        ...personMarker(trip.driver),
      ]}
    />
  );
}
