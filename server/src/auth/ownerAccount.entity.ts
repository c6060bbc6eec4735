import {
  Column,
  Entity,
  Index,
  JoinColumn,
  OneToOne,
  PrimaryColumn,
} from 'typeorm';
import {StaffMemberEntity} from '../staff/staffMember.entity';

/** An owner's e-mail sign-in. It works only while that person is an active owner. */
@Entity('owner_accounts')
@Index('owner_accounts_by_email', ['email'], {unique: true})
export class OwnerAccountEntity {
  @PrimaryColumn('uuid')
  staffId!: string;

  @OneToOne(() => StaffMemberEntity)
  @JoinColumn()
  staff!: StaffMemberEntity;

  @Column('text')
  email!: string;

  @Column('text')
  passwordHash!: string;

  @Column('text', {nullable: true})
  resetCodeHash!: string | null;

  @Column('timestamptz', {nullable: true})
  resetExpiresAt!: Date | null;

  @Column('integer')
  resetTriesLeft!: number;
}
