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
  /** It sets its neighbours, so it must not look like one of them. */
  isShortcut?: boolean;
}

/** A grid's gap as a share of its row. Without it, a short last row has wider chips. */
const GAP_PERCENT = 1.3;

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  chosen = false,
  disabled,
  columns,
  isShortcut,
}: Props): ReactElement {
  const styles = useStyles();
  const shownIcon = chosen ? 'checkmark' : icon;
  const usual = isShortcut ? 'primary' : 'text';
  const colour = disabled ? 'placeholder' : usual;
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
          {
            flexBasis: `${85 / columns}%`,
            maxWidth: `${(100 + GAP_PERCENT) / columns - GAP_PERCENT}%`,
          },
        ],
        isShortcut && styles.shortcut,
      ]}
    >
      {shownIcon && (
        <Icon name={shownIcon} size={columns ? 14 : 18} colour={colour} />
      )}
      <AppText
        variant={isShortcut ? 'caption' : 'meta'}
        centred={isShortcut}
        colour={colour}
        bold={chosen || isShortcut}
      >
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
  shortcut: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  chosen: { backgroundColor: colours.sageSelected },
}));
