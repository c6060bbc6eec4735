import {businessDay, type BusinessDay} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {AccountsService} from '../auth/accounts.service';
import {CLOCK, type Clock} from '../clock';
import {StaffService} from '../staff/staff.service';
import {BusinessEntity} from './business.entity';
import {newBusinessSchema, type NewBusiness} from './newBusiness';

interface CreatedBusiness {
  businessId: string;
  /** The first owner. */
  staffId: string;
  email: string;
}

export interface BusinessTime {
  now: Date;
  today: BusinessDay;
}

@Injectable()
export class BusinessesService {
  constructor(
    private readonly db: EntityManager,
    private readonly staff: StaffService,
    private readonly accounts: AccountsService,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Makes a business with its first owner, or nothing. */
  async create(input: NewBusiness): Promise<CreatedBusiness> {
    const {
      name,
      timezone,
      ownerName,
      ownerEmail: email,
      password,
      pin,
    } = newBusinessSchema.parse(input);
    return this.db.transaction(async transaction => {
      const {id: businessId} = await transaction.save(BusinessEntity, {
        name,
        timezone,
        createdAt: this.clock.now(),
      });
      const {id: staffId} = await this.staff.add(
        businessId,
        {displayName: ownerName, role: 'owner', pin},
        transaction,
      );
      await this.accounts.setSignIn(staffId, {email, password}, transaction);
      return {businessId, staffId, email};
    });
  }

  list(): Promise<BusinessEntity[]> {
    return this.db.find(BusinessEntity, {order: {name: 'ASC', id: 'ASC'}});
  }

  get(id: string, db: EntityManager = this.db): Promise<BusinessEntity> {
    return db.findOneByOrFail(BusinessEntity, {id});
  }

  async time(id: string, db?: EntityManager): Promise<BusinessTime> {
    const {timezone} = await this.get(id, db);
    const now = this.clock.now();
    return {now, today: businessDay(now, timezone)};
  }
}
