import { Dependencies, Injectable } from '@nestjs/common';
import { MAX as LAST_ID } from 'uuid';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { pageLimit, toPage } from '../http/paging';
import { presentNotification, withPersonAndCurrency } from './notification.presenter';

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
  markRead(userId, id) {
    return this.prisma.notification.updateMany({
      where: { userId, readAt: null, ...(id ? { id } : { threadId: null }) },
      data: { readAt: this.clock.now() },
    });
  }

  /** A device belongs to whoever signed in on it last. */
  registerDevice(userId, device) {
    const token = device.token.trim();
    const owner = { userId, platform: device.platform ?? 'unknown' };
    return this.prisma.device.upsert({
      where: { token },
      create: { token, ...owner },
      update: owner,
      omit: { userId: true },
    });
  }
}
