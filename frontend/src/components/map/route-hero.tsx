import { endOf, type RoutePoints, startOf } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { RADIUS } from '../../styles/tokens';
import { type MapMarker, RouteMap } from './route-map';

interface Props {
  route: RoutePoints;
  /** Shown besides the two ends, such as a pickup point. */
  markers?: MapMarker[];
}

const MIN_HEIGHT = 160;

/** A still picture of a route, a fifth of the screen high. */
export function RouteHero({ route, markers = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height / 5);
  const [start, end] = [startOf(route), endOf(route)];
  return (
    <RouteMap
      hero
      style={{ height, borderRadius: RADIUS.box }}
      line={useGeoRoute(route)}
      markers={[
        {
          ...start,
          id: 'from',
          icon: 'ellipse',
          label: t('map.from', { address: format.address(start.address) }),
        },
        {
          ...end,
          id: 'to',
          icon: 'flag',
          colour: 'pin',
          label: t('map.to', { address: format.address(end.address) }),
        },
        ...markers,
      ]}
    />
  );
}
