import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {AuthModule} from '../auth/auth.module';
import {DevicesModule} from '../devices/devices.module';
import {StaffModule} from '../staff/staff.module';
import {AccessGuard} from './access.guard';

@Module({
  imports: [AuthModule, DevicesModule, StaffModule],
  providers: [{provide: APP_GUARD, useClass: AccessGuard}],
})
export class AccessModule {}
