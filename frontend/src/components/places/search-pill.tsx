import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import {
  CONTROL_HEIGHT,
  RADIUS,
  SOFT_SHADOW,
  SPACE,
} from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Tappable } from '../ui/tappable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** It looks like an input, and opens the screen that has the real one. */
export function SearchPill({
  label,
  onPress,
  icon = 'search',
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.pill}>
      <AppText grow maxFontSizeMultiplier={1.3} colour="textSecondary">
        {label}
      </AppText>
      <View style={styles.cap}>
        <Icon name={icon} size={24} colour="onAccent" />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  pill: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.l,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
  cap: {
    alignSelf: 'stretch',
    width: CONTROL_HEIGHT + SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primary,
  },
}));
