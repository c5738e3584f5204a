import type { Holiday, Page } from '@carpool/common';
import { Controller, Get } from '@nestjs/common';
import { HolidaysService } from './holidays.service.ts';

@Controller('holidays')
export class HolidaysController {
  constructor(private readonly holidays: HolidaysService) {}

  /** Egypt's public holidays and Ramadan in the coming year, soonest first. */
  @Get()
  async list(): Promise<Page<Holiday>> {
    return { items: await this.holidays.ofComingYear() };
  }
}
