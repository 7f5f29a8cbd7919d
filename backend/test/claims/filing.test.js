import { randomUUID } from 'node:crypto';
import { signUp, updateAsSupport, uploadPhoto } from '../support/actors';
import { dealIn, goToDate, notificationTypes } from '../support/bookings';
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
  await deal.tenant.patch(deal.path(), { declaredValue: 20_000 }).expect(409);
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
  const bad = {
    amount: 500_001,
    description: '   too short   ',
    photoUrls: [await uploadPhoto(deal.host)],
    incidentDate: await deal.dateAhead(1),
    cause: 'moths',
    itemIds: [randomUUID()],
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
