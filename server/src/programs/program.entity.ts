import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {BusinessEntity} from '../businesses/business.entity';

@Entity('programs')
@Index('programs_by_business', ['businessId'])
export class ProgramEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity, {name: 'programs_business'})
  businessId!: string;

  @Column('text')
  name!: string;

  @Column('integer')
  stampsRequired!: number;

  @Column('text')
  rewardTitle!: string;

  @Column('timestamptz', {nullable: true})
  deactivatedAt!: Date | null;
}
