import {Module} from '@nestjs/common';
import {AccountsService} from './accounts.service';
import {AttemptLimiter} from './attemptLimiter';
import {AuthController} from './auth.controller';
import {PasswordResetService} from './passwordReset.service';
import {SignInService} from './signIn.service';

@Module({
  controllers: [AuthController],
  providers: [
    AccountsService,
    AttemptLimiter,
    PasswordResetService,
    SignInService,
  ],
  exports: [AccountsService, SignInService],
})
export class AuthModule {}
