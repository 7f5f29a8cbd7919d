import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import {
  bookingReference,
  describeNews,
  isNewsWanted,
  mailDelayMs,
  NOTIFICATION_TYPES,
  SECURITY_NEWS,
} from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { DueWorkService } from '../jobs/due-work.service';
import { Outbox } from '../mail/outbox';
import { adviceOn } from './mail-advice';
import { presentNotification, withPersonAndCurrency } from './notification.presenter';

const PAUSE_MS = 20;

const NEXT_DUE = 'SELECT min("mailDueAt") AS "dueAt" FROM "Notification"';

// Takes each due notification once. A message that was read in time needs no mail.
const TAKE_DUE = `
  WITH taken AS (
    UPDATE "Notification" SET "mailDueAt" = NULL
    WHERE id = ANY (ARRAY(
      SELECT id FROM "Notification" WHERE "mailDueAt" <= $1
      ORDER BY "mailDueAt" LIMIT 500 FOR UPDATE SKIP LOCKED))
    RETURNING *)
  ${withPersonAndCurrency(`
    SELECT taken.*, u.id AS "readerId", email, "notificationSettings"
    FROM taken JOIN "User" u ON u.id = "userId"
    WHERE "emailConfirmed" AND email IS NOT NULL AND ("threadId" IS NULL OR "readAt" IS NULL)`)}`;

const LESS_MAIL = 'To get less mail, see Profile, Notification settings.';

/** Turns notifications into mail. Each row says when, so its cause needs no statement for that. */
@Injectable()
@Dependencies(ConfigService, DatabaseService, ClockService, Outbox, DueWorkService)
export class NotificationMailer {
  constructor(config, database, clock, outbox, dueWork) {
    this.warning = `If this wasn't you, write to ${config.get('SUPPORT_EMAIL') ?? 'support'} at once.`;
    this.database = database;
    this.clock = clock;
    this.outbox = outbox;
    dueWork.addJob(this);
  }

  async nextDueAt() {
    const [{ dueAt }] = await this.database.query(NEXT_DUE);
    return dueAt;
  }

  async run(closing) {
    const now = this.clock.now();
    const isAnyDue = async () => ((await this.nextDueAt()) ?? Infinity) <= now;
    for (let round = 0; !closing?.aborted && (await isAnyDue()); round += 1) {
      // What is left may be in another process's hands.
      if (round > 0) await sleep(PAUSE_MS);
      await this.database.prisma.$transaction((tx) => this.mailBatch(tx, now));
    }
  }

  async mailBatch(tx, now) {
    const due = (await tx.$queryRawUnsafe(TAKE_DUE, now)).map(presentNotification).reverse();
    const wanted = due.filter((news) => isNewsWanted(news, news.notificationSettings));
    if (wanted.length === 0) return;
    const ids = wanted.flatMap(({ bookingId }) => bookingId ?? []);
    const bookings = await tx.booking.findMany({ where: { id: { in: ids } } });
    const bookingById = new Map(bookings.map((booking) => [booking.id, booking]));
    const mails = wanted.map((news) => this.mailOf(news, bookingById.get(news.bookingId)));
    await this.outbox.add(tx, ...mails);
  }

  /** `news` is a notification with its reader's `readerId` and `email`. */
  mailOf(news, booking) {
    const { title } = NOTIFICATION_TYPES[news.type];
    const closing = SECURITY_NEWS.includes(news.type)
      ? [this.warning]
      : [`The details are in the app: ${this.outbox.linkTo('/')}`, LESS_MAIL];
    const paragraphs = [
      booking ? `${title} (booking ${bookingReference(booking.id)})` : title,
      describeNews(news),
      booking && adviceOn(news, booking),
      ...closing,
    ];
    // Ids sort by time, so news that is mailed at once takes its place in the outbox from its cause.
    const id = mailDelayMs(news.type) === 0 ? news.id : undefined;
    return { id, userId: news.readerId, to: news.email, subject: title, paragraphs };
  }
}
