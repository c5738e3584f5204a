import { routeBetween, type SavedRoute } from '@carpool/common';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteHero } from '../../components/map/route-hero';
import { KIND_ICONS, PlaceRow } from '../../components/places/place-row';
import { RouteFacts } from '../../components/places/route-facts';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { Icon } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { Column, Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { useRouteRides, useSavedRoutes } from '../../hooks/use-saved-routes';
import { useTakeRoute } from '../../hooks/use-take-route';
import { useSettings } from '../../stores/settings.store';
import { SPACE } from '../../styles/tokens';
import { WORK_WEEK } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { RouteChanges } from './route-changes';
import { WithSaved } from './with-saved';

interface Props {
  route: SavedRoute;
}

function Summary({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const way = useGeoRoute(routeBetween(route.from, route.to));
  const distance = format.distance(way?.distanceM ?? 0);
  return (
    <Card>
      <Column gap="none">
        {[route.from, route.to].map((place, index) => (
          <PlaceRow
            key={place.id}
            icon={KIND_ICONS[place.kind]}
            fill="sage"
            title={t(index ? 'places.route.to' : 'places.route.from', {
              label: place.label,
            })}
            details={[format.address(place.address), place.note]}
            onPress={() =>
              navigation.navigate('PlaceForm', { placeId: place.id })
            }
          >
            <Icon name="chevron-forward" colour="textMuted" />
          </PlaceRow>
        ))}
      </Column>
      <Row wrap gap="m" style={{ rowGap: SPACE.xs }}>
        <RouteFacts route={route} />
        {way && (
          <>
            <Fact
              icon="navigate-outline"
              text={
                way.approximate
                  ? t('places.route.straight', { distance })
                  : distance
              }
            />
            <Fact
              icon="car-outline"
              text={t('places.route.about', {
                duration: format.duration(way.durationS / 60),
              })}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

function MainActions({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const take = useTakeRoute();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const rides = useRouteRides(useIsFocused() && !isDriver)?.find(
    ({ routeId }) => routeId === route.id,
  );
  const weekdays = route.weekdays.length ? route.weekdays : WORK_WEEK;
  return isDriver ? (
    <Row wrap>
      <Button
        grow
        kind="outline"
        label={t('places.route.offerOnce')}
        onPress={() => take.offer(route, false)}
      />
      <Button
        grow
        label={t('places.route.offerWeekly')}
        onPress={() => take.offer({ ...route, weekdays })}
      />
    </Row>
  ) : (
    <Button
      icon="search"
      label={t('places.route.findRides')}
      onPress={() => take.search(route, rides?.departure)}
    />
  );
}

export function SavedRouteScreen({
  route: { params },
}: ScreenProps<'SavedRoute'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const show = (route: SavedRoute): ReactElement => (
    <Screen
      title={route.label}
      actions={
        <IconButton
          writes
          icon="create-outline"
          colour="primary"
          name={t('places.route.edit')}
          onPress={() => navigation.navigate('RouteForm', params)}
        />
      }
      footer={<MainActions route={route} />}
    >
      <RouteHero route={routeBetween(route.from, route.to)} />
      <Summary route={route} />
      <RouteChanges route={route} />
    </Screen>
  );
  return (
    <WithSaved query={useSavedRoutes()} id={params.routeId}>
      {(route) => show(route as SavedRoute)}
    </WithSaved>
  );
}
