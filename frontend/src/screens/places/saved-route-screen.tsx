import {
  routeBetween,
  type SavedRoute,
  savedRouteBetween,
  toPoint,
} from '@carpool/common';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/switch-field';
import { RouteHero } from '../../components/map/route-hero';
import { KIND_ICONS, PlaceRow } from '../../components/places/place-row';
import { RouteFacts } from '../../components/places/route-facts';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { IconButton } from '../../components/ui/icon-button';
import { Row } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/link-row';
import { Screen } from '../../components/ui/screen';
import { useFormat } from '../../hooks/use-format';
import { useGeoRoute } from '../../hooks/use-geo';
import { useIsOffline } from '../../hooks/use-is-offline';
import {
  useDeleteRoute,
  useRouteRides,
  useSavedRoutes,
  useSaveRoute,
} from '../../hooks/use-saved-routes';
import { useTakeRoute } from '../../hooks/use-take-route';
import { HAS_SERVER } from '../../services/backend';
import { showToast } from '../../services/toasts';
import { askToConfirm } from '../../stores/confirmation.store';
import { useSettings } from '../../stores/settings.store';
import { SPACE } from '../../styles/tokens';
import { WORK_WEEK } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';
import { WithSaved } from './with-saved';

interface Props {
  route: SavedRoute;
}

const HOME_TIME = '17:00';

function Summary({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const way = useGeoRoute(routeBetween(route.from, route.to));
  const distance = format.distance(way?.distanceM ?? 0);
  return (
    <Card>
      {[route.from, route.to].map((place, index) => (
        <PlaceRow
          key={place.id}
          icon={KIND_ICONS[place.kind]}
          fill="sage"
          title={t(index ? 'places.route.to' : 'places.route.from', {
            label: place.label,
          })}
          details={[place.address, place.note]}
        />
      ))}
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

function Changes({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const saving = useSaveRoute();
  const deleting = useDeleteRoute();
  const { id, label, weekdays } = route;
  const back = { from: toPoint(route.to), to: toPoint(route.from) };
  const hasWayBack = savedRouteBetween(
    useSavedRoutes().data ?? [],
    back.from,
    back.to,
  );

  async function remove(): Promise<void> {
    const isAgreed = await askToConfirm({
      title: t('places.deleteTitle', { label }),
      message: t('places.route.deleteHint'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (!isAgreed) return;
    deleting.run(id, {
      onDone: () => {
        navigation.goBack();
        showToast(t('places.deleted', { label }));
      },
    });
  }

  return (
    <Card>
      {HAS_SERVER && (
        <SwitchField
          label={t('places.route.alert')}
          hint={t('places.route.alertHint')}
          value={route.alert}
          disabled={isOffline}
          onChange={(alert) => saving.run({ id, alert })}
        />
      )}
      {!hasWayBack && (
        <>
          <LinkRow
            icon="return-down-back-outline"
            label={t('places.route.wayBack')}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('RouteForm', {
                ...back,
                weekdays,
                time: HOME_TIME,
              })
            }
          />
          <LinkRow
            icon="swap-vertical"
            label={t('places.route.reverse')}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('RouteForm', { ...back, routeId: id })
            }
          />
        </>
      )}
      <LinkRow
        icon="trash-outline"
        colour="danger"
        label={t('places.route.delete')}
        disabled={isOffline}
        onPress={() => void remove()}
      />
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
      <Changes route={route} />
    </Screen>
  );
  return (
    <WithSaved query={useSavedRoutes()} id={params.routeId}>
      {(route) => show(route as SavedRoute)}
    </WithSaved>
  );
}
