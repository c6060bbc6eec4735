import {ApiError} from '@countermark/contract';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager, MoreThan} from 'typeorm';
import {addMs, CLOCK, MINUTE_MS, type Clock} from '../clock';
import {sha256} from '../secrets';
import {AttemptCounterEntity} from './attemptCounter.entity';

const LIMITS = {
  signInsByEmail: {attempts: 10, minutes: 15},
  resetCodesByEmail: {attempts: 5, minutes: 60},
  triesByAddress: {attempts: 100, minutes: 15},
};
type Limit = keyof typeof LIMITS;

function keyOf(limit: Limit, subject: string): string {
  return sha256(`${limit}:${subject}`);
}

/** Counts in PostgreSQL, so every process shares the limits, and counts an e-mail whether or not it has an account. */
@Injectable()
export class AttemptLimiter {
  constructor(
    private readonly db: EntityManager,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  /** Call it before the attempt, so that parallel guesses cannot slip past the limit. */
  async spend(limit: Limit, subject: string): Promise<void> {
    const {attempts, minutes} = LIMITS[limit];
    const now = this.clock.now();
    await this.db.query(
      `DELETE FROM attempt_counters WHERE key IN (
         SELECT key FROM attempt_counters WHERE "expiresAt" <= $1 ORDER BY key FOR UPDATE)`,
      [now],
    );
    const counted = await this.db.query<unknown[]>(
      `INSERT INTO attempt_counters AS counter (key, attempts, "expiresAt") VALUES ($1, 1, $2)
       ON CONFLICT (key) DO UPDATE SET attempts = counter.attempts + 1 WHERE counter.attempts < $3
       RETURNING key`,
      [keyOf(limit, subject), addMs(now, minutes * MINUTE_MS), attempts],
    );
    if (counted.length === 0) {
      throw new ApiError(
        'too_many_requests',
        `Too many tries. Wait ${minutes} minutes, then try again.`,
      );
    }
  }

  /** Gives back an attempt that succeeded, so that only failures add up. */
  async refund(limit: Limit, subject: string): Promise<void> {
    await this.db.decrement(
      AttemptCounterEntity,
      {key: keyOf(limit, subject), attempts: MoreThan(0)},
      'attempts',
      1,
    );
  }

  async clear(
    transaction: EntityManager,
    limit: Limit,
    subject: string,
  ): Promise<void> {
    await transaction.delete(AttemptCounterEntity, {
      key: keyOf(limit, subject),
    });
  }
}
