import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { OutdatedNote, PendingState, type QueryStatus } from './states';

interface Props<Item> {
  query: QueryStatus & {
    hasNextPage?: boolean;
    isFetching: boolean;
    fetchNextPage?: () => unknown;
  };
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  /** Rows of different kinds, such as headings, are recycled apart. */
  kindOf?: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A browser reports a layout late, and FlashList throws if that row has gone since. */
function Cell({ onLayout, ...view }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

/** A list that mounts only visible rows, pages as it scrolls, and has all three states. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  kindOf,
  empty,
  header,
}: Props<Item>): ReactElement {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    if (query.isPaused) return;
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={kindOf}
      renderItem={({ item }) => renderItem(item)}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {items && query.error && !query.isPaused && (
            <OutdatedNote query={query} />
          )}
          {header}
        </>
      }
      ListEmptyComponent={items ? empty : <PendingState query={query} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage?.()
      }
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refresh}
      // New rows at the top should show, not push the list past them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  gap: { height: SPACE.m },
});
