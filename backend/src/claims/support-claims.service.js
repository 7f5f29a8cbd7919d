import { Dependencies, Injectable } from '@nestjs/common';
import {
  canMoveClaim,
  coverageOf,
  describeOutcome,
  trimmedOrNull,
  validateDecision,
} from '@storage/rules';
import { BookingReader } from '../bookings/engine/booking.reader';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { assertNoProblems, conflict } from '../http/refusals';
import { presentUserForSupport } from '../users/user.presenter';
import { moveClaim } from './claim-changes';
import { ClaimEvidenceService } from './claim-evidence.service';
import { presentClaim } from './claim.presenter';
import { ClaimsService } from './claims.service';

@Injectable()
@Dependencies(ClaimsService, ClaimEvidenceService, BookingReader, ClockService, DatabaseService)
export class SupportClaimsService {
  constructor(claims, evidence, reader, clock, database) {
    this.claims = claims;
    this.evidence = evidence;
    this.reader = reader;
    this.clock = clock;
    this.prisma = database.prisma;
  }

  list(query) {
    const { status, bookingId, reference } = query;
    const filter = { status, bookingId, reference: reference?.trim().toUpperCase() };
    return this.claims.page(filter, query, () => 'support');
  }

  async get(id) {
    return this.present(await this.claims.find(id));
  }

  async decide(sender, id, body) {
    const { agent, ...decision } = body;
    const request = { action: 'decide', id, body };
    const decided = await this.claims.change(sender, request, (change, claim) => {
      const { status } = decision;
      if (!canMoveClaim(claim, status)) {
        const order = 'It goes from open to reviewing, then to approved or rejected';
        throw conflict('wrong_state', `This claim is ${describeOutcome(claim)}. ${order}`);
      }
      assertNoProblems(validateDecision(decision, claim));
      const approvedAmount =
        status === 'approved' ? (decision.approvedAmount ?? claim.amount) : null;
      const reason = trimmedOrNull(decision.reason);
      const event = { type: status, actor: 'support', note: reason };
      moveClaim(change, claim, { status, approvedAmount, reason }, event);
      change.logSupport(agent, `claim.${status}`, id, { approvedAmount, reason });
    });
    return this.present(decided);
  }

  async present(claim) {
    const booking = await this.reader.find(claim.bookingId);
    const tenant = await this.prisma.user.findUnique({ where: { id: claim.tenantId } });
    const { declaredValue, checkInAt, checkOutAt, checkEvents } = booking;
    return {
      ...presentClaim(claim, 'support'),
      ...(await this.evidence.inventoriesOf(claim.bookingId)),
      tenant: presentUserForSupport(tenant),
      coverage: coverageOf(booking, this.clock.now()),
      declaredValue,
      checkInAt,
      checkOutAt,
      checkEvents,
    };
  }
}
