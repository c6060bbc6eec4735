import {Column, Entity, Index, ManyToOne, PrimaryColumn} from 'typeorm';
import {StaffMemberEntity} from '../staff/staffMember.entity';

@Entity('owner_tokens')
@Index('owner_tokens_by_staff', ['staffId'])
export class OwnerTokenEntity {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('uuid')
  staffId!: string;

  @ManyToOne(() => StaffMemberEntity)
  staff!: StaffMemberEntity;

  @Column('timestamptz')
  expiresAt!: Date;
}
