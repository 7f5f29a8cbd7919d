import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { BookingEngine } from './booking.engine';
import { ClockService } from '../../clock/clock.service';
import { DatabaseService } from '../../database/database.service';
import { DueWorkService, SWEEP_MS } from '../../jobs/due-work.service';
import { logger } from '../../logging/logger';

const LEASE_SIZE = 32;
/** Bookings in hand at once. Nearly all of them wait for the gateway. */
const MAX_VISITS = 1024;
/** Saves under way at once, which leaves most of the database's connections to requests. */
const MAX_SAVES = 2;

// Moving `dueAt` on is a lease: other processes skip the booking, and a crash only delays it.
const LEASE_DUE_BOOKINGS = `
  UPDATE "Booking" SET "dueAt" = $1::timestamptz + interval '15 seconds'
  WHERE id = ANY (ARRAY(
    SELECT id FROM "Booking" WHERE "dueAt" <= $1 AND id <> ALL ($2)
    ORDER BY "dueAt" LIMIT $3 FOR UPDATE SKIP LOCKED))
  RETURNING id, "failedVisits"`;

// 15 s, doubling to about an hour.
const BACK_OFF = `
  UPDATE "Booking" SET "failedVisits" = "failedVisits" + 1,
    "dueAt" = $2::timestamptz + interval '15 seconds' * 2 ^ least("failedVisits", 8)
  WHERE id = $1`;

const FORGET_FAILURES = 'UPDATE "Booking" SET "failedVisits" = 0 WHERE id = $1';

/** Visits each booking whose `dueAt` has passed. All that is due lives in the database. */
@Injectable()
@Dependencies(BookingEngine, DatabaseService, ClockService, DueWorkService)
export class BookingSweep {
  inTurn = pLimit(MAX_SAVES);

  constructor(engine, database, clock, dueWork) {
    this.engine = engine;
    this.database = database;
    this.clock = clock;
    dueWork.addJob(this);
  }

  /** Takes on more bookings while others wait, and ends when none is due or in hand. */
  async run(closing) {
    const visits = new Map();
    const lease = () => {
      const room = Math.min(LEASE_SIZE, MAX_VISITS - visits.size);
      return this.database.query(LEASE_DUE_BOOKINGS, [this.clock.now(), [...visits.keys()], room]);
    };
    try {
      while (!closing.aborted) {
        const leased = await this.inTurn(lease);
        for (const booking of leased) {
          const visit = this.visit(booking).finally(() => visits.delete(booking.id));
          visits.set(booking.id, visit);
        }
        if (visits.size === 0) return;
        if (leased.length > 0) continue;
        await Promise.race([...visits.values(), sleep(SWEEP_MS, null, { ref: false })]);
      }
    } finally {
      await Promise.all(visits.values());
    }
  }

  async visit({ id: bookingId, failedVisits }) {
    try {
      await this.engine.advance(bookingId, this.inTurn);
      if (failedVisits > 0) await this.database.query(FORGET_FAILURES, [bookingId]);
    } catch (err) {
      logger.error({ err, bookingId }, 'Due work failed, and will be tried again');
      const backOff = () => this.database.query(BACK_OFF, [bookingId, this.clock.now()]);
      // If this fails too, the lease runs out by itself.
      await this.inTurn(backOff).catch(() => {});
    }
  }

  async nextDueAt() {
    const [{ dueAt }] = await this.database.query('SELECT min("dueAt") AS "dueAt" FROM "Booking"');
    return dueAt;
  }
}
