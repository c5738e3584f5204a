import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  startsOpen?: boolean;
  /** Holds it open, so that the error can be seen. */
  hasError?: boolean;
  children: ReactNode;
}

/** Fields that most rides don't need, folded away. */
export function Disclosure({
  icon,
  label,
  detail,
  startsOpen = false,
  hasError,
  children,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <Column gap="m">
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Icon name={icon} size={24} colour="primary" />
        <Column grow gap="none">
          <AppText bold colour="primary">
            {label}
          </AppText>
          <AppText variant="meta">{detail}</AppText>
        </Column>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          colour="textMuted"
        />
      </Tappable>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
