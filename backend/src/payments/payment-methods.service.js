import { Dependencies, Injectable } from '@nestjs/common';
import { OPEN_STATES, problem } from '@storage/rules';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { newestFirst, toPage } from '../http/paging';
import { badFields, conflict, notFound } from '../http/refusals';
import { GatewayService } from './gateway.service';

const refuseToken = (what) =>
  badFields({ token: problem('not_accepted', `The payment service did not accept this ${what}`) });

const presentCard = ({ id, brand, last4 }, defaultId) => ({
  id,
  brand,
  last4,
  isDefault: id === defaultId,
});

/** Cards and the payout account. The gateway holds their numbers, and we hold its references. */
@Injectable()
@Dependencies(GatewayService, DatabaseService, ClockService)
export class PaymentMethodsService {
  constructor(gateway, database, clock) {
    this.gateway = gateway;
    this.prisma = database.prisma;
    this.clock = clock;
  }

  async setupUrl(user, { kind, returnUrl }) {
    return { url: await this.gateway.call('setupUrl', { kind, returnUrl, userId: user.id }) };
  }

  async saveCard({ id: userId }, { token }) {
    const saved = await this.gateway.save('saveCard', { userId, token }, ['ref', 'brand', 'last4']);
    if (!saved) throw refuseToken('card');
    const { ref: providerRef, brand, last4, customerId } = saved;
    const [card] = await this.prisma.$transaction([
      this.prisma.card.create({
        data: { userId, providerRef, brand, last4, createdAt: this.clock.now() },
      }),
      this.prisma.user.update({
        where: { id: userId },
        data: { paymentCustomerId: customerId?.toString() },
      }),
    ]);
    return presentCard(card, card.id);
  }

  async listCards({ id: userId }, query) {
    const cards = await this.prisma.card.findMany(newestFirst(query, { userId }));
    return toPage(cards, query, (card) => presentCard(card, query.cursor ? null : cards[0].id));
  }

  removeCard({ id: userId }, id) {
    return this.prisma.$transaction(async (tx) => {
      const { count } = await tx.card.deleteMany({ where: { id, userId } });
      if (count === 0) throw notFound('Card');
      if (await tx.card.count({ where: { userId } })) return;
      if (await tx.booking.count({ where: { tenantId: userId, state: { in: OPEN_STATES } } })) {
        throw conflict('card_in_use', 'Your bookings need a card. Add another one first');
      }
    });
  }

  async savePayoutAccount({ id: userId }, { token }) {
    const saved = await this.gateway.save('savePayoutAccount', { userId, token }, ['ref']);
    if (!saved) throw refuseToken('account');
    const data = { payoutAccountId: saved.ref, payoutReady: true };
    await this.prisma.user.update({ where: { id: userId }, data });
    return data;
  }
}
