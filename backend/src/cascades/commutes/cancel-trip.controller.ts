import { cancelTrip, type Trip } from '@carpool/common';
import { Controller, HttpCode, Post } from '@nestjs/common';
import { CallerId } from '../../core/http/access.ts';
import { IdParam } from '../../core/http/input.ts';
import { LedgerService } from '../../trips/ledger.service.ts';
import { TripReadsService } from '../../trips/trip-reads.service.ts';

@Controller('trips')
export class CancelTripController {
  constructor(
    private readonly ledgers: LedgerService,
    private readonly reads: TripReadsService,
  ) {}

  /** Cancels your scheduled trip and tells its riders. */
  @Post(':id/cancel')
  @HttpCode(200)
  async cancel(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Trip> {
    await this.ledgers.run({ userIds: [userId], tripIds: [id] }, (ledger) =>
      cancelTrip(ledger, userId, id),
    );
    return this.reads.get(userId, id);
  }
}
