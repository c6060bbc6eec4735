import {pageSchema, type Page} from '@countermark/contract';
import {
  newStaffSchema,
  staffChangeSchema,
  staffRecordSchema,
  type NewStaff,
  type StaffChange,
  type StaffRecord,
} from '@countermark/contract/owner';
import {Body, Controller, Get, HttpStatus, Patch, Post} from '@nestjs/common';
import {Access, Caller, type OwnerCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {IdParam} from '../http/parameters';
import {StaffService} from './staff.service';

@Controller('owner/staff')
@Access('ownerToken')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @Replies(pageSchema(staffRecordSchema), 'The whole team, by name')
  async list(@Caller() owner: OwnerCaller): Promise<Page<StaffRecord>> {
    return {items: await this.staff.list(owner.businessId)};
  }

  @Post()
  @Replies(staffRecordSchema, 'The new staff member', HttpStatus.CREATED)
  add(
    @Caller() owner: OwnerCaller,
    @Body({schema: newStaffSchema}) member: NewStaff,
  ): Promise<StaffRecord> {
    return this.staff.add(owner.businessId, member);
  }

  @Patch(':id')
  @Replies(staffRecordSchema, 'The changed staff member')
  change(
    @Caller() owner: OwnerCaller,
    @IdParam() id: string,
    @Body({schema: staffChangeSchema}) change: StaffChange,
  ): Promise<StaffRecord> {
    return this.staff.change(owner.businessId, id, change);
  }
}
