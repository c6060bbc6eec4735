import {Column, Entity, Index, PrimaryColumn} from 'typeorm';

@Entity('attempt_counters')
@Index('attempt_counters_by_expiry', ['expiresAt'])
export class AttemptCounterEntity {
  /** A hash, so that the table keeps no stranger's e-mail or address. */
  @PrimaryColumn('text')
  key!: string;

  @Column('integer')
  attempts!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
