import {
  distanceM,
  endOf,
  type LatLng,
  type RoutePoints,
  startOf,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { RADIUS, SPACE } from '../../styles/tokens';
import { type MapMarker, RouteMap } from './route-map';
import { markerSpanM } from './use-frame';

interface Props {
  route: RoutePoints;
  /** The reader's own, if it is not the start. */
  pickup?: LatLng;
}

const MIN_HEIGHT = 160;

/** A still picture of a route, a fifth of the screen high. */
export function RouteHero({ route, pickup }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screen = useWindowDimensions();
  const height = Math.max(MIN_HEIGHT, screen.height / 5);
  const line = useGeoRoute(route);
  const [start, end] = [startOf(route), endOf(route)];
  const from: MapMarker = {
    ...start,
    id: 'from',
    icon: 'ellipse',
    label: t('map.from', { address: format.address(start.address) }),
  };
  const to: MapMarker = {
    ...end,
    id: 'to',
    icon: 'flag',
    colour: 'pin',
    label: t('map.to', { address: format.address(end.address) }),
  };

  /** A pickup that would cover an end becomes a badge on it. */
  function markersWith(point: LatLng): MapMarker[] {
    const label = t('tripDetail.yourPickup');
    const spanM = markerSpanM([from, to, point, ...(line?.points ?? [])], {
      width: screen.width - 2 * SPACE.l,
      height,
    });
    const covered = [from, to].find((each) => distanceM(each, point) < spanM);
    if (!covered) {
      return [
        from,
        to,
        { ...point, id: 'pickup', icon: 'person', colour: 'pin', label },
      ];
    }
    return [from, to].map((each) =>
      each === covered
        ? {
            ...each,
            badge: 'person',
            label: t('common.list', { items: [each.label, label] }),
          }
        : each,
    );
  }

  return (
    <RouteMap
      hero
      style={{ height, borderRadius: RADIUS.box }}
      line={line}
      markers={pickup ? markersWith(pickup) : [from, to]}
    />
  );
}
