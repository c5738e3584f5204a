import {
  cellPairsNear,
  findRides,
  gapTo,
  MINUTE,
  type Page,
  presentTrip,
  type RideSearch,
  toInstant,
  type Trip,
} from '@carpool/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { type Cursor, type PageDto, toPage } from '../core/http/page.dto.ts';
import { toTripSource, type TripRow } from '../trips/trip-source.sql.ts';
import type { SearchDto } from './dto/search.dto.ts';
import {
  SEARCH_PARAMETERS,
  type SearchParameter,
  searchSql,
} from './search.sql.ts';

const BEFORE_ANY_ROW = { key: -1, id: '00000000-0000-0000-0000-000000000000' };

const LANES = 4;

function cursorAt(search: RideSearch, row: TripRow): Cursor {
  return { key: gapTo(search, row), id: row.id };
}

@Injectable()
export class SearchService implements OnModuleInit {
  private query!: (
    values: Record<SearchParameter, unknown>,
  ) => Promise<TripRow[]>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.query = this.db.prepare(SEARCH_PARAMETERS, LANES, (given) =>
      searchSql(this.db, given),
    );
  }

  async find(userId: string, input: SearchDto): Promise<Page<Trip>> {
    const wantedAt = toInstant(input.date);
    const search = { ...input, wantedAt, windowMinutes: input.window };
    const now = this.clock.now();
    return toPage(
      await this.findRows(userId, search, input),
      input,
      (row) => cursorAt(search, row),
      (row) => presentTrip(toTripSource(row), now),
    );
  }

  /** More rows than the page's limit if there is a next page. */
  async findRows(
    viewerId: string,
    search: RideSearch,
    { limit, cursor = BEFORE_ANY_ROW }: PageDto,
  ): Promise<TripRow[]> {
    const { fromLat, fromLng, toLat, toLng, wantedAt } = search;
    const reach = search.windowMinutes * MINUTE;
    const now = this.clock.now();
    const rides: TripRow[] = [];
    for (let after = cursor; ;) {
      const candidates = await this.query({
        viewerId,
        fromLat,
        fromLng,
        toLat,
        toLng,
        wantedAt,
        cellPairs: cellPairsNear(search),
        circlesOnly: search.circlesOnly,
        earliest: Math.max(wantedAt - reach, now),
        latest: wantedAt + reach,
        afterGap: after.key,
        afterId: after.id,
        rowLimit: limit + 1,
        now,
      });
      rides.push(...findRides(candidates, search, viewerId, now));
      const last = candidates[limit];
      if (!last || rides.length > limit) return rides;
      after = cursorAt(search, last);
    }
  }
}
