import {
  distanceM,
  isNearHome,
  meetingPointOn,
  type Place,
  type Point,
  routeBetween,
} from '@carpool/common';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useAddressLookup, useGeoRoute } from '../../hooks/use-geo';
import { usePlaces } from '../../hooks/use-places';
import { RouteMap } from '../map/route-map';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { KIND_ICONS } from './place-row';

interface Props {
  start: Point | null;
  /** The meeting point lies on the way here. */
  end?: Point | null;
  onMove: (start: Point) => void;
}

const MAP_HEIGHT = 140;

function MeetingPointOffer({
  home,
  end,
  onMove,
}: Pick<Props, 'onMove'> & { home: Place; end: Point }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lookUp = useAddressLookup();
  const way = useGeoRoute(routeBetween(home, end));
  const spot = way && meetingPointOn(way.points, home);
  const { data: point } = useQuery({
    queryKey: ['geo', 'meeting-point', spot],
    queryFn: () => spot && lookUp(spot),
    enabled: spot !== undefined,
  });
  if (!point) return null;
  return (
    <>
      <RouteMap
        hero
        style={{ height: MAP_HEIGHT }}
        focus={[home, point]}
        line={way}
        markers={[
          { ...home, icon: KIND_ICONS.home, stale: true },
          {
            ...point,
            id: 'meeting',
            icon: 'people',
            colour: 'pin',
            label: point.address,
          },
        ]}
      />
      <AppText variant="meta">
        {t('places.nearHome.suggestion', {
          address: point.address,
          distance: format.distance(distanceM(home, point)),
        })}
      </AppText>
      <Button
        kind="outline"
        label={t('places.nearHome.move')}
        onPress={() => onMove(point)}
      />
    </>
  );
}

/** Tells a driver that a trip would give away where they live. Shows nothing otherwise. */
export function NearHomeWarning({
  start,
  end,
  onMove,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const home = usePlaces().data?.find(({ kind }) => kind === 'home');
  if (!home || !start || !isNearHome(start, home)) return null;
  return (
    <Banner
      icon="shield-outline"
      colour="pin"
      text={t('places.nearHome.warning')}
    >
      {end && <MeetingPointOffer home={home} end={end} onMove={onMove} />}
    </Banner>
  );
}
