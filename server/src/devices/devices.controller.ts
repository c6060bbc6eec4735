import {
  deviceCredentialsSchema,
  newDeviceSchema,
  pageSchema,
  type DeviceCredentials,
  type NewDevice,
  type Page,
} from '@countermark/contract';
import {
  deviceRecordSchema,
  type DeviceRecord,
} from '@countermark/contract/owner';
import {Body, Controller, Get, HttpStatus, Post} from '@nestjs/common';
import {Access, Caller, type OwnerCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {IdParam} from '../http/parameters';
import {DevicesService} from './devices.service';

@Controller()
@Access('ownerToken')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post('devices')
  @Replies(
    deviceCredentialsSchema,
    'The credentials of the newly paired phone, shown once',
    HttpStatus.CREATED,
  )
  pair(
    @Caller() owner: OwnerCaller,
    @Body({schema: newDeviceSchema}) device: NewDevice,
  ): Promise<DeviceCredentials> {
    return this.devices.pair(owner.businessId, device);
  }

  @Get('owner/devices')
  @Replies(pageSchema(deviceRecordSchema), 'Every phone, last seen first')
  async list(@Caller() owner: OwnerCaller): Promise<Page<DeviceRecord>> {
    return {items: await this.devices.list(owner.businessId)};
  }

  @Post('owner/devices/:id/revoke')
  @Replies(deviceRecordSchema, 'The phone, now signed out')
  revoke(
    @Caller() owner: OwnerCaller,
    @IdParam() id: string,
  ): Promise<DeviceRecord> {
    return this.devices.revoke(owner.businessId, id);
  }
}
