import { presentReport, type Report } from '@carpool/common';
import { Body, Controller, Post } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { ReportDto } from './dto/report.dto.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  /** Reports someone to the operator. They are not told. */
  @Post()
  async file(
    @CallerId() userId: string,
    @Body() input: ReportDto,
  ): Promise<Report> {
    return presentReport(await this.reports.file(userId, input));
  }
}
