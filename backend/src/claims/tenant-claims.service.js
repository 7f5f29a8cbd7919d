import { Dependencies, Injectable } from '@nestjs/common';
import {
  CLAIM_LIMITS,
  findClaimActionBlocker,
  findClaimBlocker,
  trimmedOrNull,
  validateAppeal,
  validateClaim,
  validateEvidence,
} from '@storage/rules';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { BookingReader } from '../bookings/engine/booking.reader';
import { assertNoProblems, conflict, forbidden, notSignedIn } from '../http/refusals';
import { MediaService } from '../media/media.service';
import { ReceiptsService } from '../receipts/receipts.service';
import { roleIn } from '../users/sides';
import { fileClaim, moveClaim } from './claim-changes';
import {
  claimFactsOf,
  WITH_CLAIM_FACTS,
  WITH_CLAIMS,
  WITH_CLAIMS_AND_ITEMS,
} from './claim-queries';
import { assertNotBlocked, ClaimsService } from './claims.service';

const { perBooking, evidenceEntries } = CLAIM_LIMITS;

function assertTenant(booking, user, what) {
  if (roleIn(booking, user, what) !== 'tenant') {
    throw forbidden('tenant_only', "Only the booking's tenant can do that");
  }
  // The account may have been deleted since this request was let in.
  if (booking.tenant.status === 'deleted') throw notSignedIn();
}

const evidenceIn = ({ note, photoUrls, documentUrls }) => ({
  actor: 'tenant',
  note: trimmedOrNull(note),
  photoUrls: photoUrls ?? [],
  documentUrls: documentUrls ?? [],
});

@Injectable()
@Dependencies(ClaimsService, BookingEngine, BookingReader, MediaService, ReceiptsService)
export class TenantClaimsService {
  constructor(claims, engine, reader, media, receipts) {
    this.claims = claims;
    this.engine = engine;
    this.reader = reader;
    this.media = media;
    this.receipts = receipts;
  }

  async facts(user, bookingId) {
    const booking = await this.reader.find(bookingId, WITH_CLAIM_FACTS);
    assertTenant(booking, user, 'Booking');
    return claimFactsOf(booking);
  }

  async file(user, bookingId, body) {
    const namesItems = body.itemIds?.length || body.lines?.length;
    const reading = namesItems ? WITH_CLAIMS_AND_ITEMS : WITH_CLAIMS;
    const claim = await this.receipts.once(user, {
      kind: 'claim',
      request: { bookingId, ...body },
      run: async (receipt) => {
        const command = (change) => this.fileWithin(change, user, body, receipt);
        return (await this.engine.change(bookingId, command, reading)).result;
      },
      replay: (id) => this.claims.find(id),
    });
    return this.claims.present(user, claim);
  }

  async fileWithin(change, user, body, receipt) {
    const { booking, now } = change;
    assertTenant(booking, user, 'Booking');
    assertNotBlocked(findClaimBlocker(booking, now));
    if (booking.claims.length >= perBooking) {
      throw conflict('too_many_claims', `A booking can have up to ${perBooking} claims`);
    }
    const context = { booking, now, ...claimFactsOf(booking) };
    await this.assertValid(user, body, validateClaim(body, context));
    const claim = fileClaim(change, body, context);
    change.keepReceipt(receipt, claim.id);
    return claim;
  }

  addEvidence(user, id, body) {
    return this.act(user, { action: 'evidence', id, body }, async (change, claim) => {
      await this.assertValid(user, body, validateEvidence(body));
      const earlier = claim.timeline.filter(({ type }) => type === 'evidence_added');
      // A question can always be answered.
      if (earlier.length >= evidenceEntries && !claim.askedAt) {
        throw conflict('evidence_full', `Evidence can be added ${evidenceEntries} times`);
      }
      moveClaim(change, claim, { askedAt: null }, { ...evidenceIn(body), type: 'evidence_added' });
    });
  }

  appeal(user, id, body) {
    return this.act(user, { action: 'appeal', id, body }, async (change, claim) => {
      await this.assertValid(user, body, validateAppeal(body));
      const fields = { appealedAt: change.at, underAppeal: true };
      moveClaim(change, claim, fields, { ...evidenceIn(body), type: 'appealed' });
    });
  }

  withdraw(user, id) {
    return this.act(user, { action: 'withdraw', id }, (change, claim) => {
      const fields = { status: 'rejected', withdrawnAt: change.at, askedAt: null };
      moveClaim(change, claim, fields, { type: 'withdrawn', actor: 'tenant' });
    });
  }

  async act(user, request, command) {
    const changed = await this.claims.change(user, request, (change, claim) => {
      assertTenant(change.booking, user, 'Claim');
      assertNotBlocked(findClaimActionBlocker(claim, request.action, change.now));
      return command(change, claim);
    });
    return this.claims.present(user, changed);
  }

  /** Adds the one check that needs the database, so that all problems still come at once. */
  async assertValid(user, body, problems) {
    const wellFormed = ['photoUrls', 'documentUrls'].filter((field) => !problems[field]);
    const files = Object.fromEntries(wellFormed.map((field) => [field, body[field]]));
    assertNoProblems({ ...problems, ...(await this.media.findOwnershipProblems(user.id, files)) });
  }
}
