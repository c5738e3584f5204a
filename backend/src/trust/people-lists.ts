import {
  type Instant,
  type Page,
  type PersonRecord,
  toIso,
} from '@carpool/common';
import { sql } from 'kysely';
import {
  type Database,
  type Sql,
  sqlInstant,
} from '../core/database/database.ts';
import { byInstant, type PageDto, toPage } from '../core/http/page.dto.ts';
import { personSql } from '../users/person.sql.ts';

/** `ties` selects the people to list, as `user_id` and `created_at`. Oldest tie first. */
export async function pageOfPeople<Shown>(
  db: Database,
  ties: Sql,
  page: PageDto,
  present: (person: PersonRecord) => Shown,
  now: Instant,
): Promise<Page<Shown & { since: string }>> {
  const paging = byInstant(page, 'tie.created_at', 'tie.user_id', 'asc');
  const rows = await db.rows<{ person: PersonRecord; since: Instant }>(sql`
    select ${personSql('u', sqlInstant(now))} as person,
      round(date_part('epoch', tie.created_at) * 1000) as since
    from (${ties}) tie join app_user u on u.id = tie.user_id
    where ${paging.afterCursor} ${paging.orderAndLimit}`);
  return toPage(
    rows,
    page,
    ({ since, person }) => ({ key: since, id: person.id }),
    ({ since, person }) => ({ ...present(person), since: toIso(since) }),
  );
}
