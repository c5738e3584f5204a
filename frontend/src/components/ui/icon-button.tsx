import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/use-is-offline';
import type { ColourName } from '../../styles/tokens';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface Props {
  icon: IconName;
  name: string;
  onPress: () => void;
  colour?: ColourName;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
}

export function IconButton({
  icon,
  name,
  onPress,
  colour,
  disabled,
  writes,
}: Props): ReactElement {
  const isOff = Boolean((useIsOffline() && writes) || disabled);
  return (
    <Tappable
      aria-label={name}
      onPress={onPress}
      disabled={isOff}
      style={styles.button}
    >
      <Icon name={icon} size={24} colour={isOff ? 'divider' : colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
