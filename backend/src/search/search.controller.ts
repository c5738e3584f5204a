import type { Page, Trip } from '@carpool/common';
import { Controller, Get } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import {
  ApiSearchQuery,
  type SearchDto,
  SearchQuery,
} from './dto/search.dto.ts';
import { SearchService } from './search.service.ts';

@Controller('trips/search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  /** Trips with a free seat and both ends within 2 km, leaving within `window` minutes of `date`, closest first. */
  @Get()
  @ApiSearchQuery()
  find(
    @CallerId() userId: string,
    @SearchQuery() query: SearchDto,
  ): Promise<Page<Trip>> {
    return this.search.find(userId, query);
  }
}
