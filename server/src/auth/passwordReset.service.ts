import {
  ApiError,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  type ResetCodeReply,
  type ResetReply,
  type ResetRequest,
} from '@countermark/contract';
import {Inject, Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {EntityManager, MoreThan} from 'typeorm';
import {addMs, CLOCK, MINUTE_MS, type Clock} from '../clock';
import {LOG, type Log} from '../log';
import {MAILER, type Mail, type Mailer} from '../mail/Mailer';
import {randomDigits} from '../secrets';
import {AccountsService} from './accounts.service';
import {AttemptLimiter} from './attemptLimiter';
import {OwnerAccountEntity} from './ownerAccount.entity';
import {hashPassword, verifyPassword} from './passwords';
import {resetMail} from './resetMail';

const TRIES_PER_CODE = 5;

function wrongCode(): ApiError {
  return new ApiError(
    'invalid_credentials',
    'That code is wrong or no longer works. Check it, or ask for a new one.',
  );
}

@Injectable()
export class PasswordResetService implements OnApplicationShutdown {
  private readonly mailUnderWay = new Set<Promise<void>>();

  constructor(
    private readonly db: EntityManager,
    private readonly accounts: AccountsService,
    private readonly limiter: AttemptLimiter,
    @Inject(MAILER) private readonly mailer: Mailer | null,
    @Inject(CLOCK) private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
  ) {}

  async sendCode(email: string, address: string): Promise<ResetCodeReply> {
    if (!this.mailer) {
      throw new ApiError(
        'mail_missing',
        'This server cannot send e-mail. Ask whoever runs it to reset your password.',
      );
    }
    await this.limiter.spend('triesByAddress', address);
    await this.limiter.spend('resetCodesByEmail', email);
    const code = randomDigits(RESET_CODE_LENGTH);
    const {affected} = await this.db.update(
      OwnerAccountEntity,
      {email},
      {
        resetCodeHash: await hashPassword(code),
        resetExpiresAt: addMs(this.clock.now(), RESET_CODE_MINUTES * MINUTE_MS),
        resetTriesLeft: TRIES_PER_CODE,
      },
    );
    if (affected) {
      this.sendInBackground(this.mailer, resetMail(email, code));
    }
    return {expiresInMinutes: RESET_CODE_MINUTES};
  }

  async reset(
    {email, code, password}: ResetRequest,
    address: string,
  ): Promise<ResetReply> {
    await this.limiter.spend('triesByAddress', address);
    const resetCodeHash = await this.spendTry(email);
    if (!(await verifyPassword(code, resetCodeHash))) {
      throw wrongCode();
    }
    await this.db.transaction(async transaction => {
      // Of two requests with the right code, the second finds it gone.
      const account = await transaction.findOne(OwnerAccountEntity, {
        where: {email, resetCodeHash},
        lock: {mode: 'pessimistic_write'},
      });
      if (!account) {
        throw wrongCode();
      }
      await this.accounts.setSignIn(
        account.staffId,
        {email, password},
        transaction,
      );
    });
    return {passwordChanged: true};
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.mailUnderWay);
  }

  /** Returns the code's hash, if it has not expired and had a try left. */
  private async spendTry(email: string): Promise<string | undefined> {
    const {raw} = await this.db
      .createQueryBuilder()
      .update(OwnerAccountEntity)
      .set({resetTriesLeft: () => '"resetTriesLeft" - 1'})
      .where({
        email,
        resetTriesLeft: MoreThan(0),
        resetExpiresAt: MoreThan(this.clock.now()),
      })
      .returning(['resetCodeHash'])
      .execute();
    return raw[0]?.resetCodeHash;
  }

  /** A reply that waited for the mail server, or failed with it, would show that the account exists. */
  private sendInBackground(mailer: Mailer, mail: Mail): void {
    const sending = mailer
      .send(mail)
      .catch(err => this.log.error({err}, 'A reset code could not be mailed'))
      .finally(() => this.mailUnderWay.delete(sending));
    this.mailUnderWay.add(sending);
  }
}
