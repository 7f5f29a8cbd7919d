import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeEmail } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { supportAction } from '../support/support-log';
import { lockUser, lockUserForSupport } from '../users/lock-user';
import { MailedLinks } from './mailed-links';
import { hashNewPassword } from './password-hash';
import { PasswordTries } from './password-tries';
import { assertHasPassword, PasswordService } from './password.service';

@Injectable()
@Dependencies(DatabaseService, ClockService, MailedLinks, PasswordService, PasswordTries)
export class PasswordResetService {
  constructor(database, clock, links, passwords, tries) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.links = links;
    this.passwords = passwords;
    this.tries = tries;
  }

  /** The address needn't be confirmed: whoever forgot that too must still get back in. */
  async mailLink(typedEmail) {
    const email = normalizeEmail(typedEmail);
    const found = await this.prisma.user.findUnique({ where: { email } });
    if (!found?.passwordHash) return;
    await this.prisma.$transaction(async (tx) => {
      const user = await lockUser(tx, found.id);
      if (user.email === email) await this.links.mail(tx, user, 'reset');
    });
  }

  issueForSupport(userId, agent) {
    return this.prisma.$transaction(async (tx) => {
      assertHasPassword(await lockUserForSupport(tx, userId));
      const action = { agent, action: 'password_reset_issued', subjectId: userId };
      await tx.supportAction.create({ data: supportAction({ ...action, at: this.clock.now() }) });
      return this.links.issue(tx, userId, 'reset');
    });
  }

  assertLinkWorks(token) {
    return this.links.findUserId(this.prisma, token, 'reset');
  }

  /** A refused password leaves the link good. */
  async confirm({ token, password }, address) {
    await this.assertLinkWorks(token);
    const passwordHash = await hashNewPassword(password);
    const { email } = await this.prisma.$transaction(async (tx) => {
      const user = await this.links.lockUserOf(tx, token, 'reset');
      await this.passwords.replace(tx, user.id, passwordHash);
      return user;
    });
    await this.tries.trust(email, address);
  }
}
