import { Dependencies, Injectable } from '@nestjs/common';
import { isUuid, problem } from '@storage/rules';
import { v7 as newId } from 'uuid';
import { DatabaseService } from '../database/database.service';
import { pageLimit } from '../http/paging';
import { assertNotSuspended, badFields, notFound } from '../http/refusals';
import { whereSide } from '../users/sides';
import { presentThread, WITH_PARTIES } from './thread.presenter';

const badField = (field, code, message) => badFields({ [field]: problem(code, message) });

@Injectable()
@Dependencies(DatabaseService)
export class ThreadsService {
  constructor(database) {
    this.prisma = database.prisma;
  }

  /** Returns the one thread of this listing and tenant, starting it if need be. */
  async open(user, { listingId, tenantId: otherTenantId }) {
    const pair = { listingId, tenantId: otherTenantId ?? user.id };
    const where = { ...pair, ...whereSide(user.id) };
    if ((await this.prisma.thread.count({ where })) === 0) await this.start(user, pair);
    return this.presentOne(await this.prisma.thread.findFirst({ where, ...WITH_PARTIES }));
  }

  async get(user, id) {
    return this.presentOne(await this.findOwn(user, id));
  }

  async findOwn(user, id) {
    const where = { id, ...whereSide(user.id) };
    const thread = isUuid(id) && (await this.prisma.thread.findFirst({ where, ...WITH_PARTIES }));
    if (!thread) throw notFound('Conversation');
    return thread;
  }

  /** Latest activity first. */
  async list(user, query) {
    const rows = await this.prisma.thread.findMany({
      where: { ...whereSide(user.id), ...(query.cursor && { latestId: { lt: query.cursor } }) },
      orderBy: { latestId: 'desc' },
      take: pageLimit(query) + 1,
      ...WITH_PARTIES,
    });
    const shown = rows.slice(0, pageLimit(query));
    return {
      items: await this.present(shown),
      nextCursor: rows.length > shown.length ? shown.at(-1).latestId : null,
    };
  }

  /** Anyone may ask about a space on offer. Otherwise the two must share a booking. */
  async start(user, pair) {
    assertNotSuspended(user);
    const listing = await this.prisma.listing.findUnique({
      where: { id: pair.listingId },
      select: { hostId: true, state: true, host: { select: { status: true } } },
    });
    const hasBooked = (await this.prisma.booking.count({ where: pair })) > 0;
    const isOnOffer = listing?.state === 'active' && listing.host.status === 'active';

    if (pair.tenantId !== user.id) {
      if (listing?.hostId !== user.id || !hasBooked) {
        throw badField('tenantId', 'not_found', 'Choose someone who has booked your space');
      }
    } else if (listing?.hostId === user.id) {
      throw badField('listingId', 'own_listing', 'This is your own space');
    } else if (!isOnOffer && !hasBooked) {
      throw badField('listingId', 'not_found', 'This space is no longer available');
    }

    const id = newId();
    await this.prisma.thread.createMany({
      data: { id, latestId: id, hostId: listing.hostId, ...pair },
      skipDuplicates: true,
    });
  }

  async present(threads) {
    const where = { id: { in: threads.map(({ latestId }) => latestId) } };
    const messages = await this.prisma.message.findMany({ where });
    const byId = new Map(messages.map((message) => [message.id, message]));
    return threads.map((thread) => presentThread(thread, byId.get(thread.latestId)));
  }

  async presentOne(thread) {
    const [presented] = await this.present([thread]);
    return presented;
  }
}
