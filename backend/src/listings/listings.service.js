import { Dependencies, Injectable } from '@nestjs/common';
import {
  findListingProblems,
  findTermsProblems,
  hostBlockers,
  publishBlockers,
} from '@storage/rules';
import { wakeOpenRequests } from '../bookings/booking-closure';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import {
  assertNoProblems,
  assertNotSuspended,
  conflict,
  forbidden,
  notFound,
} from '../http/refusals';
import { MediaService } from '../media/media.service';
import { GatewayService } from '../payments/gateway.service';
import { Gazetteer } from '../places/gazetteer';
import { ReceiptsService } from '../receipts/receipts.service';
import { notifyOfAccessChanges } from './access-changes';
import { columnsFor } from './listing-columns';
import { lockListing, saveListing } from './listing-rows';
import { LISTING_FOR_CALLER } from './listing-sql';
import { presentExactListing, presentOwnListing, presentPublicListing } from './listing.presenter';

function assertIsHost(user, listing) {
  if (listing.hostId === user.id) return;
  throw listing.state === 'active'
    ? forbidden('not_host', 'Only its host can change this space')
    : notFound('Listing');
}

function assertPublishable(listing) {
  if (listing.suspendedAt) {
    throw forbidden('listing_suspended', "Support suspended this space, so it can't be published");
  }
  const blockers = publishBlockers(listing, listing.host);
  if (blockers.length === 0) return;
  const refuse = hostBlockers(listing.host).length > 0 ? forbidden : conflict;
  const steps = blockers.map(({ message }) => message).join('. ');
  throw refuse(blockers[0].code, `Not ready to publish. ${steps}`);
}

// Hours that fail their check were never stored, and may nest without end.
const storedHours = ({ accessHours }) =>
  findListingProblems({ accessHours }).accessHours ? undefined : JSON.stringify(accessHours);

@Injectable()
@Dependencies(
  DatabaseService,
  ClockService,
  MediaService,
  Gazetteer,
  ReceiptsService,
  GatewayService,
)
export class ListingsService {
  constructor(database, clock, media, gazetteer, receipts, gateway) {
    this.database = database;
    this.clock = clock;
    this.media = media;
    this.gazetteer = gazetteer;
    this.receipts = receipts;
    this.paymentLimits = gateway.limits;
  }

  async get(user, id) {
    const [listing] = await this.database.query(LISTING_FOR_CALLER, [id, user.id]);
    const isHost = listing?.hostId === user.id;
    if (listing?.hasRunningBooking) {
      return isHost ? presentOwnListing(listing) : presentExactListing(listing);
    }
    if (isHost && listing.state !== 'deleted') return presentOwnListing(listing);
    if (listing?.state === 'active') return presentPublicListing(listing);
    throw notFound('Listing');
  }

  listOwn(user, query) {
    return this.list({ hostId: user.id }, query);
  }

  async list(filter, query) {
    const rows = await this.database.prisma.listing.findMany({
      ...newestFirst(query, { ...filter, state: { not: 'deleted' } }),
      include: { host: true },
    });
    return toPage(rows, query, presentOwnListing);
  }

  create(sender, fields) {
    return this.receipts.once(sender, {
      kind: 'listing',
      request: fields,
      storedAs: () => ({ ...fields, accessHours: storedHours(fields) }),
      run: (receipt) => this.insert(sender, fields, receipt),
      replay: (id) => this.get(sender, id),
    });
  }

  async insert(sender, fields, receipt) {
    assertNoProblems({
      ...findListingProblems(fields, {}, this.paymentLimits),
      ...(await this.findMediaProblems(sender, fields)),
    });
    const columns = columnsFor(fields, {}, this.gazetteer);
    const data = { ...columns, hostId: sender.id, createdAt: this.clock.now() };
    return this.database.prisma.$transaction(async (tx) => {
      const listing = await tx.listing.create({ data, include: { host: true } });
      if (receipt) await tx.receipt.create({ data: { ...receipt, subjectId: listing.id } });
      return presentOwnListing(listing);
    });
  }

  async edit(user, id, changes) {
    const mediaProblems = await this.findMediaProblems(user, changes);
    return this.change(user, id, (listing) => {
      assertNoProblems({
        ...findListingProblems(changes, listing, this.paymentLimits),
        ...mediaProblems,
      });
      return columnsFor(changes, listing, this.gazetteer);
    });
  }

  publish(user, id) {
    return this.change(user, id, (listing) => {
      assertNotSuspended(listing.host);
      assertPublishable(listing);
      assertNoProblems(findTermsProblems(listing, this.paymentLimits));
      return { state: 'active' };
    });
  }

  pause(user, id) {
    return this.change(user, id, ({ state }) => {
      if (state === 'draft') throw conflict('not_published', 'This space is still a draft');
      return { state: 'paused' };
    });
  }

  delete(user, id) {
    return this.database.prisma.$transaction(async (tx) => {
      // Bookings are locked before their listing, as in an accept, so the two can't deadlock.
      await wakeOpenRequests(tx, { listingId: id, hostId: user.id }, this.clock.now());
      const listing = await lockListing(tx, id);
      assertIsHost(user, listing);
      // Its key is freed, so that a form which still holds it makes a new listing.
      await tx.receipt.deleteMany({ where: { senderId: user.id, kind: 'listing', subjectId: id } });
      return saveListing(tx, listing, { state: 'deleted' });
    });
  }

  /** Writes the columns that `decide` returns for the host's locked listing. */
  change(user, id, decide) {
    return this.database.prisma.$transaction(async (tx) => {
      const listing = await lockListing(tx, id);
      assertIsHost(user, listing);
      const saved = await saveListing(tx, listing, decide(listing));
      await notifyOfAccessChanges(tx, listing, saved, this.clock.now());
      return saved;
    });
  }

  async findMediaProblems(user, { mediaUrls }) {
    const isWellFormed = !findListingProblems({ mediaUrls }).mediaUrls;
    const problem = isWellFormed && (await this.media.findOwnershipProblem(user.id, mediaUrls));
    return problem ? { mediaUrls: problem } : {};
  }
}
