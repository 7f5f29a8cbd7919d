import { supportClient } from './actors';
import { bodyOf } from './client';

export const saveCard = ({ tenant }, token) => bodyOf(tenant.post('/payment-methods', { token }));

export const writeOff = (deal) =>
  supportClient(deal.server).post(`/support${deal.path('write-off')}`, {
    agent: 'Sam',
    note: 'Not worth chasing',
  });

/** Ends an active booking, so that later moves of the clock don't bill it. */
export async function leave(deal) {
  await deal.act('tenant', 'notice');
  return deal.check('out');
}

/** The kinds under which the booking is in support's queue. */
export async function queuedAs({ server, id }) {
  const { items } = await bodyOf(supportClient(server).get('/support/queue?limit=100'));
  return items.filter((item) => item.id === id).map(({ kind }) => kind);
}
