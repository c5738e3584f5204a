import { formatPlate, type Plate } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useIsRtl } from '../../stores/settings.store';
import { SPACE } from '../../styles/tokens';

// A private car's plate looks the same in every theme and language.
const INK = '#111111';
const BAND = '#6fc2ee';
const METAL = '#ffffff';

/** An Egyptian plate: a blue band, then digits on the left and letters on the right. */
export function PlateBadge({ plate }: { plate: Plate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fromRight = {
    flexDirection: useIsRtl() ? 'row' : 'row-reverse',
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('vehicles.plateNamed', { plate: format.plate(plate) })}
      testID="plate"
      style={styles.plate}
    >
      <View style={[styles.band, fromRight]}>
        <Text allowFontScaling={false} style={styles.country}>
          مصر
        </Text>
        <Text allowFontScaling={false} style={styles.country}>
          EGYPT
        </Text>
      </View>
      <View style={fromRight}>
        <Text maxFontSizeMultiplier={1.5} style={styles.half}>
          {formatPlate({ ...plate, plateDigits: '' }, 'ar')}
        </Text>
        <View style={styles.rule} />
        <Text maxFontSizeMultiplier={1.5} style={styles.half}>
          {format.number(plate.plateDigits)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderColor: INK,
    borderRadius: 5,
    backgroundColor: METAL,
  },
  band: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: INK,
    backgroundColor: BAND,
  },
  country: { fontSize: 10, lineHeight: 15, fontWeight: 'bold', color: INK },
  half: {
    minWidth: 58,
    minHeight: 30,
    paddingHorizontal: 7,
    fontSize: 16,
    lineHeight: 30,
    fontWeight: 'bold',
    textAlign: 'center',
    color: INK,
  },
  rule: { width: 1, backgroundColor: INK },
});
