import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColourName, SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Tappable } from './tappable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
  colour?: ColourName;
  disabled?: boolean;
}

/** A row of a menu, in a card or a sheet. */
export function LinkRow({
  icon,
  label,
  detail,
  onPress,
  colour = 'heading',
  disabled,
}: Props): ReactElement {
  const shown = disabled ? 'textMuted' : colour;
  return (
    <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
      <Icon name={icon} size={24} colour={shown} />
      <Column grow gap="none">
        <AppText colour={shown}>{label}</AppText>
        {detail ? <AppText variant="meta">{detail}</AppText> : null}
      </Column>
      <Icon name="chevron-forward" colour="textMuted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: 2,
  },
});
