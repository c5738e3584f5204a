import type { Notice, Page } from '@carpool/common';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { PageDto } from '../core/http/page.dto.ts';
import { MarkReadDto } from './dto/mark-read.dto.ts';
import { InboxService } from './inbox.service.ts';

@Controller('inbox')
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  /** Your notices, newest first. */
  @Get()
  list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<Notice>> {
    return this.inbox.list(userId, page);
  }

  /** Marks notices as read. */
  @Post('read')
  @HttpCode(200)
  async markRead(
    @CallerId() userId: string,
    @Body() { ids }: MarkReadDto,
  ): Promise<{ marked: number }> {
    return { marked: await this.inbox.markRead(userId, ids) };
  }
}
