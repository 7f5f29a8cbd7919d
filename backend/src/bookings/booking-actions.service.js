import { Dependencies, Injectable } from '@nestjs/common';
import { ClockService } from '../clock/clock.service';
import { MediaService } from '../media/media.service';
import { GatewayService } from '../payments/gateway.service';
import { PaymentMethodsService } from '../payments/payment-methods.service';
import { ReceiptsService } from '../receipts/receipts.service';
import { roleIn } from '../users/sides';
import { CHECK_ACTIONS } from './actions/check-actions';
import { MONEY_ACTIONS } from './actions/money-actions';
import { PROPOSAL_ACTIONS } from './actions/proposal-actions';
import { STAY_ACTIONS } from './actions/stay-actions';
import { presentBooking } from './booking.presenter';
import { BookingsService } from './bookings.service';
import { BookingEngine } from './engine/booking.engine';
import { BookingReader } from './engine/booking.reader';

/**
 * action → (change, { sender, role, body, before, ...services }) => the event's detail.
 * An action that does no more than its row says needs no handler.
 */
const HANDLERS = { ...STAY_ACTIONS, ...CHECK_ACTIONS, ...PROPOSAL_ACTIONS, ...MONEY_ACTIONS };

/** Carries out any action of the process table, for either side or for support. */
@Injectable()
@Dependencies(
  BookingEngine,
  BookingReader,
  BookingsService,
  ReceiptsService,
  MediaService,
  ClockService,
  PaymentMethodsService,
  GatewayService,
)
export class BookingActionsService {
  constructor(engine, reader, bookings, receipts, media, clock, paymentMethods, gateway) {
    this.engine = engine;
    this.bookings = bookings;
    this.receipts = receipts;
    this.clock = clock;
    this.services = { reader, media, paymentMethods, paymentLimits: gateway.limits };
  }

  perform(action, sender, id, body = {}) {
    return this.receipts.once(sender, {
      kind: 'booking',
      request: { action, id, body },
      run: (receipt) => this.change(id, action, { ...this.services, sender, body }, receipt),
      replay: () => this.bookings.get(sender, id),
    });
  }

  async change(id, action, context, receipt) {
    const { agent, note } = context.body;
    const { booking, result } = await this.engine.change(id, async (change) => {
      const role = roleIn(change.booking, context.sender, 'Booking');
      const before = { ...change.booking };
      const handle = () => HANDLERS[action]?.(change, { ...context, role, before });
      await change.moveWith(action, role, handle);
      if (role === 'support') change.logSupport(agent, `booking.${action}`, id, { note });
      change.keepReceipt(receipt);
      return role;
    });
    return presentBooking(booking, result, this.clock.now());
  }
}
