import { Dependencies, Injectable } from '@nestjs/common';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { notify } from '../notifications/notify';
import { supportAction } from '../support/support-log';
import { lockListing, saveListing } from './listing-rows';
import { presentOwnListing } from './listing.presenter';
import { ListingsService } from './listings.service';

@Injectable()
@Dependencies(ListingsService, DatabaseService, ClockService)
export class SupportListingsService {
  constructor(listings, database, clock) {
    this.listings = listings;
    this.database = database;
    this.clock = clock;
  }

  list({ hostId, title, ...query }) {
    const titled = title && { contains: title.trim(), mode: 'insensitive' };
    return this.listings.list({ hostId, title: titled }, query);
  }

  suspend(id, agent) {
    return this.database.prisma.$transaction(async (tx) => {
      const listing = await lockListing(tx, id);
      if (listing.suspendedAt) return presentOwnListing(listing);
      const at = this.clock.now();
      await tx.supportAction.create({
        data: supportAction({ agent, action: 'suspend_listing', subjectId: id, at }),
      });
      await notify(tx, {
        userId: listing.hostId,
        type: 'listing_suspended',
        subject: listing.title,
        createdAt: at,
      });
      const state = listing.state === 'active' ? 'paused' : listing.state;
      return saveListing(tx, listing, { state, suspendedAt: at });
    });
  }
}
