import {
  distanceM,
  isNearHome,
  meetingPointOn,
  type Place,
  type Point,
  routeBetween,
  usualMeetingPoint,
} from '@carpool/common';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useAddressLookup, useGeoRoute } from '../../hooks/use-geo';
import { useOwnRides } from '../../hooks/use-own-rides';
import { useHome } from '../../hooks/use-places';
import { RouteMap } from '../map/route-map';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { PlacePicker } from './place-picker';
import { KIND_ICONS } from './place-row';

interface Props {
  start: Point | null;
  end: Point | null;
  onMove: (start: Point) => void;
  /** Given this, a destination at home is warned of too. */
  onMoveEnd?: (end: Point) => void;
}

interface OfferProps {
  home: Place;
  /** The trip's other end. The meeting point lies on the way there. */
  far: Point;
  label: string;
  onMove: (point: Point) => void;
}

const MAP_HEIGHT = 140;

function MeetingPointOffer({
  home,
  far,
  label,
  onMove,
}: OfferProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lookUp = useAddressLookup();
  const [isAdjusting, setAdjusting] = useState(false);
  const way = useGeoRoute(routeBetween(home, far));
  const spot = way && meetingPointOn(way.points, home);
  const { schedules, trips } = useOwnRides();
  const usual = usualMeetingPoint([...schedules, ...trips], home, far);
  const { data: onTheWay } = useQuery({
    queryKey: ['geo', 'meeting-point', spot],
    queryFn: () => spot && lookUp(spot),
    enabled: spot !== undefined && !usual,
  });
  const point = usual ?? onTheWay;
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
            label: format.address(point.address),
          },
        ]}
      />
      <AppText variant="meta">
        {t(usual ? 'places.nearHome.usual' : 'places.nearHome.suggestion', {
          address: format.address(point.address),
          distance: format.distance(distanceM(home, point)),
        })}
      </AppText>
      <Row wrap gap="m">
        <Button
          grow
          kind="outline"
          label={label}
          onPress={() => onMove(point)}
        />
        <Button
          kind="link"
          label={t('places.nearHome.adjust')}
          onPress={() => setAdjusting(true)}
        />
      </Row>
      {isAdjusting && (
        <PlacePicker
          map="first"
          title={t('places.nearHome.title')}
          value={point}
          near={home}
          onPick={onMove}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
}

/** Tells a driver that a trip would give away where they live. Shows nothing otherwise. */
export function NearHomeWarning({
  start,
  end,
  onMove,
  onMoveEnd,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const home = useHome();
  const sides = [
    { side: 'start', point: start, far: end, move: onMove },
    { side: 'end', point: end, far: start, move: onMoveEnd },
  ] as const;
  const exposed = sides.find(
    ({ point }) => home && point && isNearHome(point, home),
  );
  if (!home || !exposed?.move) return null;
  const { side, far, move } = exposed;
  return (
    <Banner
      icon="shield-outline"
      colour="pin"
      text={t(`places.nearHome.${side}`)}
    >
      {far && (
        <MeetingPointOffer
          home={home}
          far={far}
          label={t(`places.nearHome.move.${side}`)}
          onMove={move}
        />
      )}
    </Banner>
  );
}
