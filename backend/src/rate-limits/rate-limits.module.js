import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { RateLimitGuard } from './rate-limit.guard';
import { isRead, rateLimitOf, WINDOW_MS } from './rate-limits';

const requestOf = (context) => context.switchToHttp().getRequest();

function throttlerOptions(config) {
  const isOn = config.get('RATE_LIMITS');
  return {
    skipIf: (context) => !isOn || isRead(requestOf(context)),
    throttlers: [{ ttl: WINDOW_MS, limit: (context) => rateLimitOf(requestOf(context)).limit }],
  };
}

@Module({
  imports: [
    ThrottlerModule.forRootAsync({ inject: [ConfigService], useFactory: throttlerOptions }),
  ],
  providers: [{ provide: APP_GUARD, useClass: RateLimitGuard }],
})
export class RateLimitsModule {}
