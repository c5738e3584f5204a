import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRtl } from '../../stores/settings.store';
import { usePalette } from '../../styles/theme';
import type { ColourName } from '../../styles/tokens';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

const POINTS_SIDEWAYS = /-(forward|back|undo|redo)|^(log-|send|exit|enter)/;

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({
  name,
  size = 20,
  colour = 'heading',
}: Props): ReactElement {
  const isMirrored = useIsRtl() && POINTS_SIDEWAYS.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[colour]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
