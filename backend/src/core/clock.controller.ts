import { type CairoClock, cairoClockAt } from '@carpool/common';
import { Controller, Get } from '@nestjs/common';
import { Clock } from './clock.ts';
import { Public } from './http/access.ts';

@Controller('clock')
export class ClockController {
  constructor(private readonly clock: Clock) {}

  /** The time in Cairo, for phones whose own zone data is out of date. */
  @Public()
  @Get()
  read(): CairoClock {
    return cairoClockAt(this.clock.now());
  }
}
