import type {DeviceStatus} from '@countermark/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {BranchEntity} from '../branches/branch.entity';
import {BusinessEntity} from '../businesses/business.entity';

@Entity('devices')
@Index('devices_by_business', ['businessId'])
export class DeviceEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity, {name: 'devices_business'})
  businessId!: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => BranchEntity, {name: 'devices_branch'})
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
