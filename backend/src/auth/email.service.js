import { Dependencies, Injectable } from '@nestjs/common';
import { normalizeEmail } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { conflict, Refusal } from '../http/refusals';
import { Outbox } from '../mail/outbox';
import { NotificationMailer } from '../notifications/notification-mailer';
import { notify } from '../notifications/notify';
import { lockUser } from '../users/lock-user';
import { presentOwnUser, WITH_CARD } from '../users/user.presenter';
import { MailedLinks } from './mailed-links';
import { PasswordService } from './password.service';
import { lockUnchanged } from './session.service';

const UNIQUE_VIOLATION = 'P2002';

function refuseIfTaken(error) {
  if (error.code !== UNIQUE_VIOLATION) throw error;
  throw conflict('email_taken', 'Another account has this email already');
}

/** A user's address: what they sign in with, and once it is confirmed, where their news goes. */
@Injectable()
@Dependencies(
  DatabaseService,
  ClockService,
  MailedLinks,
  PasswordService,
  NotificationMailer,
  Outbox,
)
export class EmailService {
  constructor(database, clock, links, passwords, mailer, outbox) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.links = links;
    this.passwords = passwords;
    this.mailer = mailer;
    this.outbox = outbox;
  }

  askToConfirm(userId) {
    return this.prisma.$transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (!user.email) throw conflict('no_email', 'Add an email address first');
      if (!user.emailConfirmed) await this.mailLink(tx, user);
    });
  }

  /** The link can be opened again, since a mail scanner may have been there first. */
  confirm(token) {
    return this.prisma.$transaction(async (tx) => {
      const { id } = await this.links.lockUserOf(tx, token, 'confirm');
      await tx.user.update({ where: { id }, data: { emailConfirmed: true } });
    });
  }

  async change(id, { email: typedEmail, currentPassword }) {
    const email = normalizeEmail(typedEmail);
    const user = await this.prisma.user.findUnique({ where: { id }, ...WITH_CARD });
    if (user.passwordHash) await this.passwords.assertCurrent(user, currentPassword);
    if (user.email === email) return presentOwnUser(user);

    return this.prisma.$transaction(async (tx) => {
      await this.tellOfChange(tx, await lockUnchanged(tx, user));
      const changed = await tx.user
        .update({ where: { id }, data: { email, emailConfirmed: false }, ...WITH_CARD })
        .catch(refuseIfTaken);
      // They went to the old address, which may be a stranger's.
      await this.links.end(tx, id);
      await this.mailLink(tx, changed);
      return presentOwnUser(changed);
    });
  }

  async tellOfChange(tx, { id, email, emailConfirmed }) {
    const type = 'email_changed';
    await notify(tx, { userId: id, type, createdAt: this.clock.now() });
    if (emailConfirmed)
      await this.outbox.add(tx, this.mailer.mailOf({ type, readerId: id, email }));
  }

  async mailLink(tx, user) {
    if (await this.links.mail(tx, user, 'confirm')) return;
    throw new Refusal(429, 'too_many_links', 'We have sent several links. Try again in an hour');
  }
}
