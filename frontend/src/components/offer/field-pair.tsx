import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../styles/text-size';
import { Row } from '../ui/layout';

/** Two fields side by side, the first a little wider unless `even`. They stack where there is no room. */
export function FieldPair({
  even,
  children,
}: {
  even?: boolean;
  children: [ReactElement, ReactElement];
}): ReactElement {
  const isLarge = useIsLargeText();
  const both = isLarge ? styles.stacked : even ? styles.even : undefined;
  return (
    <Row wrap style={styles.pair}>
      <View style={both ?? styles.first}>{children[0]}</View>
      <View style={both ?? styles.second}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  stacked: { width: '100%' },
  even: { flexGrow: 1, flexBasis: 150 },
  first: { flexGrow: 1, flexBasis: 170 },
  second: { flexGrow: 1, flexBasis: 135 },
});
