import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { Tappable } from './tappable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it may then hold no other. */
  onPress?: () => void;
  testID?: string;
}

export function Card({ children, onPress, testID }: Props): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Tappable onPress={onPress} style={styles.card} testID={testID}>
      {children}
    </Tappable>
  ) : (
    <View style={styles.card} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.surface,
    borderRadius: RADIUS.box,
    boxShadow: SOFT_SHADOW,
    padding: SPACE.m,
    gap: SPACE.s,
  },
}));
