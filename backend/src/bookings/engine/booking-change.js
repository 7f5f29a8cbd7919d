import { CLOSED_STATES, findMove, toIso } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { conflict, forbidden } from '../../http/refusals';
import { supportAction } from '../../support/support-log';

/** One atomic change to a booking: it edits the booking in memory and collects rows to write. */
export class BookingChange {
  rowsByTable = new Map();

  constructor(booking, now) {
    this.booking = booking;
    this.now = now;
    this.at = toIso(now);
    booking.version += 1;
  }

  /** Makes a move of the process table, or refuses with the table's reason. */
  move(action, who) {
    const { move, blocker } = findMove(this.booking, action, who, this.now);
    if (blocker)
      throw (blocker.code === 'suspended' ? forbidden : conflict)(blocker.code, blocker.message);
    this.booking.state = move.to ?? this.booking.state;
    if (CLOSED_STATES.includes(this.booking.state)) this.holdArea(false);
  }

  /** A trigger counts the stored listing. Our copy follows, for later guards and the reply. */
  holdArea(holds) {
    const { booking } = this;
    if (booking.holdsArea === holds) return;
    booking.holdsArea = holds;
    booking.listing.takenAreaM2 += holds ? booking.areaM2 : -booking.areaM2;
  }

  write(table, row) {
    if (!this.rowsByTable.has(table)) this.rowsByTable.set(table, new Set());
    this.rowsByTable.get(table).add(row);
    return row;
  }

  written(table) {
    return [...(this.rowsByTable.get(table) ?? [])];
  }

  /** Writes a new row of this booking, and adds it to `list` so that later steps see it. */
  add(table, list, fields) {
    const row = this.write(table, { id: newId(), bookingId: this.booking.id, ...fields });
    list?.push(row);
    return row;
  }

  record(type, actor, detail = {}, at = this.at) {
    const { timeline, version } = this.booking;
    this.add('BookingEvent', timeline, { version, type, actor, detail, at });
  }

  notify(roles, type, { claimId } = {}) {
    for (const role of roles) {
      const user = this.booking[role];
      if (user.status === 'deleted') continue;
      const subject = this.booking.listing.title;
      this.add('Notification', null, {
        userId: user.id,
        type,
        subject,
        claimId,
        createdAt: this.at,
      });
    }
  }

  logSupport(agent, action, subjectId, detail) {
    this.write('SupportAction', supportAction({ agent, action, subjectId, detail, at: this.at }));
  }
}
