import { Bind, Controller, Dependencies, HttpCode, Ip, Post, Req } from '@nestjs/common';
import { Public } from '../http/access';
import { Sender, ValidBody } from '../http/input';
import { Described, Link, Nothing } from '../http/replies';
import { Session } from '../users/dto/user.reply';
import {
  RefreshTokenDto,
  RegistrationDto,
  SignInDto,
  SocialFinishDto,
  SocialSignInDto,
  SocialStartDto,
} from './dto/auth.dto';
import { EmailService } from './email.service';
import { PasswordService } from './password.service';
import { SessionService } from './session.service';
import { SocialService } from './social.service';

@Public()
@Controller('auth')
@Dependencies(PasswordService, EmailService, SocialService, SessionService)
export class AuthController {
  constructor(passwords, emails, social, sessions) {
    this.passwords = passwords;
    this.emails = emails;
    this.social = social;
    this.sessions = sessions;
  }

  @Post('register')
  @Described('Create an account', Session)
  @Bind(ValidBody(RegistrationDto), Ip())
  async register(credentials, address) {
    const user = await this.passwords.register(credentials, address);
    await this.emails.askToConfirm(user.id);
    return this.sessions.start(user);
  }

  @Post('login')
  @Described('Sign in by email', Session)
  @HttpCode(200)
  @Bind(ValidBody(SignInDto), Ip())
  async signIn(credentials, address) {
    const user = await this.passwords.identify(credentials, address);
    return this.sessions.start(user);
  }

  @Post('social')
  @Described('Sign in with an OpenID Connect token', Session)
  @HttpCode(200)
  @Bind(ValidBody(SocialSignInDto))
  async signInWithProvider(proof) {
    const user = await this.social.identify(proof);
    return this.sessions.start(user);
  }

  @Post('social/start')
  @Described("Get a provider's sign-in page. `challenge` is the SHA-256, in hex, of a secret", Link)
  @HttpCode(200)
  @Bind(ValidBody(SocialStartDto), Req())
  async startWithProvider(flow, request) {
    return { url: await this.social.start(flow, request) };
  }

  @Post('social/finish')
  @Described('Sign in with the code that came to `returnUrl`, and that secret', Session)
  @HttpCode(200)
  @Bind(ValidBody(SocialFinishDto))
  async finishWithProvider(proof) {
    return this.sessions.start(await this.social.finish(proof));
  }

  @Post('refresh')
  @Described('Exchange a refresh token, once, for a new pair', Session)
  @HttpCode(200)
  @Bind(ValidBody(RefreshTokenDto), Sender())
  refresh({ refreshToken }, { commandKey }) {
    return this.sessions.refresh(refreshToken, commandKey);
  }

  @Post('logout')
  @Described('End the session of a refresh token', Nothing)
  @HttpCode(200)
  @Bind(ValidBody(RefreshTokenDto))
  async signOut({ refreshToken }) {
    await this.sessions.end(refreshToken);
    return {};
  }
}
