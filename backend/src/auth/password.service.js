import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeEmail, problem } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { badFields, conflict, unauthorized } from '../http/refusals';
import { notify } from '../notifications/notify';
import { MailedLinks } from './mailed-links';
import { hashNewPassword, isPasswordOf } from './password-hash';
import { PasswordTries } from './password-tries';
import { endSessions, lockUnchanged } from './session.service';

export function assertHasPassword(user) {
  if (user.passwordHash) return;
  throw conflict('no_password', 'This account signs in through a provider, and has no password');
}

@Injectable()
@Dependencies(DatabaseService, ClockService, PasswordTries, MailedLinks)
export class PasswordService {
  constructor(database, clock, tries, links) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.tries = tries;
    this.links = links;
  }

  /** Returns the new user. `address` is the caller's on the network. */
  async register({ email, password }, address) {
    const [user] = await this.prisma.user.createManyAndReturn({
      data: {
        authId: `password|${randomUUID()}`,
        email: normalizeEmail(email),
        passwordHash: await hashNewPassword(password),
        createdAt: this.clock.now(),
      },
      skipDuplicates: true,
    });
    if (!user) throw conflict('email_taken', 'This email has an account already. Sign in instead');
    await this.tries.trust(email, address);
    return user;
  }

  /** Returns the user whose email and password these are. */
  async identify({ email, password }, address) {
    const user = await this.prisma.user.findUnique({ where: { email: normalizeEmail(email) } });
    if (await this.tries.limit(email, address, () => isPasswordOf(user, password))) return user;
    throw unauthorized('wrong_credentials', 'The email or the password is wrong');
  }

  /** These tries are counted apart from sign-ins, so that a stranger's can't use them up. */
  async assertCurrent(user, currentPassword) {
    const check = () => isPasswordOf(user, currentPassword ?? '');
    if (await this.tries.limit(user.id, 'signed in', check)) return;
    throw badFields({ currentPassword: problem('wrong', "This isn't your current password") });
  }

  async change({ id, sessionId }, { currentPassword, password }) {
    const user = await this.prisma.user.findUnique({ where: { id } });
    assertHasPassword(user);
    await this.assertCurrent(user, currentPassword);
    const passwordHash = await hashNewPassword(password);
    await this.prisma.$transaction(async (tx) => {
      await lockUnchanged(tx, user);
      await this.replace(tx, id, passwordHash, sessionId);
    });
  }

  /** Takes a locked user, and ends every way in that the old password may have opened. */
  async replace(tx, userId, passwordHash, keptSessionId) {
    await tx.user.update({ where: { id: userId }, data: { passwordHash } });
    await endSessions(tx, userId, { not: keptSessionId });
    await this.links.end(tx, userId, 'reset');
    await notify(tx, { userId, type: 'password_changed', createdAt: this.clock.now() });
  }
}
