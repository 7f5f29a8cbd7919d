import { randomUUID } from 'node:crypto';
import { CLAIM_LIMITS, flagClaim } from '@storage/rules';
import { signUp, updateAsSupport, uploadPhoto } from '../support/actors';
import { dealIn, goToDate, notificationTypes, serverNow, skipDays } from '../support/bookings';
import { declare, raisedDeal, RECEIPT, uploadReceipt } from '../support/claims';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf, statusesOf } from '../support/suite';

const server = auditedServer();
beforeAll(() => goToDate(server(), '2101-01-01'));
const tryClaim = async (deal, changes) =>
  deal.tenant.post(deal.path('claims'), await deal.claimBody(changes));

test.each([
  ['EUR', 500_000, '€5,000.00'],
  ['JPY', 5000, '¥5,000'],
  ['KWD', 5_000_000, 'KWD\u00a05,000.000'],
  ['HUF', 500_000, 'HUF\u00a05,000.00'],
])('in %s the cap is %i minor units, and not one more', async (currency, cap, inWords) => {
  const deal = await dealIn(server(), 'active', {
    space: { currency },
    request: { declaredValue: cap + 1 },
  });
  expect((await deal.get()).coverage).toMatchObject({ cap, limit: cap, uninsured: 1 });
  const { status, body } = await tryClaim(deal, { amount: cap + 1 });
  expect([status, body.fields.amount.message]).toEqual([400, `You can claim up to ${inWords}`]);
  expect(await deal.claim({ amount: cap })).toMatchObject({ status: 'open', currency });
  expect((await deal.get()).coverage).toMatchObject({ reserved: cap, remaining: 0 });
});

test('the declared value can be corrected until check-in, and then limits claims', async () => {
  const deal = await dealIn(server(), 'accepted');
  await bodyOf(deal.tenant.patch(deal.path(), { declaredValue: 10_000 }));
  await deal.check('in');
  expect(await refusalOf(declare(deal, 9999))).toEqual([400, { declaredValue: 'only_rises' }]);
  expect(await refusalOf(tryClaim(deal, { amount: 10_001 }))).toEqual([
    400,
    { amount: 'above_coverage' },
  ]);
});

test.each([
  ['requested', 'coverage_not_started'],
  ['accepted', 'coverage_not_started'],
  ['declined', 'coverage_closed'],
  ['cancelled', 'coverage_closed'],
  ['expired', 'coverage_closed'],
])('a booking that is %s takes no claim', async (state, code) => {
  expect(await refusalOf(tryClaim(await dealIn(server(), state)))).toEqual([409, code]);
});

test('names every bad field at once', async () => {
  const deal = await dealIn(server(), 'active');
  const [bicycle] = (await deal.get()).checkEvents[0].items;
  const line = { itemId: bicycle.id, quantity: 1, loss: 'lost', amount: 1 };
  const bad = {
    amount: 500_001,
    description: '   too short   ',
    photoUrls: [await uploadPhoto(deal.host)],
    incidentDate: await deal.dateAhead(1),
    cause: 'moths',
    itemIds: [randomUUID()],
    documentUrls: [await uploadReceipt(deal.host)],
    lines: [line, { ...line, quantity: 2, loss: 'wet' }],
  };
  expect(await refusalOf(tryClaim(deal, bad))).toEqual([
    400,
    {
      amount: 'above_coverage',
      description: 'too_short',
      photoUrls: 'not_uploaded',
      incidentDate: 'in_future',
      cause: 'invalid',
      itemIds: 'unknown_item',
      documentUrls: 'not_uploaded',
      lines: 'invalid',
      'lines.1.itemId': 'repeated_item',
      'lines.1.quantity': 'above_stored',
      'lines.1.loss': 'invalid',
    },
  ]);
});

test('only the tenant files, also while suspended', async () => {
  const deal = await dealIn(server(), 'active');
  const body = await deal.claimBody({ description: '🌊'.repeat(2000) });
  await deal.host.post(deal.path('claims'), body).expect(403);
  await (await signUp(server())).post(deal.path('claims'), body).expect(404);
  await updateAsSupport(deal.tenant, { status: 'suspended' });
  expect((await deal.act('tenant', 'claims', body)).description).toBe(body.description);
});

test('simultaneous claims never pass the limit together', async () => {
  const deal = await dealIn(server(), 'active');
  const body = await deal.claimBody({ amount: 200_000 });
  const requests = Array.from({ length: 5 }, () => deal.tenant.post(deal.path('claims'), body));
  expect(await statusesOf(requests)).toEqual([201, 201, 400, 400, 400]);
});

test.each([500_000, 100])('a claim of %i that is sent again exists once', async (amount) => {
  const deal = await dealIn(server(), 'active');
  const body = await deal.claimBody({ amount });
  const send = (changes) =>
    deal.tenant.post(deal.path('claims'), { ...body, ...changes }).set('Idempotency-Key', 'k');
  const [first, second] = await Promise.all([send(), send()].map(bodyOf));
  expect(second).toEqual(first);
  expect(await refusalOf(send({ amount: 1 }))).toEqual([409, 'idempotency_key_reused']);
  expect((await deal.get()).coverage.reserved).toBe(amount);
});

test("days and the claim deadline turn at midnight in the listing's zone", async () => {
  const timeZone = 'Pacific/Auckland';
  const at = (date, hour) => goToDate(server(), date, { hour, timeZone });
  await at('2101-02-01', 0.1);
  const deal = await dealIn(server(), 'ending', { space: { lat: -36.85, lon: 174.76 } });
  await at('2101-02-10', 0.1);
  expect((await deal.check('out')).coverage).toMatchObject({
    status: 'claims_only',
    claimDeadline: '2101-03-12',
  });
  const claimFor = (incidentDate) => tryClaim(deal, { amount: 1, incidentDate });

  await at('2101-03-04', 23.99);
  expect((await notificationTypes(deal.tenant, deal.id)).at(-1)).toBe('coverage_ended');
  await at('2101-03-05', 0);
  expect((await notificationTypes(deal.tenant, deal.id)).at(-1)).toBe('claims_closing');

  await at('2101-03-12', 23.99);
  expect(await refusalOf(claimFor('2101-01-31'))).toEqual([
    400,
    { incidentDate: 'before_check_in' },
  ]);
  expect(await refusalOf(claimFor('2101-02-11'))).toEqual([
    400,
    { incidentDate: 'after_check_out' },
  ]);
  expect(await statusesOf([claimFor('2101-02-01'), claimFor('2101-02-10')])).toEqual([201, 201]);
  await at('2101-03-13', 0);
  expect(await refusalOf(claimFor('2101-02-10'))).toEqual([409, 'coverage_closed']);
});

test('item ids may be in capitals, as iOS writes them', async () => {
  const deal = await dealIn(server(), 'accepted');
  const { id } = await deal.addItem();
  const photoUrls = [await uploadPhoto(deal.tenant)];
  await deal.act('tenant', 'check-in', { items: [{ id: id.toUpperCase(), photoUrls }] });
  await deal.confirm('in');
  expect(await deal.claim({ itemIds: [id.toUpperCase()] })).toMatchObject({ items: [{ id }] });
});

test('a raise counts from the next day, up to the cap, and the host is told', async () => {
  await goToDate(server(), '2101-04-10');
  const deal = await dealIn(server(), 'ending', { request: { declaredValue: 320_000 } });
  await bodyOf(declare(deal, 400_000));
  const periods = [
    { from: '2101-04-10', limit: 320_000 },
    { from: '2101-04-11', limit: 500_000 },
  ];
  const { coverage } = await bodyOf(declare(deal, 600_000));
  expect(coverage).toMatchObject({ limit: 320_000, remaining: 320_000, periods });
  expect((await deal.get('host')).coverage).toEqual(coverage);
  expect(await notificationTypes(deal.host, deal.id)).toContain('declared_value_raised');
  expect((await tryClaim(deal, { amount: 320_001 })).status).toBe(400);

  await goToDate(server(), '2101-04-11', { hour: 0 });
  const atCap = await bodyOf(declare(deal, 700_000));
  expect(atCap.coverage).toMatchObject({ limit: 500_000, uninsured: 200_000, periods });
  await deal.check('out');
  await declare(deal, 800_000).expect(409);
});

test('after €1,500 under the raised limit, a claim under the old one can be €2,700', async () => {
  const deal = await raisedDeal(server());
  const earlier = (amount) => tryClaim(deal, { amount, incidentDate: deal.firstDay });
  const mostOf = async () => (await earlier(420_000)).body.fields.amount.message;
  expect(await mostOf()).toBe('You can claim up to €3,200.00');

  const large = await deal.claim({ amount: 320_001 });
  await bodyOf(deal.tenant.post(`/claims/${large.id}/withdraw`));
  const small = await deal.claim({ amount: 150_000 });
  expect([large.flags, small.flags]).toEqual([['after_raise'], []]);
  expect(await mostOf()).toBe('You can claim up to €2,700.00');
  expect((await earlier(270_000)).status).toBe(201);
});

test("flags rest on the server's records, match the form's, and are fixed at filing", async () => {
  const deal = await dealIn(server(), 'active');
  const [bicycle] = (await deal.get()).checkEvents[0].items;
  const skis = await deal.addItem({ name: 'Skis', value: 100 });
  await deal.addItem({ id: skis.id, name: 'Skis', value: 900, retrieved: true });
  await skipDays(server(), 3);
  // Its client says that it was there all along.
  const laptop = await deal.addItem({ name: 'Laptop', updatedAt: skis.updatedAt });
  const documentUrls = [await uploadReceipt(deal.tenant, 'Quittung für Teppich.pdf')];
  const lineOf = (what) => ({ ...what, quantity: 1, loss: 'lost', amount: 101 });
  const things = [...[bicycle, skis, laptop].map(({ id }) => ({ itemId: id })), { name: ' Rug ' }];
  const incidentDate = await deal.dateAhead(-1);
  const body = { amount: 404, incidentDate, documentUrls, lines: things.map(lineOf) };

  const facts = await bodyOf(deal.tenant.get(deal.path('claim-facts')));
  const shown = flagClaim(body, {
    ...facts,
    booking: await deal.get(),
    now: await serverNow(server()),
  });
  const claim = await deal.claim(body);
  expect(claim.lines).toMatchObject([
    { name: 'Bicycle', value: 80_000, checkInPhotoUrls: bicycle.photoUrls, flags: [] },
    { name: 'Skis', value: 100, flags: ['above_value', 'removed_before_incident'] },
    { name: 'Laptop', flags: ['added_after_incident'] },
    { name: 'Rug', itemId: null, flags: ['not_listed'] },
  ]);
  expect(claim.lines.map(({ flags }) => flags)).toEqual(shown.lines);
  expect(claim.documentNames).toEqual({ [documentUrls[0]]: 'Quittung für Teppich.pdf' });
  expect((await deal.tenant.get(documentUrls[0]).responseType('blob')).body).toEqual(RECEIPT);

  const claimBicycle = () => deal.claim({ amount: 1, itemIds: [bicycle.id] });
  const second = await claimBicycle();
  expect(second.items[0].flags).toEqual(['already_claimed']);
  expect(await bodyOf(deal.tenant.get(`/claims/${claim.id}`))).toEqual(claim);
  for (const { id } of [claim, second]) await bodyOf(deal.tenant.post(`/claims/${id}/withdraw`));
  expect((await claimBicycle()).items[0].flags).toEqual([]);
});

test('an item counts as removed for the days that it was away, also once it is back', async () => {
  const deal = await dealIn(server(), 'active');
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  await deal.addItem({ id, retrieved: true });
  await skipDays(server(), 2);
  await deal.addItem({ id, retrieved: false });
  const flagsOn = async (incidentDate) =>
    (await deal.claim({ amount: 1, itemIds: [id], incidentDate })).items[0].flags;
  expect(await flagsOn(await deal.dateAhead(-1))).toEqual(['removed_before_incident']);
  expect(await flagsOn(await deal.dateAhead(0))).toEqual(['already_claimed']);
});

test('a ruined item can be claimed after it is deleted, even when its photo is gone', async () => {
  const deal = await dealIn(server(), 'active');
  const incidentDate = await deal.dateAhead(0);
  const { id, photoUrls } = await deal.addItem({ photoUrls: [await uploadPhoto(deal.tenant)] });
  await bodyOf(deal.tenant.delete(`/items/${id}`));
  await skipDays(server(), 8);
  await deal.tenant.get(photoUrls[0]).expect(404);
  const { items } = await deal.claim({ amount: 1, itemIds: [id], incidentDate });
  expect(items).toMatchObject([{ id, photoUrls: [], flags: [] }]);
});

test('a check-out photo marks an item as removed, unless it was sent back', async () => {
  const deal = await dealIn(server(), 'ending');
  const { checkEvents } = await deal.submit('out');
  await skipDays(server(), 2);
  const itemIds = [checkEvents[0].items[0].id];
  const flagsNow = async () => (await deal.claim({ amount: 1, itemIds })).items[0].flags;
  expect(await flagsNow()).toEqual(['removed_before_incident']);
  await deal.act('host', 'send-back', { note: 'It is still here' });
  expect(await flagsNow()).toEqual(['already_claimed']);
});

test('a booking takes a stated number of claims', async () => {
  const deal = await dealIn(server(), 'active');
  const body = await deal.claimBody({ amount: 1 });
  const file = () => deal.tenant.post(deal.path('claims'), body);
  await Promise.all(Array.from({ length: CLAIM_LIMITS.perBooking }, () => bodyOf(file())));
  await file().expect(409, {
    code: 'too_many_claims',
    message: 'A booking can have up to 200 claims',
  });
});
