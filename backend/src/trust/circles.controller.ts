import type { Circle, CircleMember, Invitation, Page } from '@carpool/common';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PageDto, pageOfList } from '../core/http/page.dto.ts';
import { CirclesService } from './circles.service.ts';
import { CircleDto, InviteCodeDto } from './dto/circle.dto.ts';
import { InviteGuessesGuard } from './invite-guesses.guard.ts';

@Controller('circles')
export class CirclesController {
  constructor(private readonly circles: CirclesService) {}

  /** The circles that you belong to. */
  @Get()
  async list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<Circle>> {
    return pageOfList(await this.circles.list(userId), page);
  }

  /** Creates a circle, with you as its owner and first member. */
  @Post()
  create(
    @CallerId() userId: string,
    @Body() { name }: CircleDto,
  ): Promise<Circle> {
    return this.circles.create(userId, name);
  }

  /** The circle that a code leads to, without joining it. */
  @Post('look-up')
  @HttpCode(200)
  @UseGuards(InviteGuessesGuard)
  lookUp(
    @CallerId() userId: string,
    @Body() { inviteCode }: InviteCodeDto,
  ): Promise<Invitation> {
    return this.circles.lookUp(userId, inviteCode);
  }

  /** Joins by a code, its link or its whole message. Ten unknown codes bar you for the hour. */
  @Post('join')
  @HttpCode(200)
  @UseGuards(InviteGuessesGuard)
  join(
    @CallerId() userId: string,
    @Body() { inviteCode }: InviteCodeDto,
  ): Promise<Circle> {
    return this.circles.join(userId, inviteCode);
  }

  /** One of your circles. */
  @Get(':id')
  read(@CallerId() userId: string, @IdParam() id: string): Promise<Circle> {
    return this.circles.get(userId, id);
  }

  /** Its members, longest-standing first. */
  @Get(':id/members')
  members(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Query() page: PageDto,
  ): Promise<Page<CircleMember>> {
    return this.circles.members(userId, id, page);
  }

  /** Renames a circle that you own. */
  @Patch(':id')
  rename(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() { name }: CircleDto,
  ): Promise<Circle> {
    return this.circles.rename(userId, id, name);
  }

  /** Gives a circle that you own a new code. The old one stops working. */
  @Post(':id/renew-code')
  @HttpCode(200)
  renewCode(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Circle> {
    return this.circles.renewCode(userId, id);
  }
}
