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
  row_to_json(b) AS booking,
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

const WITHOUT_HISTORY = `SELECT ${STATE} FROM "Booking" b WHERE id = $1`;
const WITH_HISTORY = `SELECT ${STATE}, ${HISTORY} FROM "Booking" b WHERE id = $1`;
const MANY = `SELECT ${STATE} FROM "Booking" b WHERE id = ANY($1) ORDER BY id DESC`;

/** For a feature that reads its own rows of booking `b` along with it. Each column joins the booking. */
export const selectBookingWith = (columns) =>
  `SELECT ${STATE}, ${columns} FROM "Booking" b WHERE id = $1`;

const PARTIES = `
  SELECT ${listingOf('l.id')} AS listing, ${hostOf('l."hostId"')} AS host, ${tenantOf('$2')} AS tenant,
         ${owesFlaggedRent('$2')} AS "hasOverdueRent"
  FROM "Listing" l WHERE id = $1`;

function toBooking({ booking, ...related }) {
  for (const rows of Object.values(related)) {
    if (Array.isArray(rows)) rows.forEach(withIsoInstants);
  }
  if (related.proposal) withIsoInstants(related.proposal);
  return Object.assign(withIsoInstants(booking), related);
}

/** Reads a booking with all that the rules need, in one statement and so as of one instant. */
@Injectable()
@Dependencies(DatabaseService)
export class BookingReader {
  constructor(database) {
    this.database = database;
  }

  /** `select` comes from `selectBookingWith`, and `values` are its parameters from $2 on. */
  async find(id, { withHistory = true, select, values = [] } = {}) {
    const statement = select ?? (withHistory ? WITH_HISTORY : WITHOUT_HISTORY);
    const [row] = await this.database.query(statement, [id, ...values]);
    return row && toBooking(row);
  }

  async findMany(ids) {
    return (await this.database.query(MANY, [ids])).map(toBooking);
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
