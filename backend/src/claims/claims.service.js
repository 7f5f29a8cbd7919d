import { Dependencies, Injectable } from '@nestjs/common';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { conflict, notFound } from '../http/refusals';
import { ReceiptsService } from '../receipts/receipts.service';
import { roleIn, whereSide } from '../users/sides';
import {
  findBookingIdOf,
  findClaims,
  findDocumentNames,
  toClaim,
  withClaim,
} from './claim-queries';
import { presentClaim, presentClaimSummary } from './claim.presenter';

export function assertNotBlocked(blocker) {
  if (blocker) throw conflict(blocker.code, blocker.message);
}

/** Reads and changes claims, for the tenant's and for support's service. */
@Injectable()
@Dependencies(BookingEngine, DatabaseService, ReceiptsService, ClockService)
export class ClaimsService {
  constructor(engine, database, receipts, clock) {
    this.engine = engine;
    this.database = database;
    this.receipts = receipts;
    this.clock = clock;
  }

  async find(id) {
    const [claim] = await findClaims(this.database, [id]);
    if (!claim) throw notFound('Claim');
    return claim;
  }

  async get(user, id) {
    return this.present(user, await this.find(id));
  }

  async present(user, claim) {
    const role = roleIn(claim, user, 'Claim');
    claim.documentNames = await findDocumentNames(this.database, claim);
    return presentClaim(claim, role, this.clock.now());
  }

  list(user, query) {
    return this.page(
      user,
      { ...whereSide(user.id, query.role), bookingId: query.bookingId },
      query,
    );
  }

  async page(user, filter, query) {
    const rows = await this.database.prisma.claim.findMany({
      ...newestFirst(query, filter),
      select: { id: true },
    });
    const { items: ids, nextCursor } = toPage(rows, query, ({ id }) => id);
    const items = (await findClaims(this.database, ids)).map((claim) =>
      presentClaimSummary(claim, roleIn(claim, user, 'Claim'), this.clock.now()),
    );
    return { items, nextCursor };
  }

  /** Runs `command(change, claim)` inside a change of the claim's booking. → the claim. */
  change(sender, request, command) {
    return this.receipts.once(sender, {
      kind: 'claim',
      request,
      run: (receipt) => this.save(request.id, command, receipt),
      replay: (id) => this.find(id),
    });
  }

  async save(id, command, receipt) {
    const bookingId = await findBookingIdOf(this.database, id);
    if (!bookingId) throw notFound('Claim');
    const changeClaim = async (change) => {
      const claim = toClaim(change.booking.claim);
      await command(change, claim);
      change.keepReceipt(receipt, id);
      return claim;
    };
    return (await this.engine.change(bookingId, changeClaim, withClaim(id))).result;
  }
}
