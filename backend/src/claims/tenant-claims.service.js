import { Dependencies, Injectable } from '@nestjs/common';
import {
  CLAIM_LIMITS,
  describeOutcome,
  findClaimBlocker,
  isUndecided,
  trimmedOrNull,
  validateClaim,
  validateEvidence,
} from '@storage/rules';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { assertNoProblems, conflict, forbidden } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { ReceiptsService } from '../receipts/receipts.service';
import { roleIn } from '../users/sides';
import { fileClaim, recordClaimEvent, withdrawClaim } from './claim-changes';
import { ClaimEvidenceService } from './claim-evidence.service';
import { presentClaim } from './claim.presenter';
import { ClaimsService } from './claims.service';

function assertTenant(role) {
  if (role !== 'tenant') throw forbidden('tenant_only', "Only the booking's tenant can do that");
}

@Injectable()
@Dependencies(ClaimsService, ClaimEvidenceService, BookingEngine, MediaService, ReceiptsService)
export class TenantClaimsService {
  constructor(claims, evidence, engine, media, receipts) {
    this.claims = claims;
    this.evidence = evidence;
    this.engine = engine;
    this.media = media;
    this.receipts = receipts;
  }

  file(user, bookingId, body) {
    return this.receipts.once(user, {
      kind: 'claim',
      request: { ...body, bookingId },
      run: async (receipt) => {
        const command = (change) => this.fileWithin(change, user, body, receipt);
        return (await this.engine.change(bookingId, command, { withHistory: false })).result;
      },
      replay: (id) => this.claims.get(user, id),
    });
  }

  async fileWithin(change, user, body, receipt) {
    const { booking, now } = change;
    assertTenant(roleIn(booking, user, 'Booking'));
    const blocker = findClaimBlocker(booking, now);
    if (blocker) throw conflict(blocker.code, blocker.message);

    const items = await this.evidence.itemsNamed(booking.id, body.itemIds);
    const knownItemIds = items.map(({ id }) => id);
    await this.assertValid(user, body, validateClaim(body, { booking, now, knownItemIds }));
    const claim = fileClaim(change, {
      amount: body.amount,
      description: body.description.trim(),
      photoUrls: body.photoUrls,
      incidentDate: body.incidentDate,
      cause: body.cause ?? null,
      items,
      policeReference: trimmedOrNull(body.policeReference),
    });
    change.keepReceipt(receipt, claim.id);
    return presentClaim(claim, 'tenant');
  }

  addEvidence(user, id, body) {
    return this.changeUndecided(user, { action: 'evidence', id, body }, async (change, claim) => {
      await this.assertValid(user, body, validateEvidence(body));
      const evidence = { note: trimmedOrNull(body.note), photoUrls: body.photoUrls ?? [] };
      const earlier = claim.timeline.filter(({ type }) => type === 'evidence_added');
      const last = earlier.at(-1);
      // The same evidence again is a retry after a lost reply.
      if (last?.note === evidence.note && `${last.photoUrls}` === `${evidence.photoUrls}`) return;
      if (earlier.length >= CLAIM_LIMITS.evidenceEntries) {
        throw conflict(
          'evidence_full',
          `Evidence can be added ${CLAIM_LIMITS.evidenceEntries} times`,
        );
      }
      recordClaimEvent(change, claim, { ...evidence, type: 'evidence_added', actor: 'tenant' });
    });
  }

  withdraw(user, id) {
    return this.changeUndecided(user, { action: 'withdraw', id }, withdrawClaim);
  }

  async changeUndecided(user, request, command) {
    const changed = await this.claims.change(user, request, (change, claim) => {
      assertTenant(roleIn(claim, user, 'Claim'));
      if (!isUndecided(claim)) {
        throw conflict('claim_decided', `This claim is already ${describeOutcome(claim)}`);
      }
      return command(change, claim);
    });
    return presentClaim(changed, 'tenant');
  }

  /** Adds the one check that needs the database, so that all problems still come at once. */
  async assertValid(user, body, problems) {
    const photoProblem =
      problems.photoUrls ?? (await this.media.findOwnershipProblem(user.id, body.photoUrls ?? []));
    assertNoProblems(photoProblem ? { ...problems, photoUrls: photoProblem } : problems);
  }
}
