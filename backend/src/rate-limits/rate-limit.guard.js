import { ThrottlerGuard } from '@nestjs/throttler';
import { Refusal } from '../http/refusals';
import { rateLimitOf } from './rate-limits';

/** Runs after the access guard, which is how it knows the user. */
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return request.user?.id ?? super.getTracker(request);
  }

  generateKey(context, tracker) {
    return `${rateLimitOf(context.switchToHttp().getRequest()).name} ${tracker}`;
  }

  throwThrottlingException(_context, { timeToBlockExpire: seconds }) {
    throw new Refusal(429, 'too_many_requests', `Too many tries. Wait ${seconds} s and try again`);
  }
}
