import { Dependencies, Injectable } from '@nestjs/common';
import { toIso } from '@storage/rules';
import { BOOKING_QUEUE_KINDS, findStuckBookings } from '../bookings/booking-queue';
import { CLAIM_QUEUE } from '../claims/claim-queries';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { pageLimit } from '../http/paging';
import { PAYMENT_QUEUE } from '../payments/payment-queue';
import { VERIFICATION_QUEUE } from '../verification/verification.service';

/** kind → SQL that selects an `id` and its `since`. $1 is the time now. */
const QUERIES = { ...CLAIM_QUEUE, ...VERIFICATION_QUEUE, ...PAYMENT_QUEUE };

export const QUEUE_KINDS = [...Object.keys(QUERIES), ...BOOKING_QUEUE_KINDS];

const WAITING = `
  SELECT kind, id, since FROM (SELECT $1::timestamptz AS now) clock, (
    ${Object.entries(QUERIES)
      .map(([kind, query]) => `SELECT '${kind}' AS kind, id, since FROM (${query}) found`)
      .join(' UNION ALL ')}
  ) waiting WHERE since <= now`;

/** Sorts as text, and serves as the cursor. */
const placeOf = ({ since, kind, id }) => `${since}_${kind}_${id}`;

/** All that waits for support. It is worked out from the records, so it can't fall out of step. */
@Injectable()
@Dependencies(DatabaseService, ClockService)
export class SupportQueueService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async list(query) {
    const rest = (await this.findAll()).filter((entry) => placeOf(entry) > (query.cursor ?? ''));
    const items = rest.slice(0, pageLimit(query));
    return { items, nextCursor: rest.length > items.length ? placeOf(items.at(-1)) : null };
  }

  /** → [{ kind, count, since }] for each kind that waits, longest first. */
  async summary() {
    const byKind = {};
    for (const { kind, since } of await this.findAll()) {
      (byKind[kind] ??= { kind, count: 0, since }).count += 1;
    }
    return Object.values(byKind);
  }

  async findAll() {
    const now = this.clock.now();
    const found = await Promise.all([
      this.database.query(WAITING, [now]),
      findStuckBookings(this.database, now),
    ]);
    return found
      .flat()
      .map(({ kind, id, since }) => ({ kind, id, since: toIso(since) }))
      .sort((one, other) => (placeOf(one) < placeOf(other) ? -1 : 1));
  }
}
