import { Dependencies, Injectable } from '@nestjs/common';
import {
  coverageOf,
  decidedFields,
  describeOutcome,
  findClaimActionBlocker,
  findDecisionBlocker,
  isUndecided,
  validateClaimPayment,
  validateDecision,
} from '@storage/rules';
import { BookingReader } from '../bookings/engine/booking.reader';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { SUPPORT } from '../http/access';
import { assertNoProblems, conflict } from '../http/refusals';
import { presentUserForSupport } from '../users/user.presenter';
import { moveClaim } from './claim-changes';
import { eraseIfOrphaned } from './claim-closure';
import { findNearbyClaims, WITH_CLAIM_FACTS } from './claim-queries';
import { assertNotBlocked, ClaimsService } from './claims.service';

// "Contact" still has the name and email of a deleted tenant who is owed money.
const TENANTS = `
  SELECT id, c."displayName", c.email, "photoUrl", "idStatus", status, roles, "payoutReady",
         "ratingSum", "ratingCount", "createdAt"
  FROM "User" JOIN "Contact" c USING (id) WHERE id = ANY($1)`;

@Injectable()
@Dependencies(ClaimsService, BookingReader, ClockService, DatabaseService)
export class SupportClaimsService {
  constructor(claims, reader, clock, database) {
    this.claims = claims;
    this.reader = reader;
    this.clock = clock;
    this.database = database;
  }

  async list(query) {
    const { status, bookingId, reference, ids } = query;
    const filter = {
      status,
      bookingId,
      reference: reference?.trim().toUpperCase(),
      AND: ids && { id: { in: ids } },
    };
    const page = await this.claims.page(SUPPORT, filter, query);
    return { ...page, items: await this.withTenants(page.items) };
  }

  async get(id) {
    return this.present(await this.claims.find(id));
  }

  /** Also decides again: that answers an open appeal, and is otherwise a correction. */
  decide(sender, id, body) {
    return this.act(sender, { action: 'decide', id, body }, (change, claim) => {
      const { booking, now, at } = change;
      assertNotBlocked(findDecisionBlocker(body, claim));
      assertNoProblems(validateDecision(body, claim, { booking, claims: booking.claims, now }));
      const decided = decidedFields(body, claim);
      const { status, approvedAmount, reason } = decided;
      const settled = !isUndecided(decided) && { decidedAt: at, askedAt: null, underAppeal: false };
      return {
        fields: { ...decided, ...settled },
        event: { type: status, note: reason, amount: approvedAmount },
        logged: { approvedAmount, reason },
      };
    });
  }

  ask(sender, id, body) {
    const note = body.note.trim();
    return this.act(sender, { action: 'ask', id, body }, (change, claim) => {
      assertNotBlocked(findClaimActionBlocker(claim, 'evidence', change.now));
      return {
        fields: { askedAt: change.at },
        event: { type: 'question', note },
        logged: { note },
      };
    });
  }

  recordPayment(sender, id, body) {
    const payment = { amount: body.amount, reference: body.reference.trim() };
    return this.act(sender, { action: 'pay', id, body }, (_change, claim) => {
      if (claim.status !== 'approved') {
        throw conflict('wrong_state', `This claim is ${describeOutcome(claim)}: nothing is owed`);
      }
      assertNoProblems(validateClaimPayment(payment, claim));
      const fields = { paidAmount: claim.paidAmount + payment.amount };
      return { fields, event: { type: 'paid', ...payment }, logged: payment };
    });
  }

  /** `plan(change, claim)` gives the claim's new `fields`, its `event`, and what is `logged`. */
  async act(sender, request, plan) {
    const changed = await this.claims.change(sender, request, (change, claim) => {
      const { fields, event, logged } = plan(change, claim);
      moveClaim(change, claim, fields, { ...event, actor: 'support' });
      eraseIfOrphaned(change, claim);
      change.logSupport(request.body.agent, `claim.${event.type}`, claim.id, logged);
    });
    return this.present(changed);
  }

  async withTenants(claims) {
    const users = await this.database.query(TENANTS, [claims.map(({ tenantId }) => tenantId)]);
    const tenantById = new Map(users.map((user) => [user.id, presentUserForSupport(user)]));
    return claims.map((claim) => ({ ...claim, tenant: tenantById.get(claim.tenantId) }));
  }

  async present(stored) {
    const [claim] = await this.withTenants([await this.claims.present(SUPPORT, stored)]);
    const booking = await this.reader.find(claim.bookingId, WITH_CLAIM_FACTS);
    const { timeline } = await this.reader.find(booking.id);
    return {
      ...claim,
      coverage: coverageOf(booking, this.clock.now()),
      declaredValue: booking.declaredValue,
      checkInAt: booking.checkInAt,
      checkOutAt: booking.checkOutAt,
      checkEvents: await this.reader.findCheckEvents(booking.id),
      sendBacks: timeline
        .filter(({ type }) => type === 'sent_back')
        .map(({ at, detail }) => ({ at, note: detail.note })),
      checkInInventory: booking.checkInItems,
      currentInventory: booking.inventory,
      otherClaims: booking.claims.filter(({ id }) => id !== claim.id),
      nearbyClaims: await findNearbyClaims(this.database, claim, booking),
    };
  }
}
