import { Dependencies, Injectable } from '@nestjs/common';
import { VerificationService } from './verification.service';

/** A guard, so that an upload to a dead link is refused before it is read. */
@Injectable()
@Dependencies(VerificationService)
export class LiveLinkGuard {
  constructor(verification) {
    this.verification = verification;
  }

  async canActivate(context) {
    const [request] = context.getArgs();
    await this.verification.userIdOf(request.params.token);
    return true;
  }
}
