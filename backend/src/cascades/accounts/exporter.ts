import {
  presentReport,
  presentRequest,
  presentUser,
  presentVehicle,
  type RequestSource,
  type SeatRequest,
  toIso,
  type Trip,
  TRIP_SCOPES,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../../core/clock.ts';
import { Database } from '../../core/database/database.ts';
import { InboxService } from '../../inbox/inbox.service.ts';
import { PlacesService } from '../../places/places.service.ts';
import { ScheduleReadsService } from '../../schedules/schedule-reads.service.ts';
import { StandingSeatsService } from '../../schedules/standing-seats/standing-seats.service.ts';
import { SeatRequestEntity } from '../../trips/seat-request.entity.ts';
import { TripReadsService } from '../../trips/trip-reads.service.ts';
import { TripEntity } from '../../trips/trip.entity.ts';
import { CirclesService } from '../../trust/circles.service.ts';
import { ReportsService } from '../../trust/reports.service.ts';
import { TiesService } from '../../trust/ties.service.ts';
import { PhotosService } from '../../users/photos.service.ts';
import { UsersService } from '../../users/users.service.ts';
import { VehiclesService } from '../../vehicles/vehicles.service.ts';

const ALL = { limit: 2 ** 31 };

/** Everything goes through the API's own views, so the file shows no more of others than the app does. */
@Injectable()
export class Exporter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly photos: PhotosService,
    private readonly inbox: InboxService,
    private readonly circles: CirclesService,
    private readonly ties: TiesService,
    private readonly reports: ReportsService,
    private readonly vehicles: VehiclesService,
    private readonly trips: TripReadsService,
    private readonly schedules: ScheduleReadsService,
    private readonly standingSeats: StandingSeatsService,
    private readonly places: PlacesService,
  ) {}

  async everythingOf(userId: string): Promise<Record<string, unknown>> {
    const user = await this.users.get(userId);
    const jpeg = user.photoId && (await this.photos.read(user.photoId));
    return {
      exportedAt: toIso(this.clock.now()),
      profile: presentUser(user),
      photo: jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`,
      vehicles: (await this.vehicles.list(userId)).map(presentVehicle),
      places: await this.places.places(userId),
      routes: await this.places.routes(userId),
      schedules: (await this.schedules.list(userId, ALL)).items,
      standingSeats: (
        await this.standingSeats.list(userId, { ...ALL, role: 'rider' })
      ).items,
      trips: await this.tripsOf(userId),
      requests: await this.requestsBy(userId),
      circles: await this.circles.list(userId),
      trusted: (await this.ties.trusted(userId, ALL)).items,
      blocked: (await this.ties.blocked(userId, ALL)).items,
      reports: (await this.reports.filedBy(userId)).map(presentReport),
      notices: (await this.inbox.list(userId, ALL)).items,
    };
  }

  private async tripsOf(userId: string): Promise<Trip[]> {
    const pages = await Promise.all(
      TRIP_SCOPES.map((scope) =>
        this.trips.listMine(userId, { ...ALL, scope }),
      ),
    );
    return pages.flatMap(({ items }) => items);
  }

  private async requestsBy(userId: string): Promise<SeatRequest[]> {
    const passenger = await this.users.get(userId);
    const rows = await this.db.rows<
      Pick<RequestSource, 'request' | 'trip'>
    >(sql`
      select ${this.db.object(SeatRequestEntity, 'r')} as request,
        ${this.db.object(TripEntity, 't')} as trip
      from seat_request r join trip t on t.id = r.trip_id
      where r.passenger_id = ${userId} order by r.created_at, r.id`);
    const now = this.clock.now();
    return rows.map((row) =>
      presentRequest({ ...row, passenger }, userId, now),
    );
  }
}
