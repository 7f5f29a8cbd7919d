import { Dependencies, Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { hashToken, newSecretToken } from '../auth/secret-token';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { conflict, Refusal } from '../http/refusals';
import { unusableFile } from '../media/file-upload';
import { PHOTO_MIME_TYPES, PhotoConverter } from '../media/photo-converter';
import { recordIdStatus } from '../users/id-decision';
import { lockUser } from '../users/lock-user';

const LINK_LIFETIME_MS = 30 * 60 * 1000;
const EXPIRED = new Date(0);

const linkExpired = () =>
  new Refusal(404, 'link_expired', 'This link was used or has expired. Start again from the app');

const byLink = (token) => ({ linkHash: hashToken(token), linkExpiresAt: { gt: new Date() } });

/** SQL for support's queue. A check with no recorded time counts from the account's start. */
export const VERIFICATION_QUEUE = {
  id_check: `
    SELECT u.id, coalesce(c."sentAt", u."createdAt") AS since
    FROM "User" u LEFT JOIN "IdCheck" c ON c."userId" = u.id WHERE u."idStatus" = 'pending'`,
};

@Injectable()
@Dependencies(DatabaseService, ClockService, PhotoConverter)
export class VerificationService {
  constructor(database, clock, photos) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.photos = photos;
  }

  /** Returns the token of a new link. It replaces any earlier link, but not a sent document. */
  async start(user) {
    if (user.idStatus === 'verified') {
      throw conflict('already_verified', 'Your ID is verified already');
    }
    const token = newSecretToken();
    const linkExpiresAt = new Date(Date.now() + LINK_LIFETIME_MS);
    const link = { linkHash: hashToken(token), linkExpiresAt };
    await this.prisma.idCheck.upsert({
      where: { userId: user.id },
      create: { userId: user.id, ...link },
      update: link,
      select: { userId: true },
    });
    return token;
  }

  async userIdOf(token) {
    const where = byLink(token);
    const check = await this.prisma.idCheck.findFirst({ where, select: { userId: true } });
    if (!check) throw linkExpired();
    return check.userId;
  }

  /** The document is kept in the database, so that no URL but support's leads to it. */
  async submit(token, file) {
    const type = await fileTypeFromBuffer(file.buffer).catch(() => undefined);
    if (!PHOTO_MIME_TYPES.includes(type?.mime)) {
      throw unusableFile('unsupported_type', 'Choose a photo in JPEG, PNG or WebP');
    }
    const { photo } = await this.photos.convert(await this.userIdOf(token), file.buffer, file.size);
    await this.useLink(token, 'pending', { document: photo, sentAt: this.clock.now() });
  }

  async useLink(token, idStatus, changes = {}) {
    const userId = await this.userIdOf(token);
    await this.prisma.$transaction(async (tx) => {
      // The user is locked before the check, in the same order as when support decides.
      await lockUser(tx, userId);
      const data = { ...changes, linkExpiresAt: EXPIRED };
      const { count } = await tx.idCheck.updateMany({ where: byLink(token), data });
      if (count === 0) throw linkExpired();
      await recordIdStatus(tx, userId, idStatus, this.clock.now());
    });
  }
}
