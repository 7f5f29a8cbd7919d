import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_OWN_FAILURES_A_DAY, OPEN_STATES, problem, retryTimeAfter } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { badFields, conflict, notFound, notSignedIn, Refusal } from '../http/refusals';
import { notify } from '../notifications/notify';
import { lockUser } from '../users/lock-user';
import { GatewayService } from './gateway.service';
import { describeTotal, openSumsOf, unpaidRentOf, wakeBookingsWithOpen } from './open-sums';

// One try orders a charge for each unpaid month. One that has no answer yet may still fail.
const OWN_FAILURES = `
  SELECT count(DISTINCT (t."bookingId", t."createdAt")) AS failures
  FROM "Transfer" t LEFT JOIN "TransferResult" r USING (id)
  WHERE t."userId" = $1 AND t.kind = 'charge' AND NOT t.scheduled AND r.succeeded IS NOT TRUE
    AND t."createdAt" > $2::timestamptz - interval '24 hours'`;

const refuseToken = (what) =>
  badFields({ token: problem('not_accepted', `The payment service did not accept this ${what}`) });

const presentCard = ({ id, brand, last4 }, defaultId) => ({
  id,
  brand,
  last4,
  isDefault: id === defaultId,
});

/** The account may have been deleted while the gateway was asked. */
async function lockOwner(tx, id) {
  const user = await lockUser(tx, id);
  if (user.status === 'deleted') throw notSignedIn();
  return user;
}

async function explainNeedForCard(tx, userId) {
  const rent = await openSumsOf(tx, userId, ['rent']);
  if (rent.length > 0) return `You owe ${describeTotal(rent)} in rent. Pay it, or add another card`;
  if (await tx.booking.count({ where: { tenantId: userId, state: { in: OPEN_STATES } } })) {
    return 'Your bookings need a card. Add another one first';
  }
}

/** Cards and the payout account. The gateway holds their numbers, and we hold its references. */
@Injectable()
@Dependencies(GatewayService, DatabaseService, ClockService)
export class PaymentMethodsService {
  constructor(gateway, database, clock) {
    this.gateway = gateway;
    this.database = database;
    this.prisma = database.prisma;
    this.clock = clock;
  }

  /** Each unpaid month that has no try to come gets one more. */
  async saveCard({ id: userId }, { token }) {
    const saved = await this.gateway.save('saveCard', { userId, token }, ['ref', 'brand', 'last4']);
    if (!saved) throw refuseToken('card');
    const { ref: providerRef, brand, last4, customerId } = saved;
    const now = this.clock.now();
    const card = await this.prisma.$transaction(async (tx) => {
      const owing = await wakeBookingsWithOpen(tx, userId, ['rent'], now);
      await tx.payment.updateMany({
        where: { ...unpaidRentOf(owing), retryAt: null },
        data: { retryAt: new Date(retryTimeAfter(now)) },
      });
      await lockOwner(tx, userId);
      const paymentCustomerId = customerId?.toString();
      await tx.user.update({ where: { id: userId }, data: { paymentCustomerId } });
      return tx.card.create({ data: { userId, providerRef, brand, last4, createdAt: now } });
    });
    return presentCard(card, card.id);
  }

  async listCards({ id: userId }, query) {
    const cards = await this.prisma.card.findMany(newestFirst(query, { userId }));
    return toPage(cards, query, (card) => presentCard(card, query.cursor ? null : cards[0].id));
  }

  removeCard({ id: userId }, id) {
    return this.prisma.$transaction(async (tx) => {
      await lockOwner(tx, userId);
      const { count } = await tx.card.deleteMany({ where: { id, userId } });
      if (count === 0) throw notFound('Card');
      if (await tx.card.count({ where: { userId } })) return;
      const need = await explainNeedForCard(tx, userId);
      if (need) throw conflict('card_in_use', need);
    });
  }

  async cardRefOf(userId, id) {
    const card = await this.prisma.card.findFirst({ where: { id, userId } });
    if (!card)
      throw badFields({ cardId: problem('unknown_card', 'Choose one of your saved cards') });
    return card.providerRef;
  }

  /** Card networks fine a merchant for declined charges that are repeated without end. */
  async assertMayTry(userId, now) {
    const [{ failures }] = await this.database.query(OWN_FAILURES, [userId, now]);
    if (failures < MAX_OWN_FAILURES_A_DAY) return;
    const message = `${MAX_OWN_FAILURES_A_DAY} payments have failed in a day. Try again tomorrow`;
    throw new Refusal(429, 'too_many_tries', message);
  }

  /** All that the host is owed is tried at once. */
  async savePayoutAccount({ id: userId }, { token }) {
    const saved = await this.gateway.save('savePayoutAccount', { userId, token }, ['ref']);
    if (!saved) throw refuseToken('account');
    const account = { payoutAccountId: saved.ref, payoutReady: true };
    const now = this.clock.now();
    await this.prisma.$transaction(async (tx) => {
      await wakeBookingsWithOpen(tx, userId, ['payout'], now);
      const { payoutReady: hadOne } = await lockOwner(tx, userId);
      const data = { ...account, payoutAccountSavedAt: now };
      await tx.user.update({ where: { id: userId }, data });
      if (hadOne) await notify(tx, { userId, type: 'payout_account_changed', createdAt: now });
    });
    return account;
  }
}
