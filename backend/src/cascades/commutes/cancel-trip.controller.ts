import { cancelTripAndSkipDate, type Trip } from '@carpool/common';
import { Controller, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CallerId } from '../../core/http/access.ts';
import { IdParam } from '../../core/http/input.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { TripReadsService } from '../../trips/trip-reads.service.ts';

@ApiTags('Trips')
@Controller('trips')
export class CancelTripController {
  constructor(
    private readonly books: ScheduleBooks,
    private readonly reads: TripReadsService,
  ) {}

  /** Cancels your scheduled trip and tells its riders. Its schedule skips that date. */
  @Post(':id/cancel')
  @HttpCode(200)
  async cancel(
    @CallerId() driverId: string,
    @IdParam() id: string,
  ): Promise<Trip> {
    const { scheduleId } = await this.reads.get(driverId, id);
    const scheduleIds = scheduleId ? [scheduleId] : [];
    await this.books.run({ driverId, scheduleIds, tripIds: [id] }, (book) =>
      cancelTripAndSkipDate(book, driverId, id),
    );
    return this.reads.get(driverId, id);
  }
}
