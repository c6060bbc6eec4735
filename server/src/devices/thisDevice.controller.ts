import {
  deviceChangeSchema,
  deviceSchema,
  deviceStatusReplySchema,
  type Device,
  type DeviceChange,
  type DeviceStatusReply,
} from '@countermark/contract';
import {Body, Controller, Delete, Get, Patch} from '@nestjs/common';
import {Access, Caller, type DeviceCaller} from '../access/access';
import {Replies} from '../http/openApi';
import {DevicesService} from './devices.service';

@Controller('device')
export class ThisDeviceController {
  constructor(private readonly devices: DevicesService) {}

  @Get('status')
  @Access('device')
  @Replies(deviceStatusReplySchema, 'The phone is still paired')
  status(@Caller() device: DeviceCaller): Promise<DeviceStatusReply> {
    return this.devices.checkIn(device);
  }

  @Patch()
  @Access('owner')
  @Replies(deviceSchema, 'The phone with its new name or branch')
  change(
    @Caller() device: DeviceCaller,
    @Body({schema: deviceChangeSchema}) change: DeviceChange,
  ): Promise<Device> {
    return this.devices.change(device, change);
  }

  @Delete()
  @Access('owner')
  @Replies(deviceStatusReplySchema, 'The phone is unpaired')
  unpair(@Caller() device: DeviceCaller): Promise<DeviceStatusReply> {
    return this.devices.unpair(device);
  }
}
