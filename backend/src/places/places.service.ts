import {
  type AddressBook,
  type BookEdit,
  cellPairOf,
  type Place,
  type PlaceRecord,
  placesOf,
  presentPlace,
  presentSavedRoute,
  routeBetween,
  type SavedRoute,
  type SavedRouteRecord,
  type Stamp,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlIds } from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { UsersService } from '../users/users.service.ts';
import { PlaceEntity } from './place.entity.ts';
import { SavedRouteEntity } from './saved-route.entity.ts';

/** Loads a user's address book, applies a rule to it, and saves what changed. */
@Injectable()
export class PlacesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  async places(userId: string): Promise<Place[]> {
    return (await this.load(userId)).places.map(presentPlace);
  }

  async routes(userId: string): Promise<SavedRoute[]> {
    const book = await this.load(userId);
    return book.routes.map((route) => presentSavedRoute(book, route));
  }

  edit<Reply>(
    userId: string,
    rule: (book: AddressBook, stamp: Stamp) => BookEdit<Reply>,
  ): Promise<Reply> {
    return this.db.transact(async () => {
      await this.users.lock([userId]);
      const before = await this.load(userId);
      const { book, reply } = rule(before, { now: this.clock.now(), newId });
      await this.save(before, book);
      return reply;
    });
  }

  /** For deleting an account: its places, routes and record of alerts. The user must be locked. */
  async removeAllOf(userId: string): Promise<void> {
    for (const table of ['sent_alert', 'saved_route', 'place']) {
      await this.db.rows(
        sql`delete from ${sql.table(table)} where user_id = ${userId}`,
      );
    }
  }

  /** One statement, so that no route is read without its places. */
  private async load(userId: string): Promise<AddressBook> {
    const [rows] = await this.db.rows<{
      places: PlaceRecord[] | null;
      routes: SavedRouteRecord[] | null;
    }>(sql`select
      (select json_agg(${this.db.object(PlaceEntity, 'p')} order by p.position)
        from place p where p.user_id = ${userId}) as places,
      (select json_agg(${this.db.object(SavedRouteEntity, 'r')} order by r.created_at, r.id)
        from saved_route r where r.user_id = ${userId}) as routes`);
    return { userId, places: rows?.places ?? [], routes: rows?.routes ?? [] };
  }

  private async save(before: AddressBook, book: AddressBook): Promise<void> {
    await this.removeMissing('saved_route', before.routes, book.routes);
    await this.removeMissing('place', before.places, book.places);
    const places = book.places.filter((row) => !before.places.includes(row));
    const routes = book.routes.flatMap((route) => {
      const ends = placesOf(book, route);
      const isUnchanged =
        before.routes.includes(route) &&
        !ends.some((place) => places.includes(place));
      if (isUnchanged) return [];
      const points = routeBetween(...ends);
      return { ...route, ...points, cellPair: cellPairOf(points) };
    });
    await this.db.save(PlaceEntity, places);
    await this.db.save(SavedRouteEntity, routes);
  }

  private async removeMissing(
    table: string,
    before: { id: string }[],
    after: { id: string }[],
  ): Promise<void> {
    const kept = new Set(after.map(({ id }) => id));
    const gone = before.map(({ id }) => id).filter((id) => !kept.has(id));
    if (gone.length === 0) return;
    await this.db.rows(
      sql`delete from ${sql.table(table)} where id = any(${sqlIds(gone)})`,
    );
  }
}
