import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DAY_MS, HOUR_MS } from '@storage/rules';
import { Refusal } from '../http/refusals';
import { Outbox } from '../mail/outbox';
import { lockUser } from '../users/lock-user';
import { hashToken, newSecretToken } from './secret-token';

const MAILS_PER_HOUR = 5;
const EXPIRED = new Date(0);

const PURPOSES = {
  reset: {
    path: '/password-reset?token=',
    lifetimeMs: HOUR_MS,
    subject: 'Reset your password',
    lead: 'Open this link to choose a new password. It works once, for an hour.',
  },
  confirm: {
    path: '/email-confirmation/',
    lifetimeMs: 7 * DAY_MS,
    subject: 'Confirm your email address',
    lead: 'Open this link to confirm your address, and we will mail you what needs you. It works for 7 days.',
  },
};

function linkExpired() {
  const found = {
    code: 'link_expired',
    message: 'This link was used or has expired. Ask for a new one',
  };
  return new Refusal(400, found.code, found.message, { fields: { token: found } });
}

/** Links that stand for a user. Like other tokens, they keep real time. */
@Injectable()
@Dependencies(ConfigService, Outbox)
export class MailedLinks {
  constructor(config, outbox) {
    this.isLimited = config.get('RATE_LIMITS');
    this.outbox = outbox;
  }

  /** Earlier links stay good, or a stranger could spoil the owner's by asking for another. */
  async issue(tx, userId, purpose) {
    const { path, lifetimeMs } = PURPOSES[purpose];
    const [token, createdAt] = [newSecretToken(), new Date()];
    const expiresAt = new Date(Date.now() + lifetimeMs);
    await tx.mailedLink.create({
      data: { tokenHash: hashToken(token), userId, purpose, createdAt, expiresAt },
    });
    return this.outbox.linkTo(path + token);
  }

  /** Takes a locked user. → whether the limit allowed it. */
  async mail(tx, { id: userId, email }, purpose) {
    const hourAgo = new Date(Date.now() - HOUR_MS);
    await tx.mailedLink.deleteMany({
      where: { userId, createdAt: { lt: hourAgo }, expiresAt: { lt: new Date() } },
    });
    const recent = { userId, purpose, createdAt: { gt: hourAgo } };
    if (this.isLimited && (await tx.mailedLink.count({ where: recent })) >= MAILS_PER_HOUR) {
      return false;
    }
    const { subject, lead } = PURPOSES[purpose];
    const link = await this.issue(tx, userId, purpose);
    const paragraphs = [lead, link, "If you didn't ask for this, ignore this mail."];
    await this.outbox.add(tx, { userId, to: email, subject, paragraphs, isAwaited: true });
    return true;
  }

  async findUserId(prisma, token, purpose) {
    const link = await prisma.mailedLink.findFirst({
      where: {
        tokenHash: hashToken(token),
        purpose,
        expiresAt: { gt: new Date() },
        user: { status: { not: 'deleted' } },
      },
    });
    if (!link) throw linkExpired();
    return link.userId;
  }

  /** Looks again under the lock, since whoever held it may have ended the link. */
  async lockUserOf(tx, token, purpose) {
    const user = await lockUser(tx, await this.findUserId(tx, token, purpose));
    await this.findUserId(tx, token, purpose);
    return user;
  }

  /** Without a purpose, ends all of the user's links. */
  end(tx, userId, purpose) {
    return tx.mailedLink.updateMany({ where: { userId, purpose }, data: { expiresAt: EXPIRED } });
  }
}
