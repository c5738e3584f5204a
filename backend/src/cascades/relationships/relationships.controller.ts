import { type NamedPerson, presentName } from '@carpool/common';
import { Controller, Delete, HttpCode, Put } from '@nestjs/common';
import { CallerId } from '../../core/http/access.ts';
import { IdParam } from '../../core/http/input.ts';
import { RelationshipsService } from './relationships.service.ts';

@Controller()
export class RelationshipsController {
  constructor(private readonly relationships: RelationshipsService) {}

  /** Hides each of you from the other, and cancels coming seats between you. */
  @Put('blocks/:userId')
  async block(
    @CallerId() blockerId: string,
    @IdParam('userId') blockedId: string,
  ): Promise<NamedPerson> {
    return presentName(await this.relationships.block(blockerId, blockedId));
  }

  /** Removes a member from a circle that you own, or with your own id, leaves one. */
  @Delete('circles/:id/members/:userId')
  @HttpCode(204)
  removeMember(
    @CallerId() userId: string,
    @IdParam() circleId: string,
    @IdParam('userId') memberId: string,
  ): Promise<void> {
    return this.relationships.removeMember(userId, circleId, memberId);
  }

  /** Deletes a circle that you own. Rides offered only to it are then hidden. */
  @Delete('circles/:id')
  @HttpCode(204)
  deleteCircle(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<void> {
    return this.relationships.deleteCircle(userId, id);
  }
}
