import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessTokenService } from './access-token.service';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { BearerStrategy } from './bearer.strategy';
import { PasswordService } from './password.service';
import { SessionService } from './session.service';
import { SocialService } from './social.service';

@Global()
@Module({
  controllers: [AuthController],
  providers: [
    AccessTokenService,
    BearerStrategy,
    PasswordService,
    SessionService,
    SocialService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccessTokenService],
})
export class AuthModule {}
