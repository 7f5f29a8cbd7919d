// Samples for the routes of claims and documents. See samples.js.
import { decideClaim } from '../../support/bookings';
import { uploadReceipt } from '../../support/claims';
import { bodyOf } from '../../support/client';
import { CLAIM, EVIDENCE_NOTE } from './world';

const agent = 'Sam';
const PARTLY = { status: 'approved', approvedAmount: 50, reason: 'Wear and tear' };

const list = (role) => (world) => ({ as: world[role], query: { limit: 100 } });
const about = (role, thing) => (world) => ({ as: world[role], params: { id: world[thing].id } });

const onClaim = (role, prepare) => async (world) => {
  const { id } = await world.newClaim();
  return { as: world[role], params: { id }, body: await prepare?.(id, world) };
};

export const CLAIM_SAMPLES = {
  'GET /claims': list('tenant'),
  'GET /claims/{id}': about('tenant', 'claim'),
  'GET /claims/{id}/document': about('tenant', 'claim'),
  'GET /bookings/{id}/claim-facts': about('tenant', 'running'),
  'GET /bookings/{id}/documents/statement': about('tenant', 'running'),
  'GET /bookings/{id}/documents/cover': about('tenant', 'running'),
  'GET /support/claims': list('support'),
  'GET /support/claims/{id}': about('support', 'claim'),
  'GET /support/claims/{id}/document': about('support', 'claim'),
  'POST /bookings/{id}/claims': async ({ tenant, running, item, claim: { photoUrls } }) => {
    const line = { quantity: 1, loss: 'lost', amount: 50 };
    const body = await running.claimBody({
      ...CLAIM,
      amount: 100,
      photoUrls,
      documentUrls: [await uploadReceipt(tenant)],
      itemIds: [item.id],
      lines: [
        { ...line, itemId: item.id, photoUrls },
        { ...line, name: 'Bow' },
      ],
    });
    return { as: tenant, params: { id: running.id }, body };
  },
  'POST /claims/{id}/evidence': onClaim('tenant', () => ({ note: EVIDENCE_NOTE })),
  'POST /claims/{id}/withdraw': onClaim('tenant'),
  'POST /claims/{id}/appeal': onClaim('tenant', async (id, { server }) => {
    await decideClaim(server, id, PARTLY);
    return { note: EVIDENCE_NOTE };
  }),
  'PATCH /support/claims/{id}': onClaim('support', async (id, { support }) => {
    await bodyOf(support.patch(`/support/claims/${id}`, { agent, status: 'reviewing' }));
    return { agent, ...PARTLY };
  }),
  'POST /support/claims/{id}/questions': onClaim('support', () => ({ agent, note: 'How old?' })),
  'POST /support/claims/{id}/payments': onClaim('support', async (id, { server }) => {
    await decideClaim(server, id, PARTLY);
    return { agent, amount: 50, reference: 'SEPA-1' };
  }),
};
