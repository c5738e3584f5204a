import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SaveRouteButton } from '../../components/places/save-route-button';
import { TripCard } from '../../components/trips/trip-card';
import { AppText } from '../../components/ui/app-text';
import { Column, Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { useTripSearch } from '../../hooks/use-trips';
import { SPACE } from '../../styles/tokens';
import { NoRides, type SearchProps } from './no-rides';

interface Props extends SearchProps {
  /** They scroll away with the list. */
  controls: ReactElement;
}

export function SearchResults({ controls, ...search }: Props): ReactElement {
  const { t } = useTranslation();
  const { route, when, circlesOnly } = search;
  const { fromLat, fromLng, toLat, toLng } = route;
  const { localDate, localTime, window } = when;
  const input = {
    fromLat,
    fromLng,
    toLat,
    toLng,
    date: `${localDate}T${localTime}`,
    window,
    circlesOnly,
  };
  const query = useTripSearch(input);
  const count = query.data?.length;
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
              <SaveRouteButton
                isSearch
                route={route}
                date={localDate}
                time={localTime}
              />
            </Row>
          ) : null}
        </Column>
      }
      empty={<NoRides {...search} input={input} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', marginBottom: SPACE.xs },
});
