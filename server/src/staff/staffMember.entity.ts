import type {Role} from '@countermark/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {BusinessEntity} from '../businesses/business.entity';

@Entity('staff_members')
@Index('staff_members_by_business', ['businessId'])
export class StaffMemberEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity, {name: 'staff_members_business'})
  businessId!: string;

  @Column('text')
  displayName!: string;

  @Column('text')
  role!: Role;

  @Column('text')
  pinHash!: string;

  @Column('integer')
  pinLength!: number;

  @Column('timestamptz', {nullable: true})
  deactivatedAt!: Date | null;
}
