import {syncReplySchema, type SyncReply} from '@countermark/contract';
import {Controller, Get} from '@nestjs/common';
import {Access, Caller, type DeviceCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {SyncService} from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Access('device')
  @Replies(syncReplySchema, 'All that a phone needs to work offline')
  snapshot(@Caller() device: DeviceCaller): Promise<SyncReply> {
    return this.sync.snapshot(device);
  }
}
