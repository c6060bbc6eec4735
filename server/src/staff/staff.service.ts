import {randomBytes} from 'node:crypto';
import {
  ApiError,
  hashPin,
  type Role,
  type StaffMember,
} from '@countermark/contract';
import type {
  NewStaff,
  StaffChange,
  StaffRecord,
} from '@countermark/contract/owner';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager, IsNull} from 'typeorm';
import {OwnerAccountEntity} from '../auth/ownerAccount.entity';
import {CLOCK, type Clock} from '../clock';
import {takeLock} from '../database/advisoryLock';
import {deactivationTime} from '../database/deactivation';
import {found} from '../database/found';
import {requireRole} from './requireRole';
import {StaffMemberEntity} from './staffMember.entity';

const BY_NAME = {displayName: 'ASC', id: 'ASC'} as const;

function toRecord(member: StaffMemberEntity): StaffRecord {
  const {id, displayName, role, deactivatedAt} = member;
  return {id, displayName, role, active: !deactivatedAt};
}

function storedPin(pin: string): Pick<StaffMember, 'pinHash' | 'pinLength'> {
  return {pinHash: hashPin(pin, randomBytes(16)), pinLength: pin.length};
}

@Injectable()
export class StaffService {
  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async authorize(businessId: string, id: string, needed: Role): Promise<void> {
    requireRole(
      await this.db.findOneBy(StaffMemberEntity, {businessId, id}),
      needed,
    );
  }

  async list(businessId: string): Promise<StaffRecord[]> {
    const team = await this.db.find(StaffMemberEntity, {
      where: {businessId},
      order: BY_NAME,
    });
    return team.map(toRecord);
  }

  /** The active team, with the hashes that let a phone check PINs offline. */
  listForPhone(businessId: string): Promise<StaffMember[]> {
    return this.db.find(StaffMemberEntity, {
      select: {
        id: true,
        displayName: true,
        role: true,
        pinHash: true,
        pinLength: true,
      },
      where: {businessId, deactivatedAt: IsNull()},
      order: BY_NAME,
    });
  }

  async add(
    businessId: string,
    {displayName, role, pin, active}: NewStaff,
    db: EntityManager = this.db,
  ): Promise<StaffRecord> {
    return toRecord(
      await db.save(StaffMemberEntity, {
        businessId,
        displayName,
        role,
        ...storedPin(pin),
        deactivatedAt: deactivationTime(active, this.clock.now()),
      }),
    );
  }

  change(
    businessId: string,
    id: string,
    {displayName, role, pin, active}: StaffChange,
  ): Promise<StaffRecord> {
    return this.db.transaction(async transaction => {
      // Otherwise two owners could each remove the other at once.
      await takeLock(transaction, `team:${businessId}`);
      const member = found(
        await transaction.findOneBy(StaffMemberEntity, {businessId, id}),
        'staff member',
      );
      transaction.merge(StaffMemberEntity, member, {
        displayName,
        role,
        ...(pin && storedPin(pin)),
        deactivatedAt: deactivationTime(
          active,
          this.clock.now(),
          member.deactivatedAt,
        ),
      });
      await transaction.save(member);
      const ownerRemains = await transaction.existsBy(OwnerAccountEntity, {
        staff: {businessId, role: 'owner', deactivatedAt: IsNull()},
      });
      if (!ownerRemains) {
        throw new ApiError(
          'conflict',
          'This is the last owner who can sign in. Give another owner a sign-in first.',
        );
      }
      return toRecord(member);
    });
  }
}
