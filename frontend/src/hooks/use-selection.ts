import { useState } from 'react';

export interface Selection<Item> {
  /** In the list's order. An item that has left the list is no longer chosen. */
  chosen: Item[];
  hasAll: (items: Item[]) => boolean;
  /** Chooses them all, or lets them go if they all were chosen. */
  toggle: (items: Item[]) => void;
  clear: () => void;
}

export function useSelection<Item extends { id: string }>(
  list: Item[],
): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const hasAll = (items: Item[]): boolean =>
    items.every(({ id }) => ids.has(id));
  return {
    chosen: list.filter(({ id }) => ids.has(id)),
    hasAll,
    toggle: (items) => {
      const next = new Set(ids);
      const change = hasAll(items) ? 'delete' : 'add';
      for (const { id } of items) next[change](id);
      setIds(next);
    },
    clear: () => setIds(new Set()),
  };
}
