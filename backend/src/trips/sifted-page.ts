import type { Page } from '@carpool/common';
import { type Cursor, type PageDto, toPage } from '../core/http/page.dto.ts';

interface Sieve<Row, Item> {
  /** Up to one row more than the limit, narrowed by an index only. */
  fetch: (page: PageDto) => Promise<Row[]>;
  cursorOf: (row: Row) => Cursor;
  present: (row: Row) => Item;
  /** The pure rule, which has the last word. */
  belongs: (item: Item) => boolean;
  /** More rows than the rule usually turns down, so that one query fills a page. */
  spareRows?: number;
}

/** A full page of the items that a rule keeps, so that the rule needs no twin in SQL. */
export async function siftedPage<Row, Item>(
  page: PageDto,
  { fetch, cursorOf, present, belongs, spareRows = 20 }: Sieve<Row, Item>,
): Promise<Page<Item>> {
  const limit = page.limit + spareRows;
  const kept: { row: Row; item: Item }[] = [];
  let { cursor } = page;
  do {
    const rows = await fetch({ limit, cursor });
    for (const row of rows) {
      const item = present(row);
      if (belongs(item)) kept.push({ row, item });
    }
    const last = rows[limit];
    cursor = last && cursorOf(last);
  } while (cursor && kept.length <= page.limit);
  return toPage(
    kept,
    page,
    ({ row }) => cursorOf(row),
    ({ item }) => item,
  );
}
