import type { Page, Trip } from '@carpool/common';
import { Controller, Get, Query } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { SearchDto } from './dto/search.dto.ts';
import { SearchService } from './search.service.ts';

@Controller('trips/search')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  /** Trips with a free seat and both ends within 2 km, closest departure first. */
  @Get()
  find(
    @CallerId() userId: string,
    @Query() query: SearchDto,
  ): Promise<Page<Trip>> {
    return this.search.find(userId, query);
  }
}
