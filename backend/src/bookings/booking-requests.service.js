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
  validateBookingRequest,
} from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { assertNoProblems, assertNotSuspended, conflict, forbidden } from '../http/refusals';
import { GatewayService } from '../payments/gateway.service';
import { ReceiptsService } from '../receipts/receipts.service';
import { presentBooking } from './booking.presenter';
import { BookingsService } from './bookings.service';
import { expectedPriceChecks } from './dto/booking.dto';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';
import { newBooking, noHistory } from './new-booking';
import { OpenRequestsService } from './open-requests.service';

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

@Injectable()
@Dependencies(
  BookingEngine,
  BookingReader,
  BookingsService,
  OpenRequestsService,
  ClockService,
  ReceiptsService,
  GatewayService,
)
export class BookingRequestsService {
  constructor(engine, reader, bookings, openRequests, clock, receipts, gateway) {
    this.engine = engine;
    this.reader = reader;
    this.bookings = bookings;
    this.openRequests = openRequests;
    this.clock = clock;
    this.receipts = receipts;
    this.paymentLimits = gateway.limits;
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
    const { tenant, listing, hasOverdueRent } = prepared.parties;
    const hasCard = Boolean(tenant.cardRef);
    const [blocker] = findRequestBlockers({ ...tenant, hasCard, hasOverdueRent }, listing);
    if (blocker) throw forbidden(blocker.code, blocker.message);
    assertPriceAsExpected(request, prepared.quote);

    const booking = await this.openRequests.withinLimits(tenant.id, listing.id, (requestNumber) =>
      this.store(prepared, requestNumber, receipt),
    );
    return presentBooking(booking, 'tenant', prepared.now);
  }

  /** Draws another id if this one's reference is taken. */
  async store(prepared, requestNumber, receipt) {
    const columns = { ...newBooking(prepared), requestNumber };
    const related = { ...prepared.parties, ...noHistory() };
    try {
      return await this.engine.create(columns, related, (change) => {
        change.announce(FIRST_MOVE, 'tenant', {}, columns.createdAt);
        change.keepReceipt(receipt);
      });
    } catch (error) {
      if (error.constraint !== 'booking_reference_once') throw error;
      return this.store(prepared, requestNumber, receipt);
    }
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
      ...validateBookingRequest(request, { listing, now, paymentLimits: this.paymentLimits }),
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
