import type { UserRecord } from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, type Sql } from '../../core/database/database.ts';
import { PlacesService } from '../../places/places.service.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { CirclesService } from '../../trust/circles.service.ts';
import { TiesService } from '../../trust/ties.service.ts';
import { FormerNumbersService } from '../../users/former-numbers.service.ts';
import { PhotosService } from '../../users/photos.service.ts';
import { VehiclesService } from '../../vehicles/vehicles.service.ts';

/** Free text may hold a name or a number, so all that they wrote or were written goes. */
function wipesOfHistory(userId: string): Sql[] {
  return [
    sql`delete from trip t where driver_id = ${userId}
      and not exists (select from seat_request where trip_id = t.id)`,
    sql`update trip set notes = '' where driver_id = ${userId} and notes <> ''`,
    sql`update seat_request
      set note = '', message = '',
        trip_at_close = (trip_at_close - 'driver') || '{"notes": ""}'
      where driver_id = ${userId}`,
    sql`update seat_request set note = '', message = '', pickup = null
      where passenger_id = ${userId}`,
    sql`delete from notice where user_id = ${userId}
      or (actor_id = ${userId} and kind = 'circle_left')`,
    sql`update notice set details = details - 'message'
      where actor_id = ${userId} and details ->> 'message' is not null`,
    sql`update report set message = '' where ${userId} in (reporter_id, reported_id)`,
    sql`delete from invite_guesses where user_id = ${userId}`,
  ];
}

/** Leaves of a user one nameless row, which others' past trips refer to. */
@Injectable()
export class Eraser {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotosService,
    private readonly formerNumbers: FormerNumbersService,
    private readonly circles: CirclesService,
    private readonly ties: TiesService,
    private readonly vehicles: VehiclesService,
    private readonly books: ScheduleBooks,
    private readonly places: PlacesService,
  ) {}

  /** The user must be locked, with their rides already withdrawn. */
  async erase({ id, phone }: UserRecord): Promise<void> {
    await this.circles.leaveAll(id);
    await this.ties.removeAllOf(id);
    await this.books.erase(id);
    await this.vehicles.removeAllOf(id);
    await this.places.removeAllOf(id);
    await this.photos.remove(id);
    for (const wipe of wipesOfHistory(id)) await this.db.rows(wipe);
    await this.db.rows(sql`
      update app_user set phone = null, display_name = '', share_phone = false
      where id = ${id}`);
    if (phone) await this.formerNumbers.keepIfNeeded(phone, id);
  }
}
