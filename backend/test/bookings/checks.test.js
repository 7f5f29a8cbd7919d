import { supportClient, uploadPhoto } from '../support/actors';
import { dealIn, goToDate, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
beforeAll(() => goToDate(server(), '2101-01-01'));
const asSupport = (deal, action) =>
  supportClient(server()).post(`/support${deal.path(action)}`, { agent: 'Sam', note: 'No answer' });

test("check-in needs an item, and the tenant's own photo of each", async () => {
  const deal = await dealIn(server(), 'accepted');
  const submit = (items) => refusalOf(deal.tenant.post(deal.path('check-in'), { items }));
  expect(await submit([])).toEqual([400, { items: 'required' }]);
  const [bike, desk] = [await deal.addItem(), await deal.addItem({ name: 'Desk' })];
  const [own, hosts] = [[await uploadPhoto(deal.tenant)], [await uploadPhoto(deal.host)]];
  const bikeEntry = { id: bike.id, photoUrls: own };
  expect(await submit([bikeEntry])).toEqual([400, { items: 'photo_required' }]);
  expect(await submit([bikeEntry, { id: deal.id, photoUrls: own }])).toEqual([
    400,
    { items: 'unknown_item' },
  ]);
  expect(await submit([bikeEntry, { id: desk.id, photoUrls: hosts }])).toEqual([
    400,
    { items: 'not_uploaded' },
  ]);
  expect(await refusalOf(deal.host.post(deal.path('check-in'), { photoUrls: hosts }))).toEqual([
    409,
    'not_submitted',
  ]);
});

test("the host's confirmation starts coverage, and the copy of the inventory stays frozen", async () => {
  const deal = await dealIn(server(), 'accepted');
  const item = await deal.addItem();
  expect((await deal.submit('in')).coverage.status).toBe('not_started');
  expect(await refusalOf(deal.host.post(deal.path('check-in'), {}))).toEqual([
    400,
    { photoUrls: 'required' },
  ]);
  const asHost = await deal.confirm('in');
  expect(asHost).toMatchObject({ state: 'active', coverage: { status: 'in_force' } });
  expect(asHost.checkEvents[0].items[0]).not.toHaveProperty('value');
  await deal.addItem({ id: item.id, name: 'Golden bicycle', value: 900_000 });
  expect((await deal.get()).checkEvents).toMatchObject([
    { kind: 'in', byUserId: deal.tenant.user.id, items: [{ name: 'Bicycle', value: 80_000 }] },
    { kind: 'in', byUserId: deal.host.user.id },
  ]);
  expect(await notificationTypes(deal.tenant, deal.id)).toContain('coverage_started');
});

test('check-out needs a photo of each stored item, or a note that it is missing', async () => {
  const deal = await dealIn(server(), 'ending');
  await deal.addItem({ name: 'Skis', retrieved: true });
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  expect(
    await refusalOf(deal.tenant.post(deal.path('check-out'), { items: [], note: 'Thanks!' })),
  ).toEqual([400, { items: 'photo_required' }]);
  const { checkEvents } = await deal.act('tenant', 'check-out', { items: [{ id, note: 'Gone' }] });
  expect(checkEvents.at(-1).items).toMatchObject([
    { name: 'Bicycle', missing: true, note: 'Gone' },
  ]);
  expect((await deal.confirm('out')).state).toBe('ended');
  expect(await deal.freeArea()).toBe(10);
});

test('a checked-in item that was deleted is in the check-out as deleted', async () => {
  const deal = await dealIn(server(), 'ending');
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  const { updatedAt } = await deal.addItem({ name: 'Desk' });
  await bodyOf(deal.tenant.delete(`/items/${id}`).query({ updatedAt }));
  await deal.submit('out');
  expect((await deal.get('host')).checkEvents.at(-1).items).toMatchObject([
    { name: 'Desk', missing: false },
    { name: 'Bicycle', missing: false, deleted: true, photoUrls: [] },
  ]);
});

test('a booking carries its latest submission, and is compressed once it is large', async () => {
  const deal = await dealIn(server(), 'accepted');
  const encoding = async () => (await deal.tenant.get(deal.path())).headers['content-encoding'];
  expect(await encoding()).toBeUndefined();
  const entry = { photoUrls: [await uploadPhoto(deal.tenant)], note: 'Scratched. '.repeat(90) };
  const added = await Promise.all(Array.from({ length: 12 }, () => deal.addItem()));
  const items = added.map(({ id }) => ({ id, ...entry }));
  const [first] = (await deal.act('tenant', 'check-in', { items })).checkEvents;
  await deal.act('host', 'send-back', { note: 'Blurred' });
  await deal.act('tenant', 'check-in', { items });

  expect((await deal.get()).checkEvents).toMatchObject([
    { superseded: true, items: [], photoUrls: [] },
    { superseded: false, items: first.items, photoUrls: entry.photoUrls },
  ]);
  const fetchFirst = (role) => bodyOf(deal[role].get(deal.path(`check-events/${first.id}`)));
  expect(await fetchFirst('tenant')).toEqual({ ...first, superseded: true });
  expect((await fetchFirst('host')).items[0]).not.toHaveProperty('value');
  expect(await encoding()).toBe('gzip');
});

test('notice is for 14 days or more, and only brings a set date forward', async () => {
  const deal = await dealIn(server(), 'active');
  const notice = async (days) =>
    deal.host.post(deal.path('notice'), { endDate: await deal.dateAhead(days) });
  expect(await refusalOf(notice(13))).toEqual([400, { endDate: 'too_early' }]);
  expect((await notice(40)).body.state).toBe('ending');
  expect(await refusalOf(notice(41))).toEqual([400, { endDate: 'too_late' }]);
  expect((await deal.act('tenant', 'notice')).endDate).toBe(await deal.dateAhead(14));
  expect(await refusalOf(notice(14))).toEqual([409, 'end_date_near']);
});

test("the form's end date begins the ending, though never on the day of check-in", async () => {
  await goToDate(server(), '2101-05-01');
  const short = await dealIn(server(), 'active', { request: { endDate: '2101-05-15' } });
  const long = await dealIn(server(), 'active', { request: { endDate: '2101-05-17' } });
  const statesOn = async (date, hour) => {
    await goToDate(server(), date, { hour });
    return [(await short.get()).state, (await long.get()).state];
  };
  expect(await statesOn('2101-05-01', 23.99)).toEqual(['active', 'active']);
  expect(await statesOn('2101-05-02', 0)).toEqual(['ending', 'active']);
  expect(await statesOn('2101-05-03', 0)).toEqual(['ending', 'ending']);
});

test('the host may cancel a no-show 7 days after the start date, with a full refund', async () => {
  await goToDate(server(), '2101-06-01');
  const deal = await dealIn(server(), 'accepted', { request: { startDate: '2101-06-05' } });
  const cancel = () => deal.host.post(deal.path('cancel'));
  await goToDate(server(), '2101-06-11', { hour: 23.99 });
  expect(await refusalOf(cancel())).toEqual([409, 'too_early']);
  await deal.submit('in');
  await goToDate(server(), '2101-06-12', { hour: 0 });
  expect(await refusalOf(cancel())).toEqual([409, 'already_submitted']);
  await deal.act('host', 'send-back', { note: 'Nothing arrived' });
  expect((await bodyOf(cancel())).payments[0].status).toBe('refunded');
});

test('support confirms for a silent host, and closes 14 days past the end date', async () => {
  await goToDate(server(), '2101-07-01');
  const deal = await dealIn(server(), 'accepted');
  await deal.submit('in');
  await skipHours(server(), 71.9);
  expect(await refusalOf(asSupport(deal, 'confirm'))).toEqual([409, 'too_early']);
  await skipHours(server(), 0.1);
  expect((await bodyOf(asSupport(deal, 'confirm'))).state).toBe('active');
  await deal.act('host', 'notice', { endDate: '2101-07-20' });
  await goToDate(server(), '2101-08-02', { hour: 23.99 });
  expect(await refusalOf(asSupport(deal, 'close'))).toEqual([409, 'too_early']);
  await goToDate(server(), '2101-08-03', { hour: 0 });
  await bodyOf(asSupport(deal, 'close'));
  const { state, checkOutAt, timeline } = await deal.get();
  expect([state, checkOutAt]).toEqual(['ended', expect.any(String)]);
  expect(timeline.filter(({ actor }) => actor === 'support').map(({ type }) => type)).toEqual([
    'checked_in',
    'closed',
  ]);
});

test('each side rates once, within 30 days, and the averages follow', async () => {
  const deal = await dealIn(server(), 'ended');
  const { host, listing } = deal;
  const other = await dealIn(server(), 'ended', { host, listing });
  await deal.act('tenant', 'ratings', { stars: 5, comment: 'Dry and tidy' });
  await deal.act('host', 'ratings', { stars: 2 });
  expect(await refusalOf(deal.tenant.post(deal.path('ratings'), { stars: 1 }))).toEqual([
    409,
    'already_rated',
  ]);
  await skipDays(server(), 29.99);
  await other.act('tenant', 'ratings', { stars: 4 });
  await skipDays(server(), 0.02);
  expect(await refusalOf(host.post(other.path('ratings'), { stars: 1 }))).toEqual([
    409,
    'rating_closed',
  ]);
  expect(await bodyOf(host.get('/me'))).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  expect(await bodyOf(deal.tenant.get('/me'))).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  expect((await bodyOf(host.get(`/listings/${listing.id}`))).ratingAvg).toBe(4.5);
});
