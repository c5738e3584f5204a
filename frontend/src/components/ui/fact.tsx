import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

export interface FactProps {
  icon: IconName;
  text: string;
  /** A coloured fact is a status, and is set in bold. */
  colour?: ColourName;
  /** For one that would otherwise cover what it describes. */
  maxFontSizeMultiplier?: number;
}

/** An icon and a few words: a detail on a card, or a status. */
export function Fact({
  icon,
  text,
  colour,
  ...limit
}: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={16} colour={colour ?? 'textSecondary'} />
      <AppText
        {...limit}
        variant="meta"
        colour={colour}
        bold={colour !== undefined}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, maxWidth: '100%' },
});
