import {Module} from '@nestjs/common';
import {DevicesController} from './devices.controller';
import {DevicesService} from './devices.service';
import {ThisDeviceController} from './thisDevice.controller';

@Module({
  controllers: [DevicesController, ThisDeviceController],
  providers: [DevicesService],
  exports: [DevicesService],
})
export class DevicesModule {}
