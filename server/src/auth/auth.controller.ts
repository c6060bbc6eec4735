import {
  loginReplySchema,
  loginRequestSchema,
  resetCodeReplySchema,
  resetCodeRequestSchema,
  resetReplySchema,
  resetRequestSchema,
  type LoginReply,
  type LoginRequest,
  type ResetCodeReply,
  type ResetCodeRequest,
  type ResetReply,
  type ResetRequest,
} from '@countermark/contract';
import {Body, Controller, HttpStatus, Ip, Post} from '@nestjs/common';
import {Access} from '../access/access';
import {Replies} from '../http/openApi';
import {PasswordResetService} from './passwordReset.service';
import {SignInService} from './signIn.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly passwordReset: PasswordResetService,
  ) {}

  @Post('login')
  @Access('open')
  @Replies(loginReplySchema, 'An owner token')
  login(
    @Body({schema: loginRequestSchema}) request: LoginRequest,
    @Ip() address: string,
  ): Promise<LoginReply> {
    return this.signIn.login(request, address);
  }

  @Post('reset-code')
  @Access('open')
  @Replies(
    resetCodeReplySchema,
    'A code is on its way, if the e-mail is known',
    HttpStatus.ACCEPTED,
  )
  sendResetCode(
    @Body({schema: resetCodeRequestSchema}) {email}: ResetCodeRequest,
    @Ip() address: string,
  ): Promise<ResetCodeReply> {
    return this.passwordReset.sendCode(email, address);
  }

  @Post('reset')
  @Access('open')
  @Replies(resetReplySchema, 'The password has changed')
  reset(
    @Body({schema: resetRequestSchema}) request: ResetRequest,
    @Ip() address: string,
  ): Promise<ResetReply> {
    return this.passwordReset.reset(request, address);
  }
}
