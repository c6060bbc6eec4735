import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module';
import {StaffModule} from '../staff/staff.module';
import {BusinessesService} from './businesses.service';

@Module({
  imports: [AuthModule, StaffModule],
  providers: [BusinessesService],
  exports: [BusinessesService],
})
export class BusinessesModule {}
