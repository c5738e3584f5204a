import {
  askForSeats,
  type BulkInput,
  type BulkResult,
  decideMany,
  idsToDecide,
  isPartyTo,
  refuse,
  reorderPickups,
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

  /** One ledger for all, so that the locks are taken once and in order. */
  async decide(driverId: string, input: BulkInput): Promise<BulkResult[]> {
    const requests = await this.em.find(SeatRequestEntity, {
      id: idsToDecide(input),
      $or: [{ driverId }, { passengerId: driverId }],
    });
    return this.ledgers.run(
      {
        userIds: requests.map(({ passengerId }) => passengerId),
        tripIds: requests.map(({ tripId }) => tripId),
      },
      (ledger) => decideMany(ledger, driverId, input),
    );
  }

  reorder(
    driverId: string,
    tripId: string,
    requestIds: string[],
  ): Promise<void> {
    return this.ledgers.run(
      { userIds: [driverId], tripIds: [tripId] },
      (ledger) => reorderPickups(ledger, driverId, tripId, requestIds),
    );
  }
}
