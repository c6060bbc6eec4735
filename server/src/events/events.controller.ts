import {
  batchReplySchema,
  eventBatchSchema,
  eventResultSchema,
  submittedEventSchema,
  type BatchReply,
  type EventBatch,
  type EventResult,
  type SubmittedEvent,
} from '@countermark/contract';
import {Body, Controller, Post} from '@nestjs/common';
import {Access, Caller, type DeviceCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {EventsService} from './events.service';

@Controller('events')
@Access('device')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Post()
  @Replies(eventResultSchema, 'The result, which a resend gets again')
  send(
    @Caller() device: DeviceCaller,
    @Body({schema: submittedEventSchema}) event: SubmittedEvent,
  ): Promise<EventResult> {
    return this.events.applyOne(device, event);
  }

  @Post('batch')
  @Replies(batchReplySchema, 'A result for each event, in order')
  async sendBatch(
    @Caller() device: DeviceCaller,
    @Body({schema: eventBatchSchema}) {events}: EventBatch,
  ): Promise<BatchReply> {
    return {results: await this.events.applyBatch(device, events)};
  }
}
