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
      case 'support':
        return this.admitSupport(context.switchToHttp().getRequest());
      default:
        return super.canActivate(context);
    }
  }

  admitSupport(request) {
    if (!timingSafeEqual(digest(bearerTokenOf(request) ?? ''), this.supportDigest)) {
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
