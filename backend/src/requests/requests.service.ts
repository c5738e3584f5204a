import {
  askForSeats,
  isPartyTo,
  refuse,
  REQUEST_RULES,
  type RequestAction,
  type RequestInput,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { LedgerService } from '../trips/ledger.service.ts';
import { SeatRequestEntity } from '../trips/seat-request.entity.ts';

@Injectable()
export class RequestsService {
  constructor(
    private readonly em: EntityManager,
    private readonly ledgers: LedgerService,
  ) {}

  /** Returns the new request's id. */
  ask(riderId: string, tripId: string, input: RequestInput): Promise<string> {
    return this.ledgers.run(
      { userIds: [riderId], tripIds: [tripId] },
      (ledger) => askForSeats(ledger, riderId, tripId, input).id,
    );
  }

  async act(
    userId: string,
    id: string,
    action: RequestAction,
    message?: string,
  ): Promise<void> {
    const request = await this.em.findOne(SeatRequestEntity, id);
    if (!request || !isPartyTo(request, userId)) refuse('not_found');
    await this.ledgers.run(
      { userIds: [request.passengerId], tripIds: [request.tripId] },
      (ledger) => REQUEST_RULES[action](ledger, userId, id, message),
    );
  }
}
