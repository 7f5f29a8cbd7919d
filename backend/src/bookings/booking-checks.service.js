import { Dependencies, Injectable } from '@nestjs/common';
import {
  confirmationChecks,
  findProblems,
  itemsInStorage,
  periodStartOf,
  problem,
  ROLES,
  submissionChecks,
  trimmedOrNull,
  validateSubmission,
} from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { assertNoProblems } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { presentBooking } from './booking.presenter';
import { BookingsService } from './bookings.service';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';
import { updatePayment } from './engine/money-moves';

/** Both sides share a route, so each must leave out the other's fields. */
const findForeignFields = (body, checks) =>
  Object.fromEntries(
    Object.keys(body)
      .filter((field) => !checks[field])
      .map((field) => [field, problem('not_allowed', `${field} is for the other side to send`)]),
  );

function freezeInventory(inventory, entries) {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const stored = new Set(itemsInStorage(inventory));
  return inventory
    .filter((item) => stored.has(item) || entryById.get(item.id)?.photoUrls?.length)
    .map(({ id, name, category, quantity, value }) => {
      const photoUrls = entryById.get(id)?.photoUrls ?? [];
      const note = trimmedOrNull(entryById.get(id)?.note);
      return { id, name, category, quantity, value, photoUrls, note, missing: !photoUrls.length };
    });
}

function addCheckEvent(change, { kind, actor, photoUrls = [], items = [], note }) {
  change.add('CheckEvent', change.booking.checkEvents, {
    kind,
    actor,
    byUserId: change.booking[actor]?.id ?? null,
    photoUrls,
    items,
    note: trimmedOrNull(note),
    at: change.at,
  });
}

/** The state has moved already, so it tells which check this completes. */
function completeCheck(change, { actor, photoUrls, note, closedBySupport = false }) {
  const { booking } = change;
  const kind = booking.state === 'active' ? 'in' : 'out';
  const timeField = kind === 'in' ? 'checkInAt' : 'checkOutAt';
  Object.assign(booking, { [timeField]: change.at, submittedAt: null, sentBackAt: null });
  if (kind === 'in') {
    updatePayment(change, booking.payments[0], { periodStart: periodStartOf(booking, 0) });
  }
  addCheckEvent(change, { kind, actor, photoUrls, note });
  change.record(closedBySupport ? 'closed' : `checked_${kind}`, actor, {
    note: trimmedOrNull(note),
  });
  const told = ROLES.filter((role) => role !== actor);
  change.notify(told, closedBySupport ? 'booking_closed' : `check_${kind}_confirmed`);
  change.notify(['tenant'], kind === 'in' ? 'coverage_started' : 'coverage_ended');
}

/** Check-in (`kind` 'in') and check-out ('out'). */
@Injectable()
@Dependencies(BookingsService, BookingEngine, BookingReader, MediaService, ClockService)
export class BookingChecksService {
  constructor(bookings, engine, reader, media, clock) {
    this.bookings = bookings;
    this.engine = engine;
    this.reader = reader;
    this.media = media;
    this.clock = clock;
  }

  check(user, id, kind, body) {
    return this.bookings.act(user, id, `check-${kind}`, (change, role) =>
      role === 'tenant' ? this.submit(change, kind, body) : this.confirm(change, body),
    );
  }

  sendBack(user, id, { note }) {
    return this.bookings.act(user, id, 'send-back', (change) => {
      Object.assign(change.booking, { submittedAt: null, sentBackAt: change.at });
      change.record('sent_back', 'host', { note: note.trim() });
      change.notify(['tenant'], 'check_sent_back');
    });
  }

  /** `action` is 'confirm' or 'close'. */
  async completeAsSupport(id, action, { agent, note }) {
    const { booking } = await this.engine.change(id, (change) => {
      change.move(action, 'support');
      completeCheck(change, { actor: 'support', note, closedBySupport: action === 'close' });
      change.logSupport(agent, `booking.${action}`, id, { note });
    });
    return presentBooking(booking, 'support', this.clock.now());
  }

  async submit(change, kind, body) {
    const { booking } = change;
    const inventory = (await this.reader.findInventory(booking.id)).filter((item) => !item.deleted);
    assertNoProblems({
      ...validateSubmission(body, { kind, inventory }),
      ...findForeignFields(body, submissionChecks),
    });
    const items = freezeInventory(inventory, body.items);
    const photoUrls = items.flatMap((item) => item.photoUrls);
    await this.assertUploadedBy(booking.tenantId, 'items', photoUrls);

    booking.submittedAt = change.at;
    addCheckEvent(change, { kind, actor: 'tenant', photoUrls, items, note: body.note });
    change.record(`check_${kind}_submitted`, 'tenant', { note: trimmedOrNull(body.note) });
    change.notify(['host'], `check_${kind}_submitted`);
  }

  async confirm(change, body) {
    assertNoProblems({
      ...findProblems(confirmationChecks, body),
      ...findForeignFields(body, confirmationChecks),
    });
    await this.assertUploadedBy(change.booking.hostId, 'photoUrls', body.photoUrls);
    completeCheck(change, { ...body, actor: 'host' });
  }

  async assertUploadedBy(userId, field, urls) {
    const found = await this.media.findOwnershipProblem(userId, urls);
    assertNoProblems(found ? { [field]: found } : {});
  }
}
