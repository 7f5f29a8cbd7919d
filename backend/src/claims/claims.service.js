import { Dependencies, Injectable } from '@nestjs/common';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { notFound } from '../http/refusals';
import { ReceiptsService } from '../receipts/receipts.service';
import { roleIn, whereSide } from '../users/sides';
import { withdrawUndecidedClaims } from './claim-changes';
import { findClaim, findClaims } from './claim-queries';
import { presentClaim, presentClaimSummary } from './claim.presenter';

@Injectable()
@Dependencies(BookingEngine, DatabaseService, ReceiptsService)
export class ClaimsService {
  constructor(engine, database, receipts) {
    this.engine = engine;
    this.database = database;
    this.receipts = receipts;
    engine.onDeadline('withdraw-claims', (change) => withdrawUndecidedClaims(change, database));
  }

  async find(id) {
    const claim = await findClaim(this.database, id);
    if (!claim) throw notFound('Claim');
    return claim;
  }

  async get(user, id) {
    const claim = await this.find(id);
    return presentClaim(claim, roleIn(claim, user, 'Claim'));
  }

  list(user, query) {
    const where = { ...whereSide(user.id, query.role), bookingId: query.bookingId };
    return this.page(where, query, (claim) => roleIn(claim, user, 'Claim'));
  }

  async page(filter, query, roleOf) {
    const ids = await this.database.prisma.claim.findMany({
      ...newestFirst(query, filter),
      select: { id: true },
    });
    const claims = await findClaims(
      this.database,
      ids.map(({ id }) => id),
    );
    return toPage(claims, query, (claim) => presentClaimSummary(claim, roleOf(claim)));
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
    const { bookingId } = await this.find(id);
    const { result } = await this.engine.change(
      bookingId,
      async (change) => {
        const claim = change.written('Claim').find((row) => row.id === id) ?? (await this.find(id));
        await command(change, claim);
        change.keepReceipt(receipt, id);
        return claim;
      },
      { withHistory: false },
    );
    return result;
  }
}
