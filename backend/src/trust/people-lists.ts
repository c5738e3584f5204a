import {
  type Instant,
  type ListedPerson,
  type Page,
  presentPerson,
  toIso,
  type UserRecord,
} from '@carpool/common';
import { sql } from 'kysely';
import type { Database, Sql } from '../core/database/database.ts';
import { byInstant, type PageDto, toPage } from '../core/http/page.dto.ts';
import { UserEntity } from '../users/user.entity.ts';

/** `ties` selects the people to list, as `user_id` and `created_at`. Oldest tie first. */
export async function pageOfPeople(
  db: Database,
  ties: Sql,
  page: PageDto,
): Promise<Page<ListedPerson>> {
  const paging = byInstant(page, 'tie.created_at', 'tie.user_id', 'asc');
  const rows = await db.rows<UserRecord & { since: Instant }>(sql`
    select ${db.columns(UserEntity, 'u')},
      round(date_part('epoch', tie.created_at) * 1000) as since
    from (${ties}) tie join app_user u on u.id = tie.user_id
    where ${paging.afterCursor} ${paging.orderAndLimit}`);
  return toPage(
    rows,
    page,
    ({ since, id }) => ({ key: since, id }),
    (row) => ({ ...presentPerson(row), since: toIso(row.since) }),
  );
}
