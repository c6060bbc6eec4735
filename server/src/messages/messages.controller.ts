import {
  audiencePageSchema,
  audienceQuerySchema,
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  type AudiencePage,
  type AudienceQuery,
  type Message,
  type NewMessage,
  type Page,
} from '@countermark/contract';
import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {Access, Caller, type StaffCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {PagingQuery, type Paging} from '../http/parameters';
import {AudienceService} from './audience.service';
import {MessagesService} from './messages.service';

@Controller()
@Access('manager')
export class MessagesController {
  constructor(
    private readonly audience: AudienceService,
    private readonly messages: MessagesService,
  ) {}

  @Get('audience')
  @Replies(audiencePageSchema, 'A page of matching customers, by first name')
  listAudience(
    @Caller() manager: StaffCaller,
    @Query({schema: audienceQuerySchema}) query: AudienceQuery,
  ): Promise<AudiencePage> {
    return this.audience.page(manager.businessId, query);
  }

  @Post('messages')
  @Replies(messageSchema, 'The message with its counts so far')
  send(
    @Caller() manager: StaffCaller,
    @Body({schema: newMessageSchema}) message: NewMessage,
  ): Promise<Message> {
    return this.messages.send(manager, message);
  }

  @Get('messages')
  @Replies(messagePageSchema, 'A page of messages, newest first')
  history(
    @Caller() manager: StaffCaller,
    @PagingQuery() {cursor}: Paging,
  ): Promise<Page<Message>> {
    return this.messages.history(manager.businessId, cursor);
  }
}
