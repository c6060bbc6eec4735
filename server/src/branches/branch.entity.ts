import {Column, Entity, Index} from 'typeorm';
import {BusinessRecord} from '../businesses/BusinessRecord';

@Entity('branches')
@Index('branches_by_business', ['businessId'])
export class BranchEntity extends BusinessRecord {
  @Column('text')
  name!: string;
}
