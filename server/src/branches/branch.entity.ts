import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import {BusinessEntity} from '../businesses/business.entity';

@Entity('branches')
@Index('branches_by_business', ['businessId'])
export class BranchEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity, {name: 'branches_business'})
  businessId!: string;

  @Column('text')
  name!: string;
}
