import {
  distanceM,
  type LatLng,
  type Point,
  routeBetween,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type MapMarker, RouteMap } from '../../components/map/route-map';
import type { Ends } from '../../components/places/ends-field';
import { MapHint } from '../../components/places/map-hint';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { usePin } from '../../hooks/use-pin';
import { useHomeCity } from '../../hooks/use-places';

type End = keyof Ends;

interface Props {
  ends: Ends;
  /** Where to look while there is no whole route to frame. */
  focus: LatLng[];
  onMove: (end: End, point: Point) => void;
}

const LOOKS = {
  from: { icon: 'ellipse', colour: 'route' },
  to: { icon: 'flag', colour: 'pin' },
} as const;

/** A long press sets the end that is missing, and after that moves the nearer one. */
function endFor({ from, to }: Record<End, LatLng | null>, spot: LatLng): End {
  if (!from || !to) return from ? 'to' : 'from';
  return distanceM(from, spot) < distanceM(to, spot) ? 'from' : 'to';
}

function hintFor({
  from,
  to,
}: Record<End, LatLng | null>):
  'pressForStart' | 'pressForEnd' | 'findingAddress' {
  if (!from) return 'pressForStart';
  return to ? 'findingAddress' : 'pressForEnd';
}

export function SearchMap({ ends, focus, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCity = useHomeCity();
  const { from, to } = ends;
  const line = useGeoRoute(from && to ? routeBetween(from, to) : null);
  // One each, as the second end may be pressed while the first still waits for its address.
  const pins = {
    from: usePin((point) => onMove('from', point)),
    to: usePin((point) => onMove('to', point)),
  };
  const spots = { from: pins.from.pending ?? from, to: pins.to.pending ?? to };
  const drop = (end: End, spot: LatLng): void => {
    for (const pin of Object.values(pins)) if (pin.error) pin.reset();
    pins[end].drop(spot);
  };

  const markers = (['from', 'to'] as const).flatMap((id): MapMarker[] => {
    const spot = spots[id];
    const label = t(`map.${id}`, {
      address: format.address(ends[id]?.address ?? ''),
    });
    return spot ? [{ ...spot, ...LOOKS[id], id, label, draggable: true }] : [];
  });
  return (
    <View style={{ flex: 1 }}>
      <RouteMap
        markers={markers}
        line={line}
        focus={line ? undefined : focus.length ? focus : homeCity}
        onLongPress={(spot) => drop(endFor(spots, spot), spot)}
        onMarkerDrag={(id, spot) => drop(id as End, spot)}
      />
      <MapHint
        error={pins.from.error ?? pins.to.error}
        icon={spots.from && spots.to ? 'hourglass-outline' : undefined}
        text={line ? undefined : t(`search.${hintFor(spots)}`)}
      />
    </View>
  );
}
