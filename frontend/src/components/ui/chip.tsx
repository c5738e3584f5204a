import type { ReactElement } from 'react';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one of several, `checkbox` for any of them. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  disabled?: boolean;
  /** In a grid of this many columns, it keeps its place when the tick appears. */
  columns?: number;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  chosen = false,
  disabled,
  columns,
}: Props): ReactElement {
  const styles = useStyles();
  const shownIcon = chosen ? 'checkmark' : icon;
  const colour = disabled ? 'placeholder' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.chip,
        chosen && styles.chosen,
        columns !== undefined && [
          styles.cell,
          { minWidth: `${85 / columns}%` },
        ],
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} colour={colour} />}
      <AppText variant="meta" colour={colour} bold={chosen}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colours.field,
  },
  cell: { flexGrow: 1, gap: 2, paddingHorizontal: 2 },
  chosen: { backgroundColor: colours.sageSelected },
}));
