import {
  ApiError,
  DEVICE_ID_HEADER,
  idSchema,
  STAFF_ID_HEADER,
} from '@countermark/contract';
import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {SignInService} from '../auth/signIn.service';
import {DevicesService} from '../devices/devices.service';
import {StaffService} from '../staff/staff.service';
import {ACCESS_RULE, type AccessRule, type GuardedRequest} from './access';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly signIn: SignInService,
    private readonly devices: DevicesService,
    private readonly staff: StaffService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.getAllAndOverride<AccessRule | undefined>(
      ACCESS_RULE,
      [context.getHandler(), context.getClass()],
    );
    if (!rule) {
      throw new Error('This route declares no @Access rule.');
    }
    if (rule !== 'open') {
      const request = context.switchToHttp().getRequest<GuardedRequest>();
      request.caller = await this.identify(request, rule);
    }
    return true;
  }

  private async identify(
    {headers}: GuardedRequest,
    rule: Exclude<AccessRule, 'open'>,
  ): Promise<GuardedRequest['caller']> {
    const secret = headers.authorization?.match(/^Bearer +(.+)$/i)?.[1] ?? '';
    if (rule === 'ownerToken') {
      return this.signIn.authenticate(secret);
    }
    const deviceId = idSchema.safeParse(headers[DEVICE_ID_HEADER]).data;
    const device = await this.devices.authenticate(deviceId, secret);
    if (rule === 'device') {
      return device;
    }
    const staffId = idSchema.safeParse(headers[STAFF_ID_HEADER]).data;
    if (!staffId) {
      throw new ApiError(
        'forbidden',
        'Pick your name and enter your PIN first.',
      );
    }
    await this.staff.authorize(device.businessId, staffId, rule);
    return {...device, staffId};
  }
}
