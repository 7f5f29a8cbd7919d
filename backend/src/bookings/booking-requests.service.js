import { Dependencies, Injectable } from '@nestjs/common';
import {
  coverageOf,
  findProblems,
  findRequestBlockers,
  FIRST_MOVE,
  formatMoney,
  freeArea,
  isAbsent,
  isUuid,
  priceBooking,
  toIso,
  validateBookingRequest,
} from '@storage/rules';
import { v7 as newId } from 'uuid';
import { ClockService } from '../clock/clock.service';
import { assertNoProblems, assertNotSuspended, conflict, forbidden } from '../http/refusals';
import { ReceiptsService } from '../receipts/receipts.service';
import { presentBooking } from './booking.presenter';
import { BookingsService } from './bookings.service';
import { expectedPriceChecks } from './dto/booking.dto';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';

const LISTED_STATES = ['active', 'paused'];

function assertPriceAsExpected({ expectedMonthlyPrice, expectedCurrency }, quote) {
  const differs = (expected, actual) => !isAbsent(expected) && expected !== actual;
  if (
    differs(expectedMonthlyPrice, quote.monthlyPrice) ||
    differs(expectedCurrency, quote.currency)
  ) {
    const price = formatMoney(quote.monthlyPrice, quote.currency);
    throw conflict(
      'price_changed',
      `The price has changed to ${price} a month. Check it and send again`,
    );
  }
}

const newBooking = ({ request, parties, quote, now }) => ({
  id: newId(),
  listingId: parties.listing.id,
  tenantId: parties.tenant.id,
  hostId: parties.host.id,
  state: 'requested',
  areaM2: request.areaM2,
  holdsArea: false,
  startDate: request.startDate,
  endDate: request.endDate ?? null,
  timeZone: parties.listing.timeZone,
  currency: quote.currency,
  pricePerM2Month: parties.listing.pricePerM2Month,
  monthlyPrice: quote.monthlyPrice,
  feeAmount: quote.feeAmount,
  declaredValue: request.declaredValue,
  coverageLimit: quote.coverage.limit,
  claimsReserved: 0,
  claimsApproved: 0,
  hostAcceptedAt: null,
  acceptedAt: null,
  submittedAt: null,
  sentBackAt: null,
  checkInAt: null,
  checkOutAt: null,
  createdAt: toIso(now),
  version: 0,
});

const noHistory = () => ({
  payments: [],
  transfers: [],
  ratings: [],
  timeline: [],
  checkEvents: [],
});

@Injectable()
@Dependencies(BookingEngine, BookingReader, BookingsService, ClockService, ReceiptsService)
export class BookingRequestsService {
  constructor(engine, reader, bookings, clock, receipts) {
    this.engine = engine;
    this.reader = reader;
    this.bookings = bookings;
    this.clock = clock;
    this.receipts = receipts;
  }

  async quote(user, request) {
    return (await this.prepare(user, request)).quote;
  }

  request(sender, request) {
    return this.receipts.once(sender, {
      kind: 'booking',
      request,
      run: (receipt) => this.create(sender, request, receipt),
      replay: (id) => this.bookings.get(sender, id),
    });
  }

  async create(user, request, receipt) {
    assertNotSuspended(user);
    const prepared = await this.prepare(user, request);
    const { tenant, listing } = prepared.parties;
    const [blocker] = findRequestBlockers({ ...tenant, hasCard: Boolean(tenant.cardRef) }, listing);
    if (blocker) throw forbidden(blocker.code, blocker.message);
    assertPriceAsExpected(request, prepared.quote);

    const related = { ...prepared.parties, ...noHistory() };
    const booking = await this.engine.create(newBooking(prepared), related, (change) => {
      change.announce(FIRST_MOVE, 'tenant', {}, change.booking.createdAt);
      change.keepReceipt(receipt);
    });
    return presentBooking(booking, 'tenant', prepared.now);
  }

  async prepare(user, request) {
    const { listingId, areaM2, declaredValue } = request;
    const parties = isUuid(listingId)
      ? await this.reader.findParties(listingId, user.id)
      : undefined;
    const listing = LISTED_STATES.includes(parties?.listing.state)
      ? { ...parties.listing, freeAreaM2: freeArea(parties.listing) }
      : undefined;
    const now = this.clock.now();
    assertNoProblems({
      ...validateBookingRequest(request, { listing, now }),
      ...findProblems(expectedPriceChecks, request),
    });
    if (listing.state !== 'active' || listing.suspendedAt || parties.host.status !== 'active') {
      throw conflict('listing_unavailable', "This space isn't taking requests at the moment");
    }
    const { currency, pricePerM2Month } = listing;
    const coverage = coverageOf({ currency, declaredValue }, now);
    return {
      request,
      parties,
      now,
      quote: { ...priceBooking(areaM2, pricePerM2Month), currency, coverage },
    };
  }
}
