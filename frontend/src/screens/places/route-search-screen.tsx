import {
  isSameSpot,
  type LatLng,
  MINUTE,
  problem,
  routeBetween,
  type RoutePoints,
  SEARCH_WINDOW,
  wallClockAtOffset,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Ends, EndsField } from '../../components/places/ends-field';
import { SaveRouteButton } from '../../components/places/save-route-button';
import { TripCard } from '../../components/trips/trip-card';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Column, Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { useTripSearch } from '../../hooks/use-trips';
import { describeProblem } from '../../services/i18n';
import { cairoNow, useServerClock } from '../../stores/clock.store';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';
import { SearchMap } from './search-map';
import { type When, WhenRow } from './when-row';

const HALF_HOUR = 30 * MINUTE;

/** The next half hour, so that the usual window reaches back to now. */
function soon(): When {
  const at = Math.ceil(cairoNow().now / HALF_HOUR) * HALF_HOUR;
  return {
    ...wallClockAtOffset(at, useServerClock.getState().offsetMinutes),
    window: SEARCH_WINDOW.default,
  };
}

interface ResultsProps {
  route: RoutePoints;
  when: When;
  onWiden: () => void;
  controls: ReactElement;
}

function Results({
  route,
  when,
  onWiden,
  controls,
}: ResultsProps): ReactElement {
  const { t } = useTranslation();
  const { fromLat, fromLng, toLat, toLng } = route;
  const { localDate, localTime, window } = when;
  const query = useTripSearch({
    fromLat,
    fromLng,
    toLat,
    toLng,
    date: `${localDate}T${localTime}`,
    window,
  });
  const count = query.data?.length;
  const save = { route, date: localDate, time: localTime };
  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={(trip) => <TripCard trip={trip} />}
      header={
        <Column gap="xs">
          {controls}
          {count ? (
            <Row wrap style={styles.summary}>
              <AppText role="heading" variant="title">
                {query.hasNextPage
                  ? t('search.rides')
                  : t('places.route.rides', { count })}
              </AppText>
              <SaveRouteButton {...save} />
            </Row>
          ) : null}
        </Column>
      }
      empty={
        <Column style={styles.none}>
          <AppText centred role="heading" variant="title">
            {t('search.none')}
          </AppText>
          <AppText centred colour="textMuted" style={styles.hint}>
            {t('search.noneHint')}
          </AppText>
          <SaveRouteButton {...save} toWait />
          {window < SEARCH_WINDOW.max && (
            <Button kind="link" label={t('search.widen')} onPress={onWiden} />
          )}
        </Column>
      }
    />
  );
}

export function RouteSearchScreen({
  route: { params = {} },
}: ScreenProps<'RouteSearch'>): ReactElement {
  const { t } = useTranslation();
  const [ends, setEnds] = useState<Ends>({
    from: params.from ?? null,
    to: params.to ?? null,
  });
  const [focus, setFocus] = useState<LatLng[]>([]);
  const [when, setWhen] = useState(() => {
    const next = soon();
    const { date = next.localDate, time = next.localTime } = params;
    return { ...next, localDate: date, localTime: time };
  });
  const { from, to } = ends;
  const goesNowhere = from && to && isSameSpot(from, to);
  const route = from && to && !goesNowhere ? routeBetween(from, to) : undefined;

  const controls = (
    <Column>
      <EndsField
        {...ends}
        error={
          goesNowhere
            ? describeProblem(problem('same_start_and_end'))
            : undefined
        }
        onChange={(next) => {
          setEnds(next);
          setFocus([next.from, next.to].filter((point) => point !== null));
        }}
      />
      <WhenRow when={when} onChange={setWhen} />
    </Column>
  );
  return (
    <Screen fill title={t('trips.findRide')}>
      <View style={route ? styles.smallMap : styles.fullMap}>
        <SearchMap ends={ends} focus={focus} onChange={setEnds} />
      </View>
      {route ? (
        <Results
          route={route}
          when={when}
          controls={controls}
          onWiden={() => setWhen({ ...when, window: SEARCH_WINDOW.max })}
        />
      ) : (
        <View style={styles.controls}>{controls}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullMap: { flex: 1 },
  smallMap: { height: '24%' },
  controls: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  summary: { justifyContent: 'space-between', marginBottom: SPACE.xs },
  hint: { marginBottom: SPACE.s },
  none: { paddingTop: SPACE.xl },
});
