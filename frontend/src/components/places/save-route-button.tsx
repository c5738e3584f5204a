import {
  endOf,
  type LocalDate,
  type LocalTime,
  type RoutePoints,
  savedRouteBetween,
  startOf,
  weekdayOf,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { WORK_WEEK } from '../../utils/format';
import { Button } from '../ui/button';

interface Props {
  route: RoutePoints;
  /** Offered as the route's usual time. */
  time?: LocalTime;
  /** The day of the search or trip. On a weekend, that day is offered as the usual one. */
  date?: LocalDate;
  /** No ride was found, so saving is the main action, and the alert starts on. */
  toWait?: boolean;
}

/** Saves the route of a search or a trip, or opens it if it is saved already. */
export function SaveRouteButton({
  route,
  time,
  date,
  toWait,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [from, to] = [startOf(route), endOf(route)];
  const saved = savedRouteBetween(useSavedRoutes().data ?? [], from, to);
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
          from,
          to,
          time,
          weekdays,
          alert: toWait,
        })
      }
    />
  );
}
