import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. The platform's own is too small a target, and doesn't mirror on the web. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap="none">
        <AppText colour={disabled ? 'textMuted' : 'text'}>{label}</AppText>
        {hint ? <AppText variant="meta">{hint}</AppText> : null}
      </Column>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && styles.trackOff,
        ]}
      >
        <View style={[styles.thumb, !value && styles.thumbOff]}>
          {value && <Icon name="checkmark" size={16} colour="success" />}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  track: {
    width: 50,
    padding: 1,
    borderWidth: 2,
    borderColor: colours.controlBorder,
    borderRadius: RADIUS.round,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colours.success,
    backgroundColor: colours.success,
  },
  trackOff: { borderColor: colours.divider, backgroundColor: colours.divider },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
  },
  thumbOff: {
    backgroundColor: colours.controlBorder,
    transform: [{ scale: 0.75 }],
  },
}));
