import {
  type RoutePoints,
  SEARCH_RADIUS_M,
  SEARCH_WINDOW,
  type SearchInput,
  suitsUsualTimes,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveRouteButton } from '../../components/places/save-route-button';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Column } from '../../components/ui/layout';
import { PendingState } from '../../components/ui/states';
import { useFormat } from '../../hooks/use-format';
import {
  useFirstRide,
  useSavedRouteAlong,
  useSaveRoute,
} from '../../hooks/use-saved-routes';
import { HAS_SERVER } from '../../services/backend';
import { SPACE } from '../../styles/tokens';
import type { When } from './when-row';

export interface SearchProps {
  route: RoutePoints;
  when: When;
  circlesOnly: boolean;
  onWhen: (when: When) => void;
  onAnyDriver: () => void;
}

/** A search that found nothing: how to hear of a ride, and how to look further. */
export function NoRides({
  route,
  when,
  circlesOnly,
  input,
  onWhen,
  onAnyDriver,
}: SearchProps & { input: SearchInput }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const firstRide = useFirstRide(input);
  const first = firstRide.data?.departure;
  const saving = useSaveRoute();
  const saved = useSavedRouteAlong(route);
  // An alert goes by the route's own time and days, which need not be this search's.
  const watchable =
    HAS_SERVER && saved && suitsUsualTimes(saved, when) ? saved : undefined;
  const none = circlesOnly ? 'noneInCircles' : 'none';
  const mayWiden =
    when.window < SEARCH_WINDOW.max &&
    (!firstRide.data || first?.localDate === when.localDate);

  // The main button depends on the answer, and must not change under a finger.
  if (firstRide.isLoading) return <PendingState query={firstRide} />;
  return (
    <Column style={styles.none}>
      <AppText centred role="heading" variant="title">
        {first
          ? t(`search.${none}At`, { time: format.time(when.localTime) })
          : t(`search.${none}`)}
      </AppText>
      {!first && (
        <AppText centred colour="textMuted">
          {watchable?.alert
            ? t('search.watching')
            : t('search.noneHint', {
                distance: format.distance(SEARCH_RADIUS_M),
              })}
        </AppText>
      )}
      <Column gap="xs" style={styles.actions}>
        {first && (
          <Button
            label={t('search.firstRide', { when: format.departure(first) })}
            onPress={() => onWhen({ ...when, ...first })}
          />
        )}
        {watchable && !watchable.alert ? (
          <Button
            writes
            kind={first ? 'link' : 'primary'}
            icon="notifications-outline"
            label={t('places.route.alert')}
            busy={saving.isPending}
            onPress={() => saving.run({ id: watchable.id, alert: true })}
          />
        ) : (
          <SaveRouteButton
            isSearch
            toWait={!first}
            route={route}
            date={when.localDate}
            time={when.localTime}
          />
        )}
        {circlesOnly && (
          <Button
            kind="link"
            label={t('search.anyDriver')}
            onPress={onAnyDriver}
          />
        )}
        {mayWiden && (
          <Button
            kind="link"
            label={t('search.widen')}
            onPress={() => onWhen({ ...when, window: SEARCH_WINDOW.max })}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  none: { paddingTop: SPACE.l },
  actions: { marginTop: SPACE.xs },
});
