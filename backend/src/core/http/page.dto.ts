// Lists page by key, so that a late page costs no more than the first.
import {
  defineField,
  fault,
  idField,
  integer,
  LIMITS,
  type Page,
} from '@carpool/common';
import { sql } from 'kysely';
import { type Sql, sqlInstant } from '../database/database.ts';
import { Parse } from './input.ts';

export interface Cursor {
  key: number;
  id: string;
}

const cursorField = defineField<Cursor>({ type: 'string' }, (raw) => {
  const match = typeof raw === 'string' ? /^(\d{1,13})_(.+)$/.exec(raw) : null;
  const id = idField.parse(match?.[2]).value;
  return id
    ? { value: { key: Number(match?.[1]), id } }
    : fault('invalid_value');
});

export const pageFields = {
  limit: integer(1, LIMITS.page),
  cursor: cursorField,
};

export class PageDto {
  @Parse(pageFields.limit, { optional: true })
  limit: number = LIMITS.defaultPage;

  @Parse(pageFields.cursor, { optional: true })
  cursor?: Cursor;
}

/** The condition and the ending of a query that pages by an instant and an id. */
export function byInstant(
  { cursor, limit }: PageDto,
  instantColumn: string,
  idColumn: string,
  direction: 'asc' | 'desc',
): { afterCursor: Sql; orderAndLimit: Sql } {
  const [at, id, order] = [instantColumn, idColumn, direction].map(sql.raw);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    afterCursor: cursor
      ? sql`(${at}, ${id}) ${beyond} (${sqlInstant(cursor.key)}, ${cursor.id}::uuid)`
      : sql`true`,
    orderAndLimit: sql`order by ${at} ${order}, ${id} ${order} limit ${limit + 1}`,
  };
}

/** `rows` holds up to one more than the limit, to tell whether a next page exists. */
export function toPage<Row, Item>(
  rows: Row[],
  { limit }: PageDto,
  cursorOf: (row: Row) => Cursor,
  present: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, limit);
  const last = rows.length > limit ? cursorOf(shown.at(-1) as Row) : undefined;
  return {
    items: shown.map(present),
    nextCursor: last && `${last.key}_${last.id}`,
  };
}

/** Pages a list that a limit for each user keeps small enough to load whole. */
export function pageOfList<Item extends { id: string }>(
  items: Item[],
  page: PageDto,
): Page<Item> {
  const rest = [...items.entries()].slice(page.cursor?.key ?? 0);
  return toPage(
    rest,
    page,
    ([index, { id }]) => ({ key: index + 1, id }),
    ([, item]) => item,
  );
}
