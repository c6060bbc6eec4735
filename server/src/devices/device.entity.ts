import type {DeviceStatus} from '@countermark/contract';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {BranchEntity} from '../branches/branch.entity';
import {BusinessRecord} from '../businesses/BusinessRecord';

@Entity('devices')
@Index('devices_by_business', ['businessId'])
export class DeviceEntity extends BusinessRecord {
  @Column('uuid', {nullable: true})
  @ForeignKey(() => BranchEntity)
  branchId!: string | null;

  @Column('text')
  name!: string;

  @Column('text')
  secretHash!: string;

  @Column('text')
  status!: DeviceStatus;

  @Column('timestamptz')
  lastSeenAt!: Date;
}
