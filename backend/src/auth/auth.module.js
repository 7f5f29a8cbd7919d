import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { urlencoded } from 'express';
import { NotificationsModule } from '../notifications/notifications.module';
import { AccessTokenService } from './access-token.service';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { BearerStrategy } from './bearer.strategy';
import { CredentialsController } from './credentials.controller';
import { EmailService } from './email.service';
import { LinkPagesController } from './link-pages.controller';
import { MailedLinks } from './mailed-links';
import { PasswordResetService } from './password-reset.service';
import { PasswordTries } from './password-tries';
import { PasswordService } from './password.service';
import { SessionService } from './session.service';
import { SocialReturnController } from './social-return.controller';
import { SocialService } from './social.service';
import { SocketSessions } from './socket-sessions';

@Global()
@Module({
  imports: [NotificationsModule],
  controllers: [AuthController, CredentialsController, LinkPagesController, SocialReturnController],
  providers: [
    AccessTokenService,
    BearerStrategy,
    EmailService,
    MailedLinks,
    PasswordResetService,
    PasswordService,
    PasswordTries,
    SessionService,
    SocialService,
    SocketSessions,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessTokenService, SocketSessions],
})
export class AuthModule {
  configure(consumer) {
    consumer.apply(urlencoded()).forRoutes(LinkPagesController, SocialReturnController);
  }
}
