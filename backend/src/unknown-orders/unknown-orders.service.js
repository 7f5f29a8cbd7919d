import { Dependencies, Injectable } from '@nestjs/common';
import { isLeftToSupport, problem, SILENT_GATEWAY_HOURS } from '@storage/rules';
import { NIL as FIRST_UUID } from 'uuid';
import { BookingEngine } from '../bookings/engine/booking.engine';
import { recordAnswer } from '../bookings/engine/money-answers';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { pageLimit, toPage } from '../http/paging';
import { badFields, conflict, notFound } from '../http/refusals';
import { UNKNOWN_ORDERS } from '../payments/payment-queue';
import { ReceiptsService } from '../receipts/receipts.service';

const PAGE = `${UNKNOWN_ORDERS} AND id > $2 ORDER BY id LIMIT $3`;

function presentOrder({ key, bookingId, kind, amount, currency, createdAt, result }) {
  const answered = result?.succeeded ? 'paid' : 'failed';
  const status = result ? answered : 'pending';
  return { key, bookingId, kind, amount: Number(amount), currency, status, createdAt };
}

function assertLeftToSupport({ result, createdAt }, now) {
  if (result) throw conflict('already_answered', 'This order has its answer');
  if (!isLeftToSupport(createdAt, now)) {
    throw conflict('too_early', `The gateway has ${SILENT_GATEWAY_HOURS} h to answer first`);
  }
}

/** The way out when the gateway can't say what became of an order: a person looks it up. */
@Injectable()
@Dependencies(BookingEngine, DatabaseService, ReceiptsService, ClockService)
export class UnknownOrdersService {
  constructor(engine, database, receipts, clock) {
    this.engine = engine;
    this.database = database;
    this.receipts = receipts;
    this.clock = clock;
  }

  async list(query) {
    const values = [this.clock.now(), query.cursor ?? FIRST_UUID, pageLimit(query) + 1];
    return toPage(await this.database.query(PAGE, values), query, presentOrder);
  }

  async settle(sender, key, finding) {
    if (finding.outcome === 'succeeded' && !finding.ref) {
      throw badFields({ ref: problem('required', "Give the provider's reference for the order") });
    }
    const order = await this.find(key);
    await this.receipts.once(sender, {
      kind: 'booking',
      request: { key, ...finding },
      run: (receipt) => this.record(order, finding, receipt),
      replay: () => {},
    });
    return presentOrder(await this.find(key));
  }

  async record({ id, key, bookingId }, { agent, outcome, ref }, receipt) {
    const succeeded = outcome === 'succeeded';
    const answer = { succeeded, ref: succeeded ? ref.trim() : null, isLate: true };
    const { result: transfer } = await this.engine.change(bookingId, (change) => {
      const unanswered = change.booking.transfers.find((each) => each.id === id);
      assertLeftToSupport(unanswered, change.now);
      if (outcome !== 'not_received') recordAnswer(change, id, answer);
      change.logSupport(agent, 'order.settle', bookingId, { key, outcome, ref });
      change.keepReceipt(receipt);
      return unanswered;
    });
    if (outcome === 'not_received') await this.engine.askGateway('resend', [transfer]);
  }

  async find(key) {
    const { transfer } = this.database.prisma;
    const order = await transfer.findUnique({ where: { key }, include: { result: true } });
    if (!order) throw notFound('Order');
    return order;
  }
}
