import {
  endOf,
  type LocalDate,
  type LocalTime,
  type RoutePoints,
  savedRouteServedBy,
  startOf,
  weekdayOf,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSavedRouteAlong,
  useSavedRoutes,
} from '../../hooks/use-saved-routes';
import { WORK_WEEK } from '../../utils/format';
import { Button } from '../ui/button';

interface Props {
  route: RoutePoints;
  /** Offered as the route's usual time. */
  time?: LocalTime;
  /** The day of the search or trip. On a weekend, that day is offered as the usual one. */
  date?: LocalDate;
  /** A search has the user's own ends. A trip's are the driver's, and count as saved if a route finds it. */
  isSearch?: boolean;
  /** No ride was found, so saving is the main action. */
  toWait?: boolean;
}

/** Saves the route of a search or a trip, or opens it if it is saved already. */
export function SaveRouteButton({
  route,
  time,
  date,
  isSearch,
  toWait,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exact = useSavedRouteAlong(route);
  const { data: routes = [] } = useSavedRoutes();
  const saved = isSearch ? exact : (exact ?? savedRouteServedBy(routes, route));
  const day = date === undefined ? undefined : weekdayOf(date);
  const weekdays =
    day === undefined || WORK_WEEK.includes(day) ? WORK_WEEK : [day];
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
        navigation.navigate('RouteForm', {
          from: startOf(route),
          to: endOf(route),
          time,
          weekdays,
        })
      }
    />
  );
}
