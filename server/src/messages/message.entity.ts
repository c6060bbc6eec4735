import type {AudienceFilter} from '@countermark/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {BusinessEntity} from '../businesses/business.entity';
import {StaffMemberEntity} from '../staff/staffMember.entity';

@Entity('messages')
@Index('messages_by_id', ['businessId', 'id'], {unique: true})
@Index('messages_by_age', ['businessId', 'seq'])
export class MessageEntity {
  @PrimaryGeneratedColumn()
  seq!: number;

  /** Made by the phone, so unique only within the business. */
  @Column('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity)
  businessId!: string;

  @Column('text')
  text!: string;

  @Column('jsonb')
  filter!: AudienceFilter;

  @Column('uuid')
  authorId!: string;

  @ManyToOne(() => StaffMemberEntity)
  author!: StaffMemberEntity;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('integer')
  recipientCount!: number;

  // Kept in step with the deliveries, so that the history need not count 50,000 rows a message.
  @Column('integer')
  sentCount!: number;

  @Column('integer')
  skippedCount!: number;

  @Column('integer')
  failedCount!: number;
}
