import type {Role} from '@countermark/contract';
import {Column, Entity, Index} from 'typeorm';
import {BusinessRecord} from '../businesses/BusinessRecord';

@Entity('staff_members')
@Index('staff_members_by_business', ['businessId'])
export class StaffMemberEntity extends BusinessRecord {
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
