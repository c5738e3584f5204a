import { Ionicons } from '@react-native-vector-icons/ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT, ON_BRAND, RADIUS } from '../../styles/tokens';
import type { IconName } from './icon';

interface Props {
  size: number;
  icon?: IconName;
}

export function BrandDisc({ size, icon = 'car-sport' }: Props): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Ionicons name={icon} size={size * 0.55} color={ON_BRAND} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
