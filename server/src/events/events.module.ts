import {Module} from '@nestjs/common';
import {CardsModule} from '../cards/cards.module';
import {EventLogController} from './eventLog.controller';
import {EventLogService} from './eventLog.service';
import {EventsController} from './events.controller';
import {EventsService} from './events.service';

@Module({
  imports: [CardsModule],
  controllers: [EventsController, EventLogController],
  providers: [EventsService, EventLogService],
})
export class EventsModule {}
