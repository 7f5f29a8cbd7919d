import { Dependencies, Injectable } from '@nestjs/common';
import { MAX as LAST_ID } from 'uuid';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { pageLimit, toPage } from '../http/paging';
import { presentNotification, withPersonAndCurrency } from './notification.presenter';

const MAX_DEVICES = 50;

const FORGET_OLDEST_DEVICES = `
  DELETE FROM "Device" WHERE token IN (
    SELECT token FROM "Device" WHERE "userId" = $1 ORDER BY "seenAt" DESC OFFSET ${MAX_DEVICES})`;

const PAGE = withPersonAndCurrency(`
  SELECT * FROM "Notification" WHERE "userId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3`);

@Injectable()
@Dependencies(DatabaseService, ClockService)
export class NotificationsService {
  constructor(database, clock) {
    this.database = database;
    this.prisma = database.prisma;
    this.clock = clock;
  }

  async list(userId, query) {
    const values = [userId, query.cursor ?? LAST_ID, pageLimit(query) + 1];
    return toPage(await this.database.query(PAGE, values), query, presentNotification);
  }

  /** A thread has at most one unread notification, so its id comes once. */
  async countUnread(userId) {
    const where = { userId, readAt: null };
    const [count, ofMessages] = await Promise.all([
      this.prisma.notification.count({ where }),
      this.prisma.notification.findMany({
        where: { ...where, threadId: { not: null } },
        select: { threadId: true },
      }),
    ]);
    return { count, threadIds: ofMessages.map(({ threadId }) => threadId) };
  }

  /** Returns `{ count }` of those that were unread. Seeing the list doesn't read a message. */
  markRead(userId, ids) {
    return this.prisma.notification.updateMany({
      where: { userId, readAt: null, ...(ids ? { id: { in: ids } } : { threadId: null }) },
      data: { readAt: this.clock.now() },
    });
  }

  /** A device belongs to whoever signed in on it last. A new one is never refused. */
  async registerDevice(userId, device) {
    const token = device.token.trim();
    const owner = { userId, platform: device.platform ?? 'unknown', seenAt: new Date() };
    const saved = await this.prisma.device.upsert({
      where: { token },
      create: { token, ...owner },
      update: owner,
      select: { token: true, platform: true },
    });
    await this.database.query(FORGET_OLDEST_DEVICES, [userId]);
    return saved;
  }
}
