import { Dependencies, Injectable } from '@nestjs/common';
import {
  findProblems,
  HOUR_MS,
  ITEM_FIELDS,
  itemChecks,
  MAX_ITEMS_PER_BOOKING,
  problem,
} from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { assertNoProblems, badFields, conflict, notFound } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { notify } from '../notifications/notify';
import { ItemChangeDto } from './dto/item.dto';
import {
  columnsOfChange,
  columnsOfDeletion,
  columnsOfNewItem,
  columnsOfReturn,
  presentItem,
} from './item-columns';

const NEVER_SEEN = { name: '', category: '', quantity: 1, value: 0 };
const ONE_VISIT_MS = 12 * HOUR_MS;

const trimmed = (value) => (typeof value === 'string' ? value.trim() : value);

const fieldsIn = (input) =>
  Object.fromEntries(
    ITEM_FIELDS.filter((field) => field in input).map((field) => [field, trimmed(input[field])]),
  );

async function assertRoomForItem(tx, bookingId) {
  if ((await tx.item.count({ where: { bookingId, deleted: false } })) >= MAX_ITEMS_PER_BOOKING) {
    const limit = MAX_ITEMS_PER_BOOKING.toLocaleString('en');
    throw conflict('too_many_items', `A booking can list up to ${limit} items`);
  }
}

/** However many things a visit moves, the host has one notification to read. */
async function tellHostOfStay(tx, bookingId, now) {
  const stay = await tx.booking.findFirst({
    where: { id: bookingId, state: { in: ['active', 'ending'] } },
    select: { hostId: true, listing: { select: { title: true } } },
  });
  if (!stay) return;
  const news = { userId: stay.hostId, bookingId, type: 'inventory_changed' };
  const recent = { ...news, readAt: null, createdAt: { gt: new Date(now - ONE_VISIT_MS) } };
  if ((await tx.notification.count({ where: recent })) > 0) return;
  await notify(tx, { ...news, subject: stay.listing.title, createdAt: now });
}

/** The last write of each field wins. An edit that loses is answered with the item as it stands. */
@Injectable()
@Dependencies(DatabaseService, ClockService, MediaService)
export class ItemEditsService {
  constructor(database, clock, media) {
    this.prisma = database.prisma;
    this.clock = clock;
    this.media = media;
  }

  async save(user, id, input) {
    assertNoProblems(await this.findProblems(user, itemChecks, input));
    const { bookingId, photoUrls, retrieved } = input;
    const fields = fieldsIn({
      ...input,
      photoUrls: photoUrls ?? [],
      retrieved: retrieved ?? false,
    });
    const edit = { bookingId, fields, updatedAt: this.clamp(input.updatedAt) };

    return this.write(user, id, async (standing, now, tx) => {
      // At the same instant a deletion wins, so that a repeated edit can't revive the item.
      if (standing?.deleted && edit.updatedAt <= standing.updatedAt) return undefined;
      if (standing?.bookingId && standing.bookingId !== bookingId) {
        throw badFields({ bookingId: problem('fixed', "An item can't move to another booking") });
      }
      if (standing && !standing.deleted) return columnsOfChange(edit, standing, now);
      await assertRoomForItem(tx, bookingId);
      return columnsOfNewItem(edit, now);
    });
  }

  async change(user, id, input) {
    assertNoProblems(await this.findProblems(user, ItemChangeDto.checks, input));
    const edit = { fields: fieldsIn(input), updatedAt: this.clamp(input.updatedAt) };
    return this.write(user, id, (standing, now) => {
      if (!standing) throw notFound('Item');
      return standing.deleted ? undefined : columnsOfChange(edit, standing, now);
    });
  }

  delete(user, id, updatedAt) {
    const at = this.clamp(updatedAt);
    return this.write(user, id, (standing, now) => columnsOfDeletion(at, standing, now));
  }

  /** A phone whose clock runs ahead must not outvote every edit that follows. */
  clamp(instant) {
    const now = this.clock.now();
    return instant && new Date(instant) < now ? new Date(instant) : now;
  }

  async findProblems(user, checks, input) {
    const problems = findProblems(checks, input);
    const where = { id: input.bookingId, tenantId: user.id };
    if (where.id && !problems.bookingId && (await this.prisma.booking.count({ where })) === 0) {
      problems.bookingId = problem('not_found', 'Choose one of your own bookings');
    }
    const foreign =
      !problems.photoUrls && (await this.media.findOwnershipProblem(user.id, input.photoUrls));
    return foreign ? { ...problems, photoUrls: foreign } : problems;
  }

  write(user, id, findColumns) {
    return this.prisma.$transaction(async (tx) => {
      // One edit per owner at a time. A row lock would miss items that don't exist yet.
      await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${`items:${user.id}`}, 0))`;
      const standing = await tx.item.findUnique({ where: { id } });
      if (standing && standing.ownerId !== user.id) throw notFound('Item');
      const now = this.clock.now();
      const columns = await findColumns(standing, now, tx);
      if (!columns) return presentItem(standing);

      const saved = await tx.item.upsert({
        where: { id, ownerId: user.id },
        create: { id, ownerId: user.id, bookingId: standing?.bookingId, ...NEVER_SEEN, ...columns },
        update: { ...columns, ...columnsOfReturn(columns, standing, now) },
      });
      // Adding an item, retrieving it and bringing it back all write this column.
      if ('retrievedAt' in columns) await tellHostOfStay(tx, saved.bookingId, now);
      return presentItem(saved);
    });
  }
}
