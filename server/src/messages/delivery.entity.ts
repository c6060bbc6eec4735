import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {CardEntity} from '../cards/card.entity';
import type {CallOutcome} from '../passes/NotifierWorker';
import {MessageEntity} from './message.entity';

/** `unknown` is reported as failed, but counts toward the limit because it may have gone out. */
export type DeliveryStatus = 'reserved' | 'sending' | CallOutcome;

export const COUNTS_TOWARD_LIMIT = "status NOT IN ('skipped_rate', 'failed')";

@Entity('deliveries')
@Index('deliveries_reserved', ['messageSeq'], {where: "status = 'reserved'"})
@Index('deliveries_sending', ['sentAt'], {where: "status = 'sending'"})
@Index('deliveries_toward_limit', ['cardId', 'sentAt'], {
  where: COUNTS_TOWARD_LIMIT,
})
export class DeliveryEntity {
  @PrimaryColumn('integer')
  @ForeignKey(() => MessageEntity)
  messageSeq!: number;

  @PrimaryColumn('uuid')
  @ForeignKey(() => CardEntity)
  cardId!: string;

  @Column('text')
  status!: DeliveryStatus;

  /** When the notifier was tried. */
  @Column('timestamptz', {nullable: true})
  sentAt!: Date | null;
}
