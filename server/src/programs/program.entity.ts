import {Column, Entity, Index} from 'typeorm';
import {BusinessRecord} from '../businesses/BusinessRecord';

@Entity('programs')
@Index('programs_by_business', ['businessId'])
export class ProgramEntity extends BusinessRecord {
  @Column('text')
  name!: string;

  @Column('integer')
  stampsRequired!: number;

  @Column('text')
  rewardTitle!: string;

  @Column('timestamptz', {nullable: true})
  deactivatedAt!: Date | null;
}
