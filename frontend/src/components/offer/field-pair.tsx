import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/layout';

/** Two fields side by side, the first a little wider. They stack where there is no room. */
export function FieldPair({
  children,
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <Row wrap style={styles.pair}>
      <View style={styles.first}>{children[0]}</View>
      <View style={styles.second}>{children[1]}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  first: { flexGrow: 1, flexBasis: 170 },
  second: { flexGrow: 1, flexBasis: 135 },
});
