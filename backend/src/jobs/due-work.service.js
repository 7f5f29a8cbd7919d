import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { toMs } from '@storage/rules';
import AsyncLock from 'async-lock';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { logger } from '../logging/logger';

const BATCH_SIZE = 16;

// Moving `dueAt` on is a lease: other processes skip the booking, and a crash only delays it.
const LEASE_DUE_BOOKINGS = `
  UPDATE "Booking" SET "dueAt" = $1::timestamptz + interval '15 seconds'
  WHERE id = ANY (ARRAY(
    SELECT id FROM "Booking" WHERE "dueAt" <= $1
    ORDER BY "dueAt" LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
  RETURNING id`;

/** Visits each booking whose `dueAt` has passed. All that is due lives in the database. */
@Injectable()
@Dependencies(BookingEngine, DatabaseService, ClockService)
export class DueWorkService {
  lock = new AsyncLock();
  isClosing = false;

  constructor(engine, database, clock) {
    this.engine = engine;
    this.database = database;
    this.clock = clock;
  }

  @Interval(1000)
  sweep() {
    if (this.lock.isBusy()) return;
    this.exclusively(() => this.runDue()).catch((err) => logger.error({ err }, 'The sweep failed'));
  }

  exclusively(work) {
    return this.lock.acquire('sweep', work);
  }

  async runDue() {
    while (!this.isClosing) {
      const leased = await this.database.query(LEASE_DUE_BOOKINGS, [this.clock.now()]);
      if (leased.length === 0) return;
      await Promise.all(leased.map(({ id }) => this.visit(id)));
    }
  }

  /** Has `stopClockAt` stop at each deadline up to `instant`, so that all runs at its own time. */
  async runUntil(instant, stopClockAt) {
    let dueAt;
    while ((dueAt = await this.nextDueAt()) && dueAt <= instant) {
      await stopClockAt(toMs(dueAt));
      await this.runDue();
    }
    await stopClockAt(instant);
  }

  visit(bookingId) {
    return this.engine
      .advance(bookingId)
      .catch((err) => logger.error({ err, bookingId }, 'Due work failed, and will be tried again'));
  }

  async nextDueAt() {
    const [{ dueAt }] = await this.database.query('SELECT min("dueAt") AS "dueAt" FROM "Booking"');
    return this.isClosing ? null : dueAt;
  }

  /** Lets the batch in hand finish before the database closes. */
  beforeApplicationShutdown() {
    this.isClosing = true;
    return this.exclusively(() => {});
  }
}
