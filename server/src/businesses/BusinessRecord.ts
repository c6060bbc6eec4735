import {Column, ForeignKey, PrimaryGeneratedColumn} from 'typeorm';
import {BusinessEntity} from './business.entity';

/** A record that one business owns. Every look-up on a caller's behalf goes by `businessId` too. */
export abstract class BusinessRecord {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => BusinessEntity)
  businessId!: string;
}
