import {
  answersSearch,
  cellPairsNear,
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
import type { PageDto } from '../core/http/page.dto.ts';
import { siftedPage } from '../trips/sifted-page.ts';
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
    const { items, nextCursor } = await this.findRows(userId, search, input);
    return {
      items: items.map((row) => presentTrip(toTripSource(row), now)),
      nextCursor,
    };
  }

  findRows(
    viewerId: string,
    search: RideSearch,
    page: PageDto,
  ): Promise<Page<TripRow>> {
    const { fromLat, fromLng, toLat, toLng, wantedAt } = search;
    const reach = search.windowMinutes * MINUTE;
    const now = this.clock.now();
    return siftedPage(page, {
      fetch: ({ limit, cursor = BEFORE_ANY_ROW }) =>
        this.query({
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
          afterGap: cursor.key,
          afterId: cursor.id,
          rowLimit: limit + 1,
          now,
        }),
      cursorOf: (row) => ({ key: gapTo(search, row), id: row.id }),
      present: (row) => row,
      belongs: (row) => answersSearch(row, search, viewerId, now),
      spareRows: 2,
    });
  }
}
