import { timingSafeEqual } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { ACCESS, SUPPORT } from '../http/access';
import { notSignedIn, unauthorized } from '../http/refusals';
import { bearerTokenOf } from './bearer.strategy';
import { hashToken } from './secret-token';

const digest = (token) => Buffer.from(hashToken(token));

/** Guards every route. */
@Injectable()
@Dependencies(Reflector, ConfigService)
export class AccessGuard extends AuthGuard('jwt') {
  constructor(reflector, config) {
    super();
    this.reflector = reflector;
    this.supportDigest = digest(config.get('SUPPORT_TOKEN'));
  }

  canActivate(context) {
    const targets = [context.getHandler(), context.getClass()];
    switch (this.reflector.getAllAndOverride(ACCESS, targets)) {
      case 'public':
        return true;
      case 'optional':
        return this.admitAnyone(context);
      case 'support':
        return this.admitSupport(context.switchToHttp().getRequest());
      default:
        return super.canActivate(context);
    }
  }

  hasSupportToken(request) {
    return timingSafeEqual(digest(bearerTokenOf(request) ?? ''), this.supportDigest);
  }

  async admitAnyone(context) {
    const request = context.switchToHttp().getRequest();
    if (!bearerTokenOf(request)) return true;
    if (this.hasSupportToken(request)) return this.admitSupport(request);
    await super.canActivate(context).catch((error) => {
      if (error.status !== 401) throw error;
    });
    return true;
  }

  admitSupport(request) {
    if (!this.hasSupportToken(request)) {
      throw unauthorized('support_only', 'This route needs the support token');
    }
    request.user = SUPPORT;
    return true;
  }

  handleRequest(error, user) {
    if (error) throw error;
    if (!user) throw notSignedIn();
    return user;
  }
}
