import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity('businesses')
export class BusinessEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  timezone!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
