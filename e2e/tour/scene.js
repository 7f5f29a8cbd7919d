import { Deal, decideClaim, today } from '../../backend/test/support/bookings';
import { joinThread } from '../../backend/test/support/chat';
import { bodyOf, makeHost, makeTenant, publishListing, uploadPhoto } from '../support';

export const ZURICH = { latitude: 47.3769, longitude: 8.5417 };
export const LONG_ITEM = 'Grandmother’s hand-carved walnut sideboard with Kirschbaumholzintarsien';
const LONG_TEXT =
  'Rain came in under the door during the storm and stood on the floor for two days. ' +
  'See https://example.com/photos/2027/the-cellar-after-the-storm-in-full-resolution';

export const titleOf = (kind) => `${kind}: Tiefgaragenabstellplatz by the old lakeside`;

async function rename(client, displayName) {
  return { ...client, user: await bodyOf(client.patch('/me', { displayName })) };
}

const STAGES = {
  Requested: (deal) => deal.request(deal.terms),
  async Unpaid(deal) {
    await deal.request(deal.terms);
    await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_declined' }));
    await deal.act('host', 'accept');
    await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_ok' }));
  },
  async Accepted(deal) {
    await deal.reach('accepted', deal.terms);
    await deal.addItem({ name: LONG_ITEM, category: 'furniture', quantity: 12, value: 1_234_567 });
    await deal.addItem();
  },
  async Submitted(deal) {
    await STAGES.Accepted(deal);
    await deal.submit('in');
  },
  async Active(deal) {
    await STAGES.Submitted(deal);
    await deal.confirm('in');
    const { id } = await deal.claim({ amount: 234_567, description: LONG_TEXT, cause: 'water' });
    const decision = { status: 'approved', approvedAmount: 123_456, reason: LONG_TEXT };
    await decideClaim(deal.server, id, decision);
    await deal.claim({ amount: 111_111, description: LONG_TEXT });
  },
  async Proposed(deal) {
    await deal.reach('active', { ...deal.terms, endDate: await deal.dateAhead(100) });
    const endDate = await deal.dateAhead(300);
    const visitAt = `${await deal.dateAhead(3)}T09:00:00Z`;
    await deal.act('tenant', 'proposals', { areaM2: 240.5, endDate, visitAt, note: LONG_TEXT });
  },
  async Collected(deal) {
    await STAGES.Ending(deal);
    await deal.submit('out');
  },
  async Ending(deal) {
    await STAGES.Submitted(deal);
    await deal.confirm('in');
    await deal.act('tenant', 'notice');
  },
  async Ended(deal) {
    await deal.reach('ended', deal.terms);
    await deal.act('host', 'ratings', { stars: 4, comment: LONG_TEXT });
  },
};

async function chat({ tenant, host, listing }) {
  const thread = await bodyOf(tenant.post('/threads', { listingId: listing.id }));
  const messages = [
    [tenant, { text: LONG_TEXT }],
    [host, { mediaUrl: await uploadPhoto(host) }],
    [host, { text: 'I am so sorry.' }],
  ];
  for (const [sender, message] of messages) {
    const connection = await joinThread(sender, thread.id);
    await connection.say(message);
    connection.socket.close();
  }
}

/** A tenant and a host with long names, and a costly booking between them at each of `stages`. */
export async function setScene(server, stages) {
  const tenant = await rename(await makeTenant(server), 'Maximiliane Schimmelpfennig-Oyelaran');
  const host = await rename(await makeHost(server), 'Bartholomew Featherstonehaugh-Wojciech');
  for (const stage of stages) {
    const listing = await publishListing(host, {
      title: titleOf(stage),
      description: LONG_TEXT,
      type: 'warehouse',
      address: 'Hinterhaus 3. Untergeschoss, Bahnhofquaiunterführungsstrasse 128b, 8001 Zürich',
      lat: ZURICH.latitude + stages.indexOf(stage) / 100,
      lon: ZURICH.longitude,
      totalAreaM2: 987.5,
      pricePerM2Month: 123_456,
      currency: 'CHF',
      facilities: ['lock', 'cctv', 'dry', 'heated', 'ground_floor', 'vehicle_access'],
      mediaUrls: [await uploadPhoto(host), await uploadPhoto(host)],
    });
    const deal = await Deal.open(server, { tenant, host, listing });
    deal.terms = { areaM2: 120.5, declaredValue: 9_876_543, contents: LONG_ITEM };
    await STAGES[stage](deal);
    if (stage === 'Active') await chat(deal);
  }
  return { tenant, host, today: await today(server) };
}
