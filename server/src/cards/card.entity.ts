import {Check, Column, Entity, Index, ManyToOne} from 'typeorm';
import {BusinessRecord} from '../businesses/BusinessRecord';
import {ProgramEntity} from '../programs/program.entity';

export const PASS_IS_DUE =
  '"version" > "passVersion" AND "passPushToken" IS NOT NULL';

/** Whatever writes to several cards locks them in id order first, so that no two writers deadlock. */
@Entity('cards')
@Index('cards_by_serial', ['businessId', 'serialKey'], {unique: true})
@Index('cards_by_name', ['businessId', 'customerFirstName', 'id'])
@Index('cards_by_age', ['businessId', 'createdAt'])
@Index('cards_with_pass_due', ['passNotBefore'], {where: PASS_IS_DUE})
@Check(
  'cards_counts_not_negative',
  '"stampCount" >= 0 AND "pendingRewards" >= 0 AND "rewardsRedeemed" >= 0',
)
export class CardEntity extends BusinessRecord {
  @Column('uuid')
  programId!: string;

  @ManyToOne(() => ProgramEntity)
  program!: ProgramEntity;

  @Column('text')
  serial!: string;

  /** `serialKey(serial)`, which look-ups go by. */
  @Column('text')
  serialKey!: string;

  @Column('text')
  customerFirstName!: string;

  @Column('integer', {default: 0})
  stampCount!: number;

  @Column('integer', {default: 0})
  pendingRewards!: number;

  @Column('integer', {default: 0})
  rewardsRedeemed!: number;

  /** Goes up by one with every change. */
  @Column('integer', {default: 0})
  version!: number;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('text', {nullable: true})
  passPushToken!: string | null;

  /** The version that the customer's pass shows. */
  @Column('integer', {default: 0})
  passVersion!: number;

  @Column('integer', {default: 0})
  passFailures!: number;

  /** The end of a worker's lease or of a backoff. `NO_WAIT` when there is neither. */
  @Column('timestamptz')
  passNotBefore!: Date;
}

export const NO_WAIT = new Date(0);
