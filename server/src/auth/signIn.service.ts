import {
  ApiError,
  type LoginReply,
  type LoginRequest,
} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager, LessThanOrEqual, MoreThan} from 'typeorm';
import type {OwnerCaller} from '../access/access';
import {addMs, CLOCK, HOUR_MS, type Clock} from '../clock';
import {randomToken, sha256} from '../secrets';
import {requireRole} from '../staff/requireRole';
import {AttemptLimiter} from './attemptLimiter';
import {OwnerAccountEntity} from './ownerAccount.entity';
import {OwnerTokenEntity} from './ownerToken.entity';
import {verifyPassword} from './passwords';

const TOKEN_LIFE_MS = 12 * HOUR_MS;

function wrongCredentials(): ApiError {
  return new ApiError('invalid_credentials', 'Wrong e-mail or password.');
}

@Injectable()
export class SignInService {
  constructor(
    private readonly db: EntityManager,
    private readonly limiter: AttemptLimiter,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async login(
    {email, password}: LoginRequest,
    address: string,
  ): Promise<LoginReply> {
    await this.limiter.spend('triesByAddress', address);
    await this.limiter.spend('signInsByEmail', email);
    const [account] = await this.db.find(OwnerAccountEntity, {
      where: {email},
      relations: {staff: true},
    });
    if (!(await verifyPassword(password, account?.passwordHash)) || !account) {
      throw wrongCredentials();
    }
    await this.limiter.refund('triesByAddress', address);
    await this.limiter.refund('signInsByEmail', email);
    requireRole(account.staff, 'owner');
    return {
      token: await this.issueToken(account),
      staffId: account.staffId,
      businessId: account.staff.businessId,
    };
  }

  async authenticate(token: string): Promise<OwnerCaller> {
    const [issued] = await this.db.find(OwnerTokenEntity, {
      where: {tokenHash: sha256(token), expiresAt: MoreThan(this.clock.now())},
      relations: {staff: true},
    });
    if (!issued) {
      throw new ApiError(
        'invalid_credentials',
        'The sign-in is missing or has ended. Sign in again.',
      );
    }
    requireRole(issued.staff, 'owner');
    return {businessId: issued.staff.businessId};
  }

  private issueToken({
    staffId,
    passwordHash,
  }: OwnerAccountEntity): Promise<string> {
    return this.db.transaction(async transaction => {
      // A reset may have landed while the old password was being checked.
      const unchanged = await transaction.findOne(OwnerAccountEntity, {
        where: {staffId, passwordHash},
        lock: {mode: 'pessimistic_write'},
      });
      if (!unchanged) {
        throw wrongCredentials();
      }
      const now = this.clock.now();
      const token = randomToken();
      await transaction.delete(OwnerTokenEntity, {
        staffId,
        expiresAt: LessThanOrEqual(now),
      });
      await transaction.insert(OwnerTokenEntity, {
        tokenHash: sha256(token),
        staffId,
        expiresAt: addMs(now, TOKEN_LIFE_MS),
      });
      return token;
    });
  }
}
