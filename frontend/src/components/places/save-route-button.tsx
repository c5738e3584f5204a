import {
  endOf,
  type LocalTime,
  type RoutePoints,
  savedRouteBetween,
  startOf,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { Button } from '../ui/button';

interface Props {
  route: RoutePoints;
  /** Offered as the route's usual time. */
  time?: LocalTime;
  /** No ride was found, so saving is the main action, and the alert starts on. */
  toWait?: boolean;
}

/** Saves the route of a search or a trip, or opens it if it is saved already. */
export function SaveRouteButton({ route, time, toWait }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [from, to] = [startOf(route), endOf(route)];
  const saved = savedRouteBetween(useSavedRoutes().data ?? [], from, to);
  return saved ? (
    <Button
      kind="link"
      icon="bookmark"
      label={t('places.route.savedAs', { label: saved.label })}
      onPress={() => navigation.navigate('SavedRoute', { routeId: saved.id })}
    />
  ) : (
    <Button
      writes
      kind={toWait ? 'primary' : 'link'}
      icon="bookmark-outline"
      label={t('places.route.saveThis')}
      onPress={() =>
        navigation.navigate('RouteForm', { from, to, time, alert: toWait })
      }
    />
  );
}
