import type {SyncReply} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import type {DeviceCaller} from '../access/access';
import {BranchesService} from '../branches/branches.service';
import {BusinessesService} from '../businesses/businesses.service';
import {DevicesService} from '../devices/devices.service';
import {PASS_NOTIFIER, type PassNotifier} from '../passes/PassNotifier';
import {ProgramsService} from '../programs/programs.service';
import {StaffService} from '../staff/staff.service';

@Injectable()
export class SyncService {
  constructor(
    private readonly businesses: BusinessesService,
    private readonly devices: DevicesService,
    private readonly staff: StaffService,
    private readonly branches: BranchesService,
    private readonly programs: ProgramsService,
    @Inject(PASS_NOTIFIER) private readonly notifier: PassNotifier | null,
  ) {}

  async snapshot(caller: DeviceCaller): Promise<SyncReply> {
    const {businessId} = caller;
    const [{id, name, timezone}, device, staff, branches, programs] =
      await Promise.all([
        this.businesses.get(businessId),
        this.devices.get(caller),
        this.staff.listForPhone(businessId),
        this.branches.list(businessId),
        this.programs.list(businessId),
      ]);
    return {
      business: {id, name, timezone},
      device,
      staff,
      branches,
      programs,
      canMessage: this.notifier !== null,
    };
  }
}
