import { supportClient } from './actors';
import { dealIn, skipDays } from './bookings';
import { bodyOf } from './client';

export const RECEIPT = Buffer.from('%PDF-1.4\n% A receipt\n%%EOF');

export const uploadReceipt = async (client, name = 'Receipt.pdf') =>
  (await bodyOf(client.post('/media').attach('file', RECEIPT, name))).url;

/** Support's requests about one claim. */
export function supportDesk(server, { id }) {
  const [support, path] = [supportClient(server), `/support/claims/${id}`];
  const agent = 'Sam';
  return {
    get: () => bodyOf(support.get(path)),
    decide: (body) => support.patch(path, { agent, ...body }),
    ask: (note) => support.post(`${path}/questions`, { agent, note }),
    pay: (amount, reference = 'SEPA-1') =>
      support.post(`${path}/payments`, { agent, amount, reference }),
  };
}

export const declare = (deal, declaredValue) => deal.tenant.patch(deal.path(), { declaredValue });

/** €3,200 through `firstDay`, and €4,200 since. Moves the clock by two days. */
export async function raisedDeal(server, options) {
  const deal = await dealIn(server, 'active', { ...options, request: { declaredValue: 320_000 } });
  const { earlierLimits } = await bodyOf(declare(deal, 420_000));
  await skipDays(server, 2);
  return Object.assign(deal, { firstDay: earlierLimits[0].lastDay });
}
