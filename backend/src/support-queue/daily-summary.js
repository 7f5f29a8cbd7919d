import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DAY_MS, formatInstant } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { DueWorkService } from '../jobs/due-work.service';
import { Outbox } from '../mail/outbox';
import { SupportQueueService } from './support-queue.service';

const describeKind = ({ kind, count, since }) =>
  `${kind}: ${count}, the oldest since ${formatInstant(since, 'UTC')} UTC`;

/** Mails support what waits in its queue, at the start of each day in UTC. */
@Injectable()
@Dependencies(
  ConfigService,
  DatabaseService,
  ClockService,
  SupportQueueService,
  Outbox,
  DueWorkService,
)
export class DailySummary {
  constructor(config, database, clock, queue, outbox, dueWork) {
    this.to = config.get('SUPPORT_EMAIL');
    this.prisma = database.prisma;
    this.clock = clock;
    this.queue = queue;
    this.outbox = outbox;
    this.dueAt = clock.now();
    if (this.to && outbox.takesMail) dueWork.addJob(this);
  }

  /** A clock that is moved by years stops only on the last of its days. */
  async nextDueAt(target) {
    return Math.max(this.dueAt, target - 7 * DAY_MS);
  }

  async run() {
    const now = this.clock.now();
    if (now < this.dueAt) return;
    const day = new Date(now - (now % DAY_MS));
    const waiting = await this.queue.summary();
    await this.prisma.$transaction(async (tx) => {
      // Of all processes and restarts, only the first gets the day's row.
      const { count } = await tx.supportSummary.createMany({ data: { day }, skipDuplicates: true });
      if (count > 0 && waiting.length > 0) await this.outbox.add(tx, this.mailOf(waiting));
    });
    this.dueAt = new Date(day.getTime() + DAY_MS);
  }

  mailOf(waiting) {
    const total = waiting.reduce((sum, { count }) => sum + count, 0);
    return {
      to: this.to,
      subject: `Support queue: ${total} waiting`,
      paragraphs: [...waiting.map(describeKind), 'To list them, run: npm run support -- queue'],
    };
  }
}
