import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { Public } from '../http/access';
import { Sender, ValidBody } from '../http/input';
import { Described, Nothing } from '../http/replies';
import { Session } from '../users/dto/user.reply';
import { RefreshTokenDto, RegistrationDto, SignInDto, SocialSignInDto } from './dto/auth.dto';
import { PasswordService } from './password.service';
import { SessionService } from './session.service';
import { SocialService } from './social.service';

@Public()
@Controller('auth')
@Dependencies(PasswordService, SocialService, SessionService)
export class AuthController {
  constructor(passwords, social, sessions) {
    this.passwords = passwords;
    this.social = social;
    this.sessions = sessions;
  }

  @Post('register')
  @Described('Create an account', Session)
  @Bind(ValidBody(RegistrationDto))
  async register(credentials) {
    const user = await this.passwords.register(credentials);
    return this.sessions.start(user.id);
  }

  @Post('login')
  @Described('Sign in by email', Session)
  @HttpCode(200)
  @Bind(ValidBody(SignInDto))
  async signIn(credentials) {
    const user = await this.passwords.identify(credentials);
    return this.sessions.start(user.id);
  }

  @Post('social')
  @Described('Sign in with an OpenID Connect token', Session)
  @HttpCode(200)
  @Bind(ValidBody(SocialSignInDto))
  async signInWithProvider(proof) {
    const user = await this.social.identify(proof);
    return this.sessions.start(user.id);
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
