import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens';

/** A row that scrolls sideways to the edges of the screen. */
export function Rail({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.items}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding leaves room for shadows.
const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -SPACE.l, marginVertical: -SPACE.xs },
  items: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
});
