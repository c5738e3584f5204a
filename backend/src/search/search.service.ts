import {
  cellPairsNear,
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
import { type PageDto, toPage } from '../core/http/page.dto.ts';
import { toTripSource, type TripRow } from '../trips/trip-source.sql.ts';
import type { SearchDto } from './dto/search.dto.ts';
import {
  SEARCH_PARAMETERS,
  type SearchParameter,
  searchSql,
} from './search.sql.ts';

const BEFORE_ANY_ROW = { key: -1, id: '00000000-0000-0000-0000-000000000000' };

const LANES = 4;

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
      ({ departAt, id }) => ({ key: Math.abs(departAt - wantedAt), id }),
      (row) => presentTrip(toTripSource(row), now),
    );
  }

  /** Up to one row more than the page's limit. */
  findRows(
    viewerId: string,
    search: RideSearch,
    { limit, cursor = BEFORE_ANY_ROW }: PageDto,
  ): Promise<TripRow[]> {
    const { fromLat, fromLng, toLat, toLng, wantedAt } = search;
    const reach = search.windowMinutes * MINUTE;
    return this.query({
      viewerId,
      fromLat,
      fromLng,
      toLat,
      toLng,
      wantedAt,
      cellPairs: cellPairsNear(search),
      earliest: Math.max(wantedAt - reach, this.clock.now() + 1),
      latest: wantedAt + reach,
      afterGap: cursor.key,
      afterId: cursor.id,
      rowLimit: limit + 1,
    });
  }
}
