import { supportClient, uploadPhoto } from '../support/actors';
import { dealIn, decideClaim, goToDate } from '../support/bookings';
import { declare, supportDesk, uploadReceipt } from '../support/claims';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const POLICY_URL = 'https://example.com/policy?a=1&b=2';
const server = auditedServer({ env: { OPERATOR_NAME: 'Lager & Co', POLICY_URL } });

async function read(client, path) {
  const { text: page, headers } = await client.get(path).expect(200);
  expect(headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
  });
  expect(page).not.toMatch(/<script|<link|src="(?!data:)|\/media\//);
  const text = page.replace(/^.*<body>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
  expect(text).not.toMatch(/undefined|null|NaN|\[object/);
  return { text, pictures: [...page.matchAll(/<img alt="(.*?)"/g)].map(([, alt]) => alt) };
}

const readOf = (deal, role, name) => read(deal[role], deal.path(`documents/${name}`));

test('a statement has each payment and what is owed, and only the host sees fees', async () => {
  await goToDate(server(), '2101-01-31');
  const deal = await dealIn(server(), 'active', { request: { areaM2: 6 } });
  await goToDate(server(), '2101-03-01');
  await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_declined' }));
  const { proposal } = await deal.act('tenant', 'proposals', { areaM2: 7 });
  await deal.act('host', `proposals/${proposal.id}/accept`);
  await goToDate(server(), '2101-04-01');

  const { text } = await readOf(deal, 'tenant', 'statement');
  for (const part of [
    'Lager &amp; Co Statement Dry garage',
    'Tenant Tess Host Hugo',
    '31 Jan 2101 6 m² 31 Jan 2101 None 1 Mar 2101 7 m²',
    '31 Jan 2101 Payment Month from 31 Jan 2101 €72.00 28 Feb 2101 Payment',
    'Total paid €144.00',
    'Month from 31 Mar 2101 Owed €84.00',
    'Insurance policy: https://example.com/policy?a=1&amp;b=2',
    'Test mode',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/Fee|€10.80|€61.20/);
  expect((await readOf(deal, 'host', 'statement')).text).toContain(
    '28 Feb 2101 €72.00 €10.80 €61.20 €61.20 Total €144.00 €21.60 €122.40 €122.40',
  );
});

test('a cancelled booking shows its refund, but neither the address nor any cover', async () => {
  const deal = await dealIn(server(), 'accepted');
  await deal.act('tenant', 'cancel');
  const { text } = await readOf(deal, 'tenant', 'statement');
  expect(text).toContain('Refund First month -€30.00 Total paid €0.00');
  expect(text).not.toContain('Torstraße');
  const cover = deal.tenant.get(deal.path('documents/cover'));
  expect(await refusalOf(cover)).toEqual([409, 'not_covered']);
});

test('a proof of cover has each limit and item, and no values for the host', async () => {
  await goToDate(server(), '2101-04-10');
  const deal = await dealIn(server(), 'active', { request: { declaredValue: 320_000 } });
  await bodyOf(declare(deal, 420_000));
  const [tenant, host] = await Promise.all(
    ['tenant', 'host'].map((role) => readOf(deal, role, 'cover')),
  );
  for (const { text, pictures } of [tenant, host]) {
    expect(text).toContain('10 Apr 2101 10 Apr 2101 €3,200.00 11 Apr 2101 Check-out €4,200.00');
    expect(pictures).toEqual(['Bicycle']);
  }
  expect(tenant.text).toContain('Bicycle 1 €800.00 €800.00 Total €800.00');
  expect(host.text).not.toContain('€800.00');
});

test("a claim file shows each reader their part, and users' text stays text", async () => {
  await goToDate(server(), '2101-05-01');
  const deal = await dealIn(server(), 'ending');
  const neighbour = await dealIn(server(), 'active', { host: deal.host, listing: deal.listing });
  const far = await neighbour.claim({ amount: 1 });
  await goToDate(server(), '2101-05-05');
  const near = await neighbour.claim({ amount: 1, incidentDate: '2101-05-02' });
  const [{ id: itemId }] = (await deal.get()).checkEvents[0].items;
  await deal.act('tenant', 'check-out', { items: [{ id: itemId, note: 'Only the lock is left' }] });
  await deal.act('host', 'send-back', { note: 'Look behind the door' });

  const photoUrls = [await uploadPhoto(deal.tenant)];
  const earlier = await deal.claim({ amount: 1, photoUrls });
  const claim = await deal.claim({
    amount: 90_100,
    photoUrls,
    documentUrls: [await uploadReceipt(deal.tenant)],
    lines: [
      { itemId, quantity: 1, loss: 'lost', amount: 90_000, photoUrls },
      { name: '"><script>', quantity: 2, loss: 'repair', amount: 100, photoUrls },
    ],
  });
  await decideClaim(server(), claim.id, {
    status: 'approved',
    approvedAmount: 80_000,
    reason: 'Wear',
  });
  await bodyOf(supportDesk(server(), claim).pay(30_000));

  const path = `/claims/${claim.id}/document`;
  const [tenant, host, support] = await Promise.all([
    read(deal.tenant, path),
    read(deal.host, path),
    read(supportClient(server()), `/support${path}`),
  ]);
  const forAll = [claim.reference, 'Dry garage', 'Partly approved'];
  const forTenant = [
    'Bicycle 1 lost Recorded at €800.00 each €900.00',
    '&quot;&gt;&lt;script&gt; 2 to repair €1.00 Total €901.00',
    'Paid €300.00 Still owed €500.00 Reason Wear',
    claim.description,
    'Receipt.pdf',
    'SEPA-1',
  ];
  const forSupport = [
    'Bicycle Above the recorded value',
    'Missing at check-out Item Note 1 × Bicycle Only the lock is left',
    'sent back host Look behind the door',
    earlier.reference,
    near.reference,
    deal.tenant.user.email,
  ];
  const shownIn = ({ text }) =>
    [...forAll, ...forTenant, ...forSupport, far.reference].filter((part) => text.includes(part));
  expect(shownIn(host)).toEqual(forAll);
  expect(shownIn(tenant)).toEqual([...forAll, ...forTenant]);
  expect(shownIn(support)).toEqual([...forAll, ...forTenant, ...forSupport]);
  expect(tenant.pictures.slice(0, 2)).toEqual(['Bicycle, before', 'Bicycle, after']);
  expect(host.pictures).toEqual([]);

  const plain = await read(deal.tenant, `/claims/${earlier.id}/document`);
  expect(plain).toEqual({ text: expect.stringContaining('Status Open'), pictures: ['After'] });
});
