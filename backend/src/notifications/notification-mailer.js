import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { describeNews, isNewsWanted, NOTIFICATION_TYPES, SECURITY_NEWS } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { DueWorkService } from '../jobs/due-work.service';
import { Outbox } from '../mail/outbox';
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

const WHAT_TO_DO =
  'Open the app for the details. To get less mail, see Profile, Notification settings.';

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
    await this.outbox.add(tx, ...wanted.map((news) => this.mailOf(news)));
  }

  /** `news` is a notification with its reader's `readerId` and `email`. */
  mailOf(news) {
    const { title } = NOTIFICATION_TYPES[news.type];
    const advice = SECURITY_NEWS.includes(news.type) ? this.warning : WHAT_TO_DO;
    const paragraphs = [title, describeNews(news), advice];
    return { userId: news.readerId, to: news.email, subject: title, paragraphs };
  }
}
