import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneState } from '../../components/ui/gone-state';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';

interface Props<Item> {
  query: UseQueryResult<Item[]>;
  /** Absent on the screen for a new one. */
  id: string | undefined;
  children: (item: Item | undefined) => ReactElement;
}

/** Waits for a saved place or route. It stays on screen while the screen leaves after deleting it. */
export function WithSaved<Item extends { id: string }>({
  query,
  id,
  children,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const current = query.data?.find((item) => item.id === id);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const item = current ?? (isFocused ? undefined : last);
  if (!id || item) return children(item);
  return (
    <Screen title={t('common.tabs.Saved')}>
      {query.data && !query.isFetching ? (
        <GoneState icon="bookmark-outline" title={t('places.gone')} />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}
