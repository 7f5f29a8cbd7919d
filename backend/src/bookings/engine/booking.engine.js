import { Dependencies, Injectable } from '@nestjs/common';
import { HOUR_MS, nextDeadline, toIso, toMs } from '@storage/rules';
import AsyncLock from 'async-lock';
import { ClockService } from '../../clock/clock.service';
import { ChangeFeed } from '../../database/change-feed';
import { conflict, notFound } from '../../http/refusals';
import { GatewayService } from '../../payments/gateway.service';
import { BookingChange } from './booking-change';
import { BookingReader } from './booking.reader';
import { BookingWriter } from './booking.writer';
import { DEADLINE_MOVES } from './deadline-moves';
import { recordAnswer } from './money-answers';

const MAX_ATTEMPTS = 100;
const FIRST_RECHECK_MS = 5000;

const unansweredTransfers = ({ transfers }) => transfers.filter(({ result }) => !result);

/** Orders from before this change. A charge on a deleted tenant's card is only asked about. */
function findLeftOpen(change) {
  const fresh = change.written('Transfer');
  const hasCards = change.booking.tenant.status !== 'deleted';
  return unansweredTransfers(change.booking)
    .filter((transfer) => !fresh.includes(transfer))
    .map((transfer) => ({ ...transfer, mayResend: hasCards || transfer.kind !== 'charge' }));
}

/** The next deadline or, if sooner, the next time to ask the gateway about an open order. */
function nextLookAt(booking, now) {
  const rechecks = unansweredTransfers(booking).map(({ createdAt }) => {
    const waited = now - toMs(createdAt);
    return toMs(now) + Math.min(Math.max(waited / 2, FIRST_RECHECK_MS), HOUR_MS);
  });
  const earliest = Math.min(nextDeadline(booking, now)?.dueAt ?? Infinity, ...rechecks);
  return earliest === Infinity ? null : toIso(earliest);
}

/**
 * The only way a booking, its money or its claims change: read, apply what has fallen due, run
 * the command, and save if nothing else changed it meanwhile. The gateway is called afterwards.
 */
@Injectable()
@Dependencies(BookingReader, BookingWriter, GatewayService, ClockService, ChangeFeed)
export class BookingEngine {
  // The version check makes changes safe. Queueing them only spares retries.
  queues = new AsyncLock({ maxPending: Infinity });
  deadlineMoves = { ...DEADLINE_MOVES };

  constructor(reader, writer, gateway, clock, feed) {
    this.reader = reader;
    this.writer = writer;
    this.gateway = gateway;
    this.clock = clock;
    this.feed = feed;
  }

  /** Lets a feature that builds on bookings handle its own row of the process table. */
  onDeadline(action, handle) {
    this.deadlineMoves[action] = handle;
  }

  /**
   * Runs `command(change)`, maybe more than once. → { booking, result } once money has moved.
   * `options` go to the reader. `options.inTurn` can make each save wait for its turn.
   */
  async change(id, command, options) {
    const { change, result } = await this.commit(id, command, options);
    const booking = await this.askGateway('send', change.written('Transfer'), options);
    return { booking: booking ?? change.booking, result };
  }

  /** `related` is what the reader would bring along with the new row's `columns`. */
  async create(columns, related, command) {
    const change = new BookingChange({ ...columns, ...related }, this.clock.now(), related);
    command(change);
    await this.save(change);
    return change.booking;
  }

  /** The booking with passed deadlines applied, even if the sweep has not come yet. */
  async upToDate(booking) {
    const now = this.clock.now();
    const isDue = nextDeadline(booking, now)?.dueAt <= now;
    return isDue ? (await this.change(booking.id, () => {})).booking : booking;
  }

  /** The sweep's visit: applies deadlines, and settles orders that a crash or lost reply left open. */
  async advance(id, inTurn) {
    const options = { withHistory: false, inTurn };
    const { result: leftOpen } = await this.change(id, findLeftOpen, options);
    await this.askGateway('settle', leftOpen, options);
  }

  /** Asks about all orders at once, so that a silent gateway costs one wait and not one each. */
  async askGateway(method, transfers, options) {
    const answers = await Promise.all(transfers.map((transfer) => this.gateway[method](transfer)));
    let booking;
    for (const [index, { id, bookingId }] of transfers.entries()) {
      if (!answers[index]) continue;
      const record = (change) => recordAnswer(change, id, answers[index]);
      ({ booking } = await this.change(bookingId, record, options));
    }
    return booking;
  }

  commit(id, command, { inTurn = (work) => work(), ...reading } = {}) {
    return inTurn(() => this.queues.acquire(id, () => this.tryUntilSaved(id, command, reading)));
  }

  async tryUntilSaved(id, command, reading) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const booking = await this.reader.find(id, reading);
      if (!booking) throw notFound('Booking');
      const change = new BookingChange(booking, this.clock.now());
      await this.applyDeadlines(change);
      const result = await command(change);
      await this.applyDeadlines(change);
      if (await this.save(change)) return { change, result };
    }
    throw conflict('busy', 'This booking is being changed right now. Try again');
  }

  async applyDeadlines(change) {
    const met = new Set();
    let due;
    while ((due = nextDeadline(change.booking, change.now))?.dueAt <= change.now) {
      const [{ action }, at] = [due.move, toIso(due.dueAt)];
      if (met.has(action + at)) throw new Error(`${action} is still due after its handler ran`);
      met.add(action + at);
      await change.moveWith(action, 'system', () => this.deadlineMoves[action](change), at);
    }
  }

  async save(change) {
    const { booking, now } = change;
    booking.dueAt = nextLookAt(booking, now);
    const isSaved = await this.writer.save(change);
    if (isSaved && change.writes.size > 0)
      this.feed.bookingsChanged([booking.tenantId, booking.hostId]);
    return isSaved;
  }
}
