import {todayStatsSchema, type TodayStats} from '@countermark/contract';
import {Controller, Get} from '@nestjs/common';
import {Access, Caller, type StaffCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {StatsService} from './stats.service';

@Controller('stats')
export class StatsController {
  constructor(private readonly stats: StatsService) {}

  @Get('today')
  @Access('staff')
  @Replies(todayStatsSchema, "Totals since the business's midnight")
  today(@Caller() staff: StaffCaller): Promise<TodayStats> {
    return this.stats.today(staff.businessId);
  }
}
