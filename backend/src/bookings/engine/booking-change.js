import { CLOSED_STATES, findMove, NEWS_OF_RENT, toIso } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { conflict, forbidden } from '../../http/refusals';
import { notificationRow } from '../../notifications/notify';
import { supportAction } from '../../support/support-log';

/** A handler returns this when there was nothing to do, and so nothing to record or tell. */
export const UNCHANGED = Symbol('unchanged');

const ABOUT_THE_CALLER = ['suspended', 'id_not_verified'];

/** The answer to a caller whom a rule's blocker stops. */
export const refusalFor = ({ code, message }) =>
  (ABOUT_THE_CALLER.includes(code) ? forbidden : conflict)(code, message);

const heldArea = ({ holdsArea, areaM2 }) => (holdsArea ? areaM2 : 0);

/** One atomic change to a booking: it edits the booking in memory and collects rows to write. */
export class BookingChange {
  /** row in memory → { table, isNew, fields }. */
  writes = new Map();

  /** `stored` is what the database already has of the booking. */
  constructor(booking, now, stored = { ...booking }) {
    this.booking = booking;
    this.stored = stored;
    this.now = now;
    this.at = toIso(now);
    booking.version += 1;
  }

  /** Makes a move of the process table, or refuses with the table's reason. */
  move(action, who, detail) {
    this.announce(this.enter(action, who), who, detail);
  }

  /** The same, around a handler that sees the new state and returns the event's detail. */
  async moveWith(action, who, handle, at) {
    const move = this.enter(action, who);
    const detail = await handle();
    if (detail !== UNCHANGED) this.announce(move, who, detail, at);
  }

  enter(action, who) {
    const { move, blocker } = findMove(this.booking, action, who, this.now);
    if (blocker) throw refusalFor(blocker);
    this.booking.state = move.to ?? this.booking.state;
    if (CLOSED_STATES.includes(this.booking.state)) this.setArea({ holdsArea: false });
    return move;
  }

  announce({ event, tells = [] }, actor, detail = {}, at = this.at) {
    const { timeline, version } = this.booking;
    if (event) this.add('BookingEvent', timeline, { version, type: event[0], actor, detail, at });
    for (const { roles, type } of tells)
      this.notify(
        roles.filter((role) => role !== actor),
        type,
        detail,
      );
  }

  /** Sets `holdsArea` or `areaM2`. A trigger counts the stored listing, and our copy follows. */
  setArea(fields) {
    const { booking } = this;
    const before = heldArea(booking);
    booking.listing.takenAreaM2 += heldArea(Object.assign(booking, fields)) - before;
  }

  /** → the row, which may be given more than its columns afterwards. */
  insert(table, fields) {
    const row = { ...fields };
    this.writes.set(row, { table, isNew: true, fields: { ...fields } });
    return row;
  }

  update(table, row, fields) {
    if (!this.writes.has(row)) this.writes.set(row, { table, fields: { id: row.id } });
    Object.assign(this.writes.get(row).fields, fields);
    return Object.assign(row, fields);
  }

  written(table) {
    return [...this.writes.keys()].filter((row) => this.writes.get(row).table === table);
  }

  /** Inserts a new row of this booking, and adds it to `list` so that later steps see it. */
  add(table, list, fields) {
    const row = this.insert(table, { id: newId(), bookingId: this.booking.id, ...fields });
    list?.push(row);
    return row;
  }

  /** `about` may name a `claimId`, and an `amount` in the booking's currency. */
  notify(roles, type, about) {
    const { id: bookingId, listing, monthlyPrice } = this.booking;
    const { claimId, amount = NEWS_OF_RENT.includes(type) ? monthlyPrice : undefined } =
      about ?? {};
    const news = { type, subject: listing.title, bookingId, claimId, amount, createdAt: this.at };
    for (const { id: userId, status } of roles.map((role) => this.booking[role])) {
      if (status !== 'deleted') this.insert('Notification', notificationRow({ userId, ...news }));
    }
  }

  logSupport(agent, action, subjectId, detail) {
    this.insert('SupportAction', supportAction({ agent, action, subjectId, detail, at: this.at }));
  }

  /** A command without a key has no receipt. */
  keepReceipt(receipt, subjectId = this.booking.id) {
    if (receipt) this.insert('Receipt', { subjectId, ...receipt });
  }
}
