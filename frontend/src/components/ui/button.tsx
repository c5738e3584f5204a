import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useIsLargeText } from '../../styles/text-size';
import { usePalette } from '../../styles/theme';
import {
  type ColourName,
  CONTROL_HEIGHT,
  RADIUS,
  SPACE,
} from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface Look {
  label: ColourName;
  fill?: ColourName;
  outline?: ColourName;
}

const LOOKS = {
  primary: { label: 'onAccent', fill: 'primary' },
  success: { label: 'onAccent', fill: 'success' },
  danger: { label: 'onAccent', fill: 'danger' },
  submit: { label: 'text', fill: 'sage' },
  add: { label: 'text', fill: 'sky' },
  outline: { label: 'primary', outline: 'primary' },
  dangerOutline: { label: 'danger', outline: 'danger' },
  link: { label: 'primary' },
  dangerLink: { label: 'danger' },
} satisfies Record<string, Look>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  writes,
  grow,
  name,
}: Props): ReactElement {
  const colours = usePalette();
  const isOff = (useIsOffline() && writes) || disabled;
  const isLargeText = useIsLargeText();
  const usual: Look = LOOKS[kind];
  const look: Look = isOff
    ? {
        label: usual.fill ? 'placeholder' : 'textMuted',
        fill: usual.fill && 'field',
        outline: usual.outline && 'divider',
      }
    : usual;
  return (
    <Tappable
      onPress={onPress}
      disabled={Boolean(isOff || busy)}
      aria-label={name}
      aria-busy={busy}
      style={[
        styles.button,
        (look.fill ?? look.outline) && styles.boxed,
        look.fill && { backgroundColor: colours[look.fill] },
        look.outline && { borderWidth: 1, borderColor: colours[look.outline] },
        grow && styles.grow,
        grow && isLargeText && styles.wide,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[look.label]} />
      ) : (
        // Beside a label that wraps, it would be stranded at the edge.
        icon && !isLargeText && <Icon name={icon} colour={look.label} />
      )}
      <AppText bold centred colour={look.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  boxed: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.box,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  wide: { flexBasis: 220 },
});
