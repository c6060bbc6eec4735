import {Module} from '@nestjs/common';
import {BranchesModule} from '../branches/branches.module';
import {BusinessesModule} from '../businesses/businesses.module';
import {DevicesModule} from '../devices/devices.module';
import {PassesModule} from '../passes/passes.module';
import {ProgramsModule} from '../programs/programs.module';
import {StaffModule} from '../staff/staff.module';
import {SyncController} from './sync.controller';
import {SyncService} from './sync.service';

@Module({
  imports: [
    BranchesModule,
    BusinessesModule,
    DevicesModule,
    PassesModule,
    ProgramsModule,
    StaffModule,
  ],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
