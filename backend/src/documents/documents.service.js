import { Dependencies, Injectable } from '@nestjs/common';
import { presentBooking } from '../bookings/booking.presenter';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { BookingReader } from '../bookings/engine/booking.reader';
import { ClaimsService } from '../claims/claims.service';
import { SupportClaimsService } from '../claims/support-claims.service';
import { ClockService } from '../clock/clock.service';
import { conflict } from '../http/refusals';
import { roleIn } from '../users/sides';
import { claimFile, supportCopy } from './claim-file';
import { DocumentRenderer } from './document.renderer';
import { proofOfCover } from './proof-of-cover';
import { statement } from './statement';

/** A document is made from the API's own reply to its reader, so it can show no more than that. */
@Injectable()
@Dependencies(
  DocumentRenderer,
  BookingReader,
  BookingEngine,
  ClaimsService,
  SupportClaimsService,
  ClockService,
)
export class DocumentsService {
  constructor(renderer, reader, engine, claims, supportClaims, clock) {
    this.renderer = renderer;
    this.reader = reader;
    this.engine = engine;
    this.claims = claims;
    this.supportClaims = supportClaims;
    this.clock = clock;
  }

  async statement(user, bookingId) {
    const { booking, transfers } = await this.readBooking(user, bookingId);
    return this.render('Statement', booking, statement(booking, transfers));
  }

  async proofOfCover(user, bookingId) {
    const { booking } = await this.readBooking(user, bookingId);
    if (!booking.checkInAt) {
      throw conflict('not_covered', 'There is no cover until the host confirms the check-in');
    }
    return this.render('Proof of cover', booking, proofOfCover(booking));
  }

  async claimFile(user, claimId) {
    const claim = await this.claims.get(user, claimId);
    const { booking } = await this.readBooking(user, claim.bookingId);
    return this.render('Claim file', booking, claimFile(claim), claim.reference);
  }

  async supportCopy(support, claimId) {
    const claim = await this.supportClaims.get(claimId);
    const { booking } = await this.readBooking(support, claim.bookingId);
    return this.render("Claim file, support's copy", booking, supportCopy(claim), claim.reference);
  }

  async readBooking(user, id) {
    const stored = await this.reader.find(id);
    const role = roleIn(stored, user, 'Booking');
    const current = await this.engine.upToDate(stored);
    return {
      booking: presentBooking(current, role, this.clock.now()),
      transfers: current.transfers,
    };
  }

  render(title, booking, content, reference = booking.reference) {
    return this.renderer.render({ title, reference, booking, content });
  }
}
