import {Module} from '@nestjs/common';
import {BusinessesModule} from '../businesses/businesses.module';
import {PassesModule} from '../passes/passes.module';
import {AudienceService} from './audience.service';
import {DeliveryWorker} from './delivery.worker';
import {MessagesController} from './messages.controller';
import {MessagesService} from './messages.service';

@Module({
  imports: [BusinessesModule, PassesModule],
  controllers: [MessagesController],
  providers: [AudienceService, DeliveryWorker, MessagesService],
})
export class MessagesModule {}
