import {
  routeBetween,
  type SavedRoute,
  toPoint,
  wayBackTime,
} from '@carpool/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSwitch } from '../../components/places/alert-switch';
import { Card } from '../../components/ui/card';
import { LinkRow } from '../../components/ui/link-row';
import { useIsOffline } from '../../hooks/use-is-offline';
import {
  useDeleteRoute,
  useSavedRouteAlong,
  useSaveRoute,
} from '../../hooks/use-saved-routes';
import { showToast } from '../../services/toasts';
import { askToConfirm } from '../../stores/confirmation.store';

/** A saved route's alert, its way back, and deleting it. */
export function RouteChanges({ route }: { route: SavedRoute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const saving = useSaveRoute();
  const deleting = useDeleteRoute();
  const { id, label, weekdays, alert } = route;
  const back = { from: toPoint(route.to), to: toPoint(route.from) };
  const wayBack = useSavedRouteAlong(routeBetween(back.from, back.to));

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
      <AlertSwitch
        value={alert}
        disabled={isOffline}
        onChange={(isOn) => saving.run({ id, alert: isOn })}
      />
      {wayBack ? (
        <LinkRow
          icon="return-down-back-outline"
          label={t('places.route.theWayBack')}
          detail={wayBack.label}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('SavedRoute', { routeId: wayBack.id }),
            )
          }
        />
      ) : (
        <>
          <LinkRow
            icon="return-down-back-outline"
            label={t('places.route.wayBack')}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('RouteForm', {
                ...back,
                weekdays,
                alert,
                time: wayBackTime(route),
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
