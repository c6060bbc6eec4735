import {ApiError, type LoginRequest} from '@countermark/contract';
import {Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {isUniqueViolation} from '../database/databaseErrors';
import {AttemptLimiter} from './attemptLimiter';
import {OwnerAccountEntity} from './ownerAccount.entity';
import {OwnerTokenEntity} from './ownerToken.entity';
import {hashPassword} from './passwords';

@Injectable()
export class AccountsService {
  constructor(
    private readonly db: EntityManager,
    private readonly limiter: AttemptLimiter,
  ) {}

  /** The sign-in e-mail of each person who has one, by staff id. */
  async emails(businessId: string): Promise<Map<string, string>> {
    const accounts = await this.db.findBy(OwnerAccountEntity, {
      staff: {businessId},
    });
    return new Map(accounts.map(({staffId, email}) => [staffId, email]));
  }

  /** Makes or replaces a sign-in. It ends the person's tokens, reset code and lock-out; paired phones carry on. */
  async setSignIn(
    staffId: string,
    {email, password}: LoginRequest,
    db: EntityManager = this.db,
  ): Promise<void> {
    const account = {
      staffId,
      email,
      passwordHash: await hashPassword(password),
      resetCodeHash: null,
      resetExpiresAt: null,
      resetTriesLeft: 0,
    };
    try {
      await db.transaction(async transaction => {
        await transaction.upsert(OwnerAccountEntity, account, ['staffId']);
        await transaction.delete(OwnerTokenEntity, {staffId});
        await this.limiter.clear(transaction, 'signInsByEmail', email);
      });
    } catch (error) {
      throw isUniqueViolation(error)
        ? new ApiError(
            'conflict',
            `Another owner already signs in as ${email}.`,
          )
        : error;
    }
  }
}
