import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import { jsonRow, jsonRows, withIsoInstants } from '../../database/json-rows';
import { owesFlaggedRent } from '../../payments/payment-queue';

const PARTY = `id, "displayName", "photoUrl", "idStatus", "ratingSum", "ratingCount", status`;

const listingOf = (id) =>
  jsonRow(`SELECT id, "hostId", title, type, town, address, lat, lon, "accessHours", "mediaUrls",
                  "totalAreaM2", "takenAreaM2", "pricePerM2Month", currency, "timeZone", state,
                  "suspendedAt", "isPinApproximate"
           FROM "Listing" WHERE id = ${id}`);

const hostOf = (id) =>
  jsonRow(
    `SELECT ${PARTY}, "payoutAccountId", "payoutAccountSavedAt" FROM "User" WHERE id = ${id}`,
  );

const tenantOf = (id) =>
  jsonRow(`SELECT ${PARTY},
                  (SELECT "providerRef" FROM "Card" WHERE "userId" = u.id ORDER BY id DESC LIMIT 1) AS "cardRef"
           FROM "User" u WHERE id = ${id}`);

const childrenOf = (table, order) =>
  jsonRows(`SELECT * FROM "${table}" WHERE "bookingId" = b.id ORDER BY ${order}`);

const STATE = `
  b.*,
  ${listingOf('b."listingId"')} AS listing,
  ${tenantOf('b."tenantId"')} AS tenant,
  ${hostOf('b."hostId"')} AS host,
  ${childrenOf('BookingTerms', 'version')} AS terms,
  ${jsonRow(`SELECT * FROM "Proposal" WHERE "bookingId" = b.id AND status = 'open'`)} AS proposal,
  EXISTS (SELECT FROM "Item" WHERE "bookingId" = b.id AND NOT deleted) AS "hasItems",
  ${childrenOf('Payment', 'period')} AS payments,
  ${childrenOf('Rating', 'id')} AS ratings,
  ${jsonRows('SELECT "lastDay", "limit" FROM "EarlierLimit" WHERE "bookingId" = b.id ORDER BY 1')} AS "earlierLimits",
  ${jsonRows(`SELECT t.*, ${jsonRow('SELECT * FROM "TransferResult" WHERE id = t.id')} AS result
              FROM "Transfer" t WHERE "bookingId" = b.id ORDER BY id`)} AS transfers`;

// A submission holds a whole inventory, and a booking may have had many.
const checkEventsOf = (id, isWhole) => `
  SELECT id, "bookingId", kind, actor, "byUserId", note, at, superseded,
         CASE WHEN ${isWhole} THEN "photoUrls" ELSE '{}' END AS "photoUrls",
         CASE WHEN ${isWhole} THEN items ELSE '[]' END AS items
  FROM (SELECT *, lead(id) OVER (PARTITION BY kind, actor ORDER BY at, id) IS NOT NULL AS superseded
        FROM "CheckEvent" WHERE "bookingId" = ${id}) e`;

const WHOLE_CHECK_EVENTS = `${checkEventsOf('$1', true)} WHERE id = coalesce($2, id) ORDER BY at, id`;

const HISTORY = `
  ${childrenOf('BookingEvent', 'version, id')} AS timeline,
  ${jsonRows(`${checkEventsOf('b.id', 'NOT superseded')} ORDER BY at, id`)} AS "checkEvents"`;

/** For a feature that reads its own rows of booking `b` along with it. Each column joins the booking. */
export const selectBookingWith = (...columns) => `
  SELECT ${jsonRow(`SELECT ${[STATE, ...columns]} FROM "Booking" b WHERE id = (ids ->> 0)::uuid`)} AS booking
  FROM json_array_elements($1) WITH ORDINALITY asked (ids, place) ORDER BY place`;

const WITHOUT_HISTORY = selectBookingWith();
const WITH_HISTORY = selectBookingWith(HISTORY);

const PARTIES = `
  SELECT ${listingOf('l.id')} AS listing, ${hostOf('l."hostId"')} AS host, ${tenantOf('$2')} AS tenant,
         ${owesFlaggedRent('$2')} AS "hasOverdueRent"
  FROM "Listing" l WHERE id = $1`;

function toBooking(booking) {
  for (const rows of Object.values(booking)) {
    if (Array.isArray(rows)) rows.forEach(withIsoInstants);
  }
  if (booking.proposal) withIsoInstants(booking.proposal);
  return withIsoInstants(booking);
}

/** Reads a booking with all that the rules need, in one statement and so as of one instant. */
@Injectable()
@Dependencies(DatabaseService)
export class BookingReader {
  loaders = new Map();

  constructor(database) {
    this.database = database;
  }

  /** `select` comes from `selectBookingWith`, and finds `otherId` as `ids ->> 1`. */
  async find(id, { withHistory = true, select, otherId } = {}) {
    const statement = select ?? (withHistory ? WITH_HISTORY : WITHOUT_HISTORY);
    if (!this.loaders.has(statement))
      this.loaders.set(statement, this.database.loaderOf(statement));
    const { booking } = await this.loaders.get(statement).load([id, otherId]);
    return booking ? toBooking(booking) : undefined;
  }

  findMany(ids) {
    const newestFirst = [...new Set(ids)].sort().reverse();
    return Promise.all(newestFirst.map((id) => this.find(id, { withHistory: false })));
  }

  /** → { listing, host, tenant, hasOverdueRent } for a booking that is yet to be made. */
  async findParties(listingId, tenantId) {
    const [parties] = await this.database.query(PARTIES, [listingId, tenantId]);
    return parties;
  }

  /** Whole, also where they are superseded. With `onlyId`, just that one. */
  async findCheckEvents(bookingId, onlyId) {
    const events = await this.database.query(WHOLE_CHECK_EVENTS, [bookingId, onlyId]);
    return events.map(withIsoInstants);
  }

  findInventory(bookingId) {
    return this.database.query(
      `SELECT id, name, category, quantity, value, "photoUrls", retrieved, deleted, "updatedAt"
       FROM "Item" WHERE "bookingId" = $1 ORDER BY name, id`,
      [bookingId],
    );
  }
}
