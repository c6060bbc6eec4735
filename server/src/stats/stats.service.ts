import type {TodayStats} from '@countermark/contract';
import {Injectable} from '@nestjs/common';
import {And, EntityManager, LessThan, MoreThanOrEqual} from 'typeorm';
import {BusinessesService} from '../businesses/businesses.service';
import {CardEntity} from '../cards/card.entity';

const TOTALS_BY_BRANCH = `
  SELECT totals.* FROM (
    SELECT "branchId", sum(delta)::int AS stamps,
           count(*) FILTER (WHERE type = 'reward_given')::int AS "rewardsGiven"
    FROM stamp_events
    WHERE "businessId" = $1 AND "countedAt" >= $2 AND "countedAt" < $3 AND "rejectCode" IS NULL
    GROUP BY "branchId"
  ) totals LEFT JOIN branches ON branches.id = totals."branchId"
  ORDER BY branches.name NULLS LAST, branches.id`;

@Injectable()
export class StatsService {
  constructor(
    private readonly db: EntityManager,
    private readonly businesses: BusinessesService,
  ) {}

  async today(businessId: string): Promise<TodayStats> {
    const {date, start, end} = (await this.businesses.time(businessId)).today;
    const [branches, newCards] = await Promise.all([
      this.db.query<TodayStats['branches']>(TOTALS_BY_BRANCH, [
        businessId,
        start,
        end,
      ]),
      this.db.countBy(CardEntity, {
        businessId,
        createdAt: And(MoreThanOrEqual(start), LessThan(end)),
      }),
    ]);
    return {
      date,
      stamps: branches.reduce((sum, row) => sum + row.stamps, 0),
      rewardsGiven: branches.reduce((sum, row) => sum + row.rewardsGiven, 0),
      newCards,
      branches,
    };
  }
}
