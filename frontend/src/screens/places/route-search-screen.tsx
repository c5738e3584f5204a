import {
  isSameSpot,
  type LatLng,
  nextHalfHour,
  problem,
  routeBetween,
  SEARCH_WINDOW,
} from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Ends, EndsField } from '../../components/places/ends-field';
import { Chip } from '../../components/ui/chip';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';
import { useNow } from '../../hooks/use-now';
import { describeProblem } from '../../services/i18n';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';
import { SearchMap } from './search-map';
import { SearchResults } from './search-results';
import { type When, WhenRow } from './when-row';

export function RouteSearchScreen({
  route: { params = {} },
}: ScreenProps<'RouteSearch'>): ReactElement {
  const { t } = useTranslation();
  const [ends, setEnds] = useState<Ends>({
    from: params.from ?? null,
    to: params.to ?? null,
  });
  const [focus, setFocus] = useState<LatLng[]>([]);
  // Until a time is picked it follows the clock, which the server may yet correct.
  const soon = nextHalfHour(useNow());
  const [picked, setWhen] = useState<When>();
  const when = picked ?? {
    localDate: params.date ?? soon.localDate,
    localTime: params.time ?? soon.localTime,
    window: SEARCH_WINDOW.default,
  };
  const { circlesOnly } = useMe();
  // For this search alone: the setting, and so the alerts, stay as they are.
  const [isWidened, setWidened] = useState(false);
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
      <WhenRow when={when} onChange={setWhen}>
        {circlesOnly && (
          <Chip
            role="checkbox"
            icon="people-outline"
            label={t('search.circlesOnly')}
            chosen={!isWidened}
            onPress={() => setWidened(!isWidened)}
          />
        )}
      </WhenRow>
    </Column>
  );
  return (
    <Screen fill title={t('trips.findRide')}>
      <View style={route ? styles.smallMap : styles.fullMap}>
        <SearchMap
          ends={ends}
          focus={focus}
          onMove={(end, point) => setEnds((old) => ({ ...old, [end]: point }))}
        />
      </View>
      {route ? (
        <SearchResults
          route={route}
          when={when}
          controls={controls}
          circlesOnly={circlesOnly && !isWidened}
          onAnyDriver={() => setWidened(true)}
          onWhen={setWhen}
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
});
