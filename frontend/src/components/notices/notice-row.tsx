import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Wording } from '../../services/notices/wording';
import { type ColourName, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';

interface Props {
  icon: IconName;
  colour: ColourName;
  wording: Wording;
  onPress: () => void;
  children?: ReactNode;
}

/** A notice or a reminder, laid out like the notification that it stands for. */
export function NoticeRow({
  icon,
  colour,
  wording,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={24} colour={colour} />
      <Column grow gap="xs">
        <Column gap="none">
          <AppText bold colour="heading">
            {wording.title}
          </AppText>
          {wording.lines.map((line) => (
            <AppText key={line} variant="meta">
              {line}
            </AppText>
          ))}
        </Column>
        {children}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
});
