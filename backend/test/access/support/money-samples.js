// Samples for the routes about cards, payouts and debts. See samples.js.
import { makeTenant } from '../../support/actors';
import { skipDays, skipHours } from '../../support/bookings';
import { bodyOf } from '../../support/client';
import { leave, saveCard } from '../../support/money';

const APP = 'storagemarketplace://';
const PAGE = { limit: 100 };
const GOOD_TOKEN = { token: 'sandbox_ok' };

// Each has a tenant of its own, since a debt would keep the world's from booking.
export const SUPPORT_MONEY_SAMPLES = {
  async 'POST /support/bookings/{id}/write-off'(world) {
    const deal = await world.deal('active', { tenant: await makeTenant(world.server) });
    await saveCard(deal, 'sandbox_declined');
    await skipDays(world.server, 31);
    await leave(deal);
    return { as: world.support, params: { id: deal.id }, body: { agent: 'Sam', note: 'Gone' } };
  },
  async 'POST /support/orders/{key}/settle'(world) {
    const { server, support } = world;
    await world.deal('accepted', {
      tenant: await makeTenant(server, { card: 'sandbox_no_reply' }),
    });
    await skipHours(server, 1);
    const { items } = await bodyOf(support.get('/support/orders').query(PAGE));
    const params = { key: items.at(-1).key };
    return { as: support, params, body: { agent: 'Sam', outcome: 'succeeded', ref: 'charge_1' } };
  },
  'GET /support/orders': ({ support }) => ({ as: support, query: PAGE }),
};

// prettier-ignore
export const MONEY_SAMPLES = {
  'GET /payment-setup': ({ tenant }) => ({ as: tenant, query: { kind: 'card', returnUrl: APP } }),
  'GET /payment-setup/return/{app}': ({ tenant }) => ({ as: tenant, params: { app: Buffer.from(APP).toString('base64url') }, query: GOOD_TOKEN }),
  'POST /payment-methods': ({ tenant }) => ({ as: tenant, body: GOOD_TOKEN }),
  'GET /payment-methods': ({ tenant }) => ({ as: tenant, query: PAGE }),
  'DELETE /payment-methods/{id}': async (world) => ({ as: world.tenant, params: await saveCard(world, 'sandbox_ok') }),
  'POST /payout-account': ({ host }) => ({ as: host, body: GOOD_TOKEN }),
  'GET /payouts': ({ host }) => ({ as: host, query: PAGE }),
  'GET /earnings': ({ host }) => ({ as: host }),
  'GET /me/deletion': ({ tenant }) => ({ as: tenant }),
};
