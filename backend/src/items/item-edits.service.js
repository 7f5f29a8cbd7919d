import { Dependencies, Injectable } from '@nestjs/common';
import { findProblems, itemChecks, MAX_ITEMS_PER_BOOKING, problem } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { assertNoProblems, badFields, conflict, notFound } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { presentItem } from './item.presenter';

const NEVER_SEEN = { name: '', category: '', quantity: 1, value: 0 };

// At the same instant a deletion wins, so that a repeated edit can't revive the item.
const isOverruled = (edit, standing) =>
  standing.deleted ? edit.updatedAt <= standing.updatedAt : edit.updatedAt < standing.updatedAt;

async function assertFitsBooking(tx, { bookingId }, standing) {
  if (standing?.bookingId && standing.bookingId !== bookingId) {
    throw badFields({ bookingId: problem('fixed', "An item can't move to another booking") });
  }
  if (standing && !standing.deleted) return;
  if ((await tx.item.count({ where: { bookingId, deleted: false } })) >= MAX_ITEMS_PER_BOOKING) {
    const limit = MAX_ITEMS_PER_BOOKING.toLocaleString('en');
    throw conflict('too_many_items', `A booking can list up to ${limit} items`);
  }
}

/** The last write wins by `updatedAt`. An edit that loses is answered with the item as it stands. */
@Injectable()
@Dependencies(DatabaseService, ClockService, MediaService)
export class ItemEditsService {
  constructor(database, clock, media) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.media = media;
  }

  async save(user, id, input) {
    assertNoProblems(await this.findProblems(user, input));
    return this.apply(user, id, {
      bookingId: input.bookingId,
      name: input.name.trim(),
      category: input.category.trim(),
      quantity: input.quantity,
      value: input.value,
      photoUrls: input.photoUrls ?? [],
      retrieved: input.retrieved ?? false,
      deleted: false,
      updatedAt: this.clamp(input.updatedAt),
    });
  }

  delete(user, id, updatedAt) {
    return this.apply(user, id, { deleted: true, updatedAt: this.clamp(updatedAt) });
  }

  /** A phone whose clock runs ahead must not outvote every edit that follows. */
  clamp(instant) {
    const now = this.clock.now();
    return instant && new Date(instant) < now ? new Date(instant) : now;
  }

  async findProblems(user, input) {
    const problems = findProblems(itemChecks, input);
    const where = { id: input.bookingId, tenantId: user.id };
    if (!problems.bookingId && (await this.prisma.booking.count({ where })) === 0) {
      problems.bookingId = problem('not_found', 'Choose one of your own bookings');
    }
    const foreign =
      !problems.photoUrls && (await this.media.findOwnershipProblem(user.id, input.photoUrls));
    return foreign ? { ...problems, photoUrls: foreign } : problems;
  }

  apply(user, id, edit) {
    return this.prisma.$transaction(async (tx) => {
      // One edit per owner at a time. A row lock would miss items that don't exist yet.
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${`items:${user.id}`}, 0))`;
      const standing = await tx.item.findUnique({ where: { id } });
      if (standing && standing.ownerId !== user.id) throw notFound('Item');
      if (standing && isOverruled(edit, standing)) return presentItem(standing);
      if (!edit.deleted) await assertFitsBooking(tx, edit, standing);

      const saved = await tx.item.upsert({
        where: { id, ownerId: user.id },
        create: { id, ownerId: user.id, ...NEVER_SEEN, ...edit },
        update: edit,
      });
      return presentItem(saved);
    });
  }
}
