import {
  ApiError,
  type Device,
  type DeviceChange,
  type DeviceCredentials,
  type DeviceStatusReply,
  type NewDevice,
} from '@countermark/contract';
import type {DeviceRecord} from '@countermark/contract/owner';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import type {DeviceCaller} from '../access/access';
import {batchByTurn} from '../batchByTurn';
import {BranchEntity} from '../branches/branch.entity';
import {CLOCK, type Clock} from '../clock';
import {found} from '../database/found';
import {prepared} from '../database/prepared';
import {randomToken, sha256} from '../secrets';
import {DeviceEntity} from './device.entity';

const findDevices = prepared<
  [ids: string[]],
  Pick<DeviceEntity, 'id' | 'businessId' | 'secretHash' | 'status'>
>(
  'find_devices',
  'SELECT id, "businessId", "secretHash", status FROM devices WHERE id = ANY($1)',
);

function toRecord(device: DeviceEntity): DeviceRecord {
  const {id, name, branchId, status, lastSeenAt} = device;
  return {id, name, branchId, status, lastSeenAt: lastSeenAt.toISOString()};
}

@Injectable()
export class DevicesService {
  private readonly findById = batchByTurn(async (ids: string[]) => {
    const devices = await findDevices(this.db, [ids]);
    return ids.map(id => devices.find(device => device.id === id));
  });

  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** `device_revoked` makes a phone wipe itself, so only a revoked phone's own credentials get it. */
  async authenticate(
    id: string | undefined,
    secret: string,
  ): Promise<DeviceCaller> {
    const named = id ? await this.findById(id) : undefined;
    const device = named?.secretHash === sha256(secret) ? named : undefined;
    if (device?.status === 'revoked') {
      throw new ApiError(
        'device_revoked',
        'The owner has signed this phone out.',
      );
    }
    if (device?.status !== 'active') {
      throw new ApiError(
        'device_unknown',
        'This phone is not paired. Ask the owner to pair it.',
      );
    }
    return {businessId: device.businessId, deviceId: device.id};
  }

  async pair(
    businessId: string,
    {name}: NewDevice,
  ): Promise<DeviceCredentials> {
    const deviceSecret = randomToken();
    const {id} = await this.db.save(DeviceEntity, {
      businessId,
      name,
      secretHash: sha256(deviceSecret),
      status: 'active',
      lastSeenAt: this.clock.now(),
    });
    return {deviceId: id, deviceSecret};
  }

  get({businessId, deviceId}: DeviceCaller): Promise<Device> {
    return this.db.findOneOrFail(DeviceEntity, {
      select: {id: true, name: true, branchId: true},
      where: {businessId, id: deviceId},
    });
  }

  async checkIn({deviceId}: DeviceCaller): Promise<DeviceStatusReply> {
    await this.db.update(
      DeviceEntity,
      {id: deviceId},
      {lastSeenAt: this.clock.now()},
    );
    return {status: 'active'};
  }

  async change(caller: DeviceCaller, change: DeviceChange): Promise<Device> {
    const {businessId, deviceId} = caller;
    if (change.branchId) {
      found(
        await this.db.existsBy(BranchEntity, {businessId, id: change.branchId}),
        'branch',
      );
    }
    await this.db.update(
      DeviceEntity,
      {id: deviceId},
      {...change, lastSeenAt: this.clock.now()},
    );
    return this.get(caller);
  }

  async unpair({deviceId}: DeviceCaller): Promise<DeviceStatusReply> {
    await this.db.update(
      DeviceEntity,
      {id: deviceId, status: 'active'},
      {status: 'unpaired'},
    );
    return {status: 'unpaired'};
  }

  async list(businessId: string): Promise<DeviceRecord[]> {
    const devices = await this.db.find(DeviceEntity, {
      where: {businessId},
      order: {lastSeenAt: 'DESC', id: 'ASC'},
    });
    return devices.map(toRecord);
  }

  async revoke(businessId: string, id: string): Promise<DeviceRecord> {
    await this.db.update(DeviceEntity, {businessId, id}, {status: 'revoked'});
    return toRecord(
      found(await this.db.findOneBy(DeviceEntity, {businessId, id}), 'phone'),
    );
  }
}
