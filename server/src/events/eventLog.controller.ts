import {
  cardReplySchema,
  loggedEventSchema,
  pageSchema,
  type CardReply,
  type LoggedEvent,
  type Page,
} from '@countermark/contract';
import {
  eventLogQuerySchema,
  type EventLogQuery,
} from '@countermark/contract/owner';
import {Controller, Get, Param, Query} from '@nestjs/common';
import {
  Access,
  Caller,
  type OwnerCaller,
  type StaffCaller,
} from '../access/access';
import {Replies} from '../http/openApi';
import {EventLogService} from './eventLog.service';

@Controller()
export class EventLogController {
  constructor(private readonly log: EventLogService) {}

  @Get('cards/:serial')
  @Access('staff')
  @Replies(cardReplySchema, 'The card and its latest applied events')
  card(
    @Caller() staff: StaffCaller,
    @Param('serial') code: string,
  ): Promise<CardReply> {
    return this.log.cardWithHistory(staff.businessId, code);
  }

  @Get('owner/events')
  @Access('ownerToken')
  @Replies(pageSchema(loggedEventSchema), 'A page of events, newest first')
  list(
    @Caller() owner: OwnerCaller,
    @Query({schema: eventLogQuerySchema}) query: EventLogQuery,
  ): Promise<Page<LoggedEvent>> {
    return this.log.list(owner.businessId, query);
  }
}
