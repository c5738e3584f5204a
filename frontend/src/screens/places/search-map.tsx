import { distanceM, type LatLng, routeBetween } from '@carpool/common';
import { type ReactElement, useState } from 'react';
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
  onChange: (ends: Ends) => void;
}

const LOOKS = {
  from: { icon: 'ellipse', colour: 'route' },
  to: { icon: 'flag', colour: 'pin' },
} as const;

/** A long press sets the end that is missing, and after that moves the nearer one. */
function endFor({ from, to }: Ends, spot: LatLng): End {
  if (!from || !to) return from ? 'to' : 'from';
  return distanceM(from, spot) < distanceM(to, spot) ? 'from' : 'to';
}

export function SearchMap({ ends, focus, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCity = useHomeCity();
  const { from, to } = ends;
  const line = useGeoRoute(from && to ? routeBetween(from, to) : null);
  const [moving, setMoving] = useState<End>('from');
  const pin = usePin((point) => onChange({ ...ends, [moving]: point }));
  const drop = (end: End, spot: LatLng): void => {
    setMoving(end);
    pin.drop(spot);
  };

  const markers = (['from', 'to'] as const).flatMap((id): MapMarker[] => {
    const spot = (id === moving && pin.pending) || ends[id];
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
        onLongPress={(spot) => drop(endFor(ends, spot), spot)}
        onMarkerDrag={(id, spot) => drop(id as End, spot)}
      />
      <MapHint
        error={pin.error}
        text={
          line
            ? undefined
            : t(from ? 'search.pressForEnd' : 'search.pressForStart')
        }
      />
    </View>
  );
}
