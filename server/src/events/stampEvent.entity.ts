import type {Card, EventType, RejectCode} from '@countermark/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  PrimaryColumn,
} from 'typeorm';
import {CardEntity} from '../cards/card.entity';

/**
 * Written once and kept for ever. Never `save()` one: that turns a resent id into an update.
 * Staff and branch have no foreign key, because a rejection is stored whatever it claims.
 */
@Entity('stamp_events')
@Index('stamp_events_by_card', ['cardId', 'seq'])
@Index('stamp_events_by_time', ['businessId', 'countedAt', 'seq'])
@Index(
  'stamp_events_by_rare_type',
  ['businessId', 'type', 'countedAt', 'seq'],
  {
    where: "type <> 'stamp'",
  },
)
export class StampEventEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @PrimaryColumn('uuid')
  businessId!: string;

  /** The order in which events were judged. */
  @Column('bigint')
  @Generated('increment')
  seq!: string;

  @Column('uuid', {nullable: true})
  @ForeignKey(() => CardEntity)
  cardId!: string | null;

  @Column('text')
  cardSerial!: string;

  @Column('text')
  type!: EventType;

  @Column('integer')
  delta!: number;

  @Column('text', {nullable: true})
  reason!: string | null;

  @Column('uuid')
  staffId!: string;

  @Column('uuid')
  deviceId!: string;

  @Column('uuid', {nullable: true})
  branchId!: string | null;

  @Column('timestamptz')
  occurredAt!: Date;

  @Column('timestamptz')
  receivedAt!: Date;

  /** The earlier of the two, so that a phone whose clock runs ahead cannot stamp into tomorrow. */
  @Column('timestamptz')
  countedAt!: Date;

  /** Null when the event was applied. */
  @Column('text', {nullable: true})
  rejectCode!: RejectCode | null;

  /** The card just after the event, which a resend is answered with. */
  @Column('json', {nullable: true})
  cardAfter!: Card | null;
}
