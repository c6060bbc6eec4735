import {
  CARD_HISTORY_LENGTH,
  type CardReply,
  type LoggedEvent,
  type Page,
} from '@countermark/contract';
import type {EventLogQuery} from '@countermark/contract/owner';
import {Injectable} from '@nestjs/common';
import {EntityManager, IsNull, type SelectQueryBuilder} from 'typeorm';
import {CardsService} from '../cards/cards.service';
import {
  findCursorRow,
  mapPage,
  PAGE_QUERY_LIMIT,
  toPage,
} from '../database/paging';
import {StaffMemberEntity} from '../staff/staffMember.entity';
import {StampEventEntity} from './stampEvent.entity';

type LogRow = Omit<LoggedEvent, 'occurredAt' | 'state'> & {occurredAt: Date};

function toLogged(row: LogRow): LoggedEvent {
  return {
    ...row,
    occurredAt: row.occurredAt.toISOString(),
    state: row.rejectCode ? 'rejected' : 'applied',
  };
}

@Injectable()
export class EventLogService {
  constructor(
    private readonly db: EntityManager,
    private readonly cards: CardsService,
  ) {}

  async cardWithHistory(businessId: string, code: string): Promise<CardReply> {
    const card = await this.cards.findByCode(businessId, code);
    const rows = await this.logRows()
      .where({cardId: card.id, rejectCode: IsNull()})
      .orderBy('event.seq', 'DESC')
      .limit(CARD_HISTORY_LENGTH)
      .getRawMany<LogRow>();
    return {card, events: rows.map(toLogged)};
  }

  async list(
    businessId: string,
    {type, cursor}: EventLogQuery,
  ): Promise<Page<LoggedEvent>> {
    const last = await findCursorRow(cursor, id =>
      this.db.findOneBy(StampEventEntity, {businessId, id}),
    );
    const page = this.logRows()
      .where({businessId, ...(type && {type})})
      .orderBy({'event.countedAt': 'DESC', 'event.seq': 'DESC'})
      .limit(PAGE_QUERY_LIMIT);
    if (last) {
      const {countedAt, seq} = last;
      page.andWhere('(event.countedAt, event.seq) < (:countedAt, :seq)', {
        countedAt,
        seq,
      });
    }
    return mapPage(toPage(await page.getRawMany<LogRow>()), toLogged);
  }

  private logRows(): SelectQueryBuilder<StampEventEntity> {
    return this.db
      .createQueryBuilder(StampEventEntity, 'event')
      .leftJoin(
        StaffMemberEntity,
        'staff',
        // A rejected event may claim someone from another business.
        'staff.id = event.staffId AND staff.businessId = event.businessId',
      )
      .select('event.id', 'id')
      .addSelect('staff.displayName', 'staffName')
      .addSelect(
        '"cardSerial", type, delta, reason, "staffId", "deviceId", "branchId", "occurredAt", "rejectCode"',
      );
  }
}
