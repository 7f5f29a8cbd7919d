import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Interval } from '@nestjs/schedule';
import { toMs } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { SWEEP_MS } from '../jobs/due-work.service';
import { logger } from '../logging/logger';

const AT_ONCE = 4;
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 30_000, socketTimeout: 30_000 };
const LONGEST_PAUSE_MS = 60_000;
const SHUTDOWN_WAIT_MS = 2000;
// Doubling from the first wait, the tries span about three days.
const [FIRST_RETRY_MS, MAX_REFUSALS] = [15_000, 15];
/** At any other step, it is the mail server or our settings that fail, and not this mail. */
const STEPS_OF_ONE_MAIL = ['RCPT TO', 'DATA'];

// Moving `dueAt` on is a lease: other processes skip the mail, and a crash only delays it.
const LEASE_DUE_MAIL = `
  UPDATE "Mail" SET "dueAt" = $1::timestamptz + interval '2 minutes'
  WHERE id = ANY (ARRAY(
    SELECT id FROM "Mail" WHERE "dueAt" <= $1 ORDER BY "dueAt" LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED))
  RETURNING *`;

const concernsOneMail = ({ code, command }) =>
  STEPS_OF_ONE_MAIL.includes(command) || (code === 'EENVELOPE' && command === 'API');

/** Sends the outbox. It is no job of the sweep, so that nothing ever waits for a mail server. */
@Injectable()
@Dependencies(ConfigService, DatabaseService, ClockService)
export class Courier {
  failedRounds = 0;
  pausedUntil = 0;

  constructor(config, database, clock) {
    this.url = config.get('SMTP_URL');
    this.from = config.get('MAIL_FROM');
    this.database = database;
    this.clock = clock;
  }

  async onModuleInit() {
    if (!this.url) return;
    const { createTransport } = await import('nodemailer');
    const defaults = { from: this.from, headers: { 'Auto-Submitted': 'auto-generated' } };
    this.transport = createTransport({ url: this.url, ...TIMEOUTS }, defaults);
  }

  @Interval(SWEEP_MS)
  setOut() {
    if (!this.transport) return;
    this.sending ??= this.sendDue()
      .catch((err) => logger.error({ err }, "Can't work on the outbox"))
      .finally(() => (this.sending = undefined));
  }

  async sendDue() {
    while (!this.isClosing && this.pausedUntil <= this.clock.now()) {
      const mails = await this.database.query(LEASE_DUE_MAIL, [this.clock.now()]);
      if (mails.length === 0) return;
      const outages = await Promise.all(mails.map((mail) => this.send(mail)));
      if (outages.every(Boolean)) this.pause(outages[0]);
      else this.failedRounds = 0;
    }
  }

  /** Resolves to the error if the mail server can't be used, which no mail is given up for. */
  async send({ id, to, subject, text, failures }) {
    const { mail: mails } = this.database.prisma;
    const putOff = (waitMs, fields) =>
      mails.updateMany({ where: { id }, data: { dueAt: this.after(waitMs), ...fields } });
    try {
      // As an object, the address is never read as a list of several.
      await this.transport.sendMail({ to: { name: '', address: to }, subject, text });
    } catch (error) {
      if (!concernsOneMail(error)) return putOff(0).then(() => error);
      const isGivenUp = failures + 1 >= MAX_REFUSALS;
      logger.warn(
        { mailId: id, code: error.code, status: error.responseCode, isGivenUp },
        'A mail was refused',
      );
      if (!isGivenUp) {
        await putOff(FIRST_RETRY_MS * 2 ** failures, { failures: failures + 1 });
        return;
      }
    }
    await mails.deleteMany({ where: { id } });
  }

  pause(err) {
    logger.warn({ err }, "Can't use the mail server at SMTP_URL. Mail waits in the outbox");
    this.pausedUntil = this.after(Math.min(SWEEP_MS * this.failedRounds, LONGEST_PAUSE_MS));
    this.failedRounds += 1;
  }

  after(ms) {
    return new Date(toMs(this.clock.now()) + ms);
  }

  /** A mail that is cut off here is sent again when its lease runs out. */
  onModuleDestroy() {
    this.isClosing = true;
    return Promise.race([this.sending, sleep(SHUTDOWN_WAIT_MS, null, { ref: false })]);
  }
}
