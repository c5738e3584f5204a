import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailedMaps } from '../../../stores/map.store';
import { SPACE } from '../../../styles/tokens';
import { Fact } from '../../ui/fact';

function countFailed(change: number): void {
  useFailedMaps.setState(({ count }) => ({ count: count + change }));
}

/** Takes a map's place, however small that is. */
export function MapUnavailable(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    countFailed(1);
    return () => countFailed(-1);
  }, []);
  return (
    <View style={styles.centre}>
      <Fact icon="map-outline" text={t('map.unavailable')} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.l,
  },
});
