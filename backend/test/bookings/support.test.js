import { makePhoto, signUp, supportClient, updateAsSupport } from '../support/actors';
import { dealIn, goToDate, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { runSupport } from '../support/cli';
import { bodyOf } from '../support/client';
import { auditedServer, refusalOf } from '../support/suite';

const server = auditedServer();
const read = (path, query) => bodyOf(supportClient(server()).get(`/support${path}`).query(query));
const asSupport = (deal, action) =>
  supportClient(server()).post(`/support${deal.path(action)}`, { agent: 'Sam', note: 'Agreed' });

async function queuedAs(deal) {
  const { items } = await read('/queue', { limit: 100 });
  return items.filter(({ id }) => id === deal.id).map(({ kind }) => kind);
}

test('things left behind and unpaid: each problem is queued until support ends it', async () => {
  await goToDate(server(), '2101-01-01');
  const deal = await dealIn(server(), 'ending');
  await bodyOf(deal.tenant.post('/payment-methods', { token: 'sandbox_declined' }));
  await goToDate(server(), '2101-01-28', { hour: 23.9 });
  expect(await queuedAs(deal)).toEqual([]);
  expect((await deal.get('host')).nextStep).toMatchObject({
    contactSupport: true,
    message: expect.stringContaining('From 29 Jan 2101 support can close the booking'),
  });

  await goToDate(server(), '2101-02-05');
  const first = await read('/queue', { limit: 1 });
  expect(first.items).toEqual([
    { kind: 'overstay', id: deal.id, since: '2101-01-28T23:00:00.000Z' },
  ]);
  expect(await read('/queue', { cursor: first.nextCursor })).toMatchObject({
    items: [{ kind: 'arrears', id: deal.id }],
    nextCursor: null,
  });
  const { reference } = await deal.get();
  expect((await runSupport(server(), 'queue')).output).toMatch(
    new RegExp(`overstay .* bookings show ${reference}`),
  );
  const requestAgain = async () => deal.tenant.post('/bookings', await deal.requestBody());
  expect(await refusalOf(requestAgain())).toEqual([403, 'rent_overdue']);

  await bodyOf(asSupport(deal, 'close'));
  expect(await queuedAs(deal)).toEqual(['arrears']);
  const writeOff = ['bookings', 'write-off', reference, '--agent', 'Sam', '--note', 'Moved away'];
  expect(await runSupport(server(), ...writeOff)).toMatchObject({ code: 0 });
  expect(await queuedAs(deal)).toEqual([]);
  expect((await requestAgain()).status).toBe(201);
});

test('after the second send-back, support may confirm the last submission at once', async () => {
  const deal = await dealIn(server(), 'ending');
  await deal.submit('out');
  await deal.act('host', 'send-back', { note: 'Blurred' });
  await deal.submit('out');
  expect(await refusalOf(asSupport(deal, 'confirm'))).toEqual([409, 'too_early']);
  expect(await queuedAs(deal)).toEqual([]);
  await deal.act('host', 'send-back', { note: 'Still blurred' });
  expect(await queuedAs(deal)).toEqual(['check_disputed']);
  expect((await deal.get()).nextStep.contactSupport).toBe(true);
  expect((await bodyOf(asSupport(deal, 'confirm'))).state).toBe('ended');
  expect(await queuedAs(deal)).toEqual([]);
});

test('a silent host is queued after 72 h, and support may cancel with a full refund', async () => {
  const deal = await dealIn(server(), 'accepted');
  await deal.submit('in');
  await skipHours(server(), 71.9);
  expect(await queuedAs(deal)).toEqual([]);
  await skipHours(server(), 0.1);
  expect(await queuedAs(deal)).toEqual(['host_silent']);
  const { payments, timeline } = await bodyOf(asSupport(deal, 'cancel'));
  expect(payments).toMatchObject([{ amount: 3000, status: 'refunded' }]);
  expect(timeline.at(-2)).toMatchObject({
    type: 'cancelled',
    actor: 'support',
    detail: { note: 'Agreed' },
  });
  expect(await notificationTypes(deal.host, deal.id)).toContain('booking_cancelled');
  expect(await queuedAs(deal)).toEqual([]);
});

test('a failed payout and a claim are queued too', async () => {
  const deal = await dealIn(server(), 'active', { payout: 'sandbox_declined' });
  const claim = await deal.claim();
  await skipDays(server(), 3);
  expect([await queuedAs(deal), await queuedAs(claim)]).toEqual([
    ['transfer_failed'],
    ['claim_to_decide'],
  ]);
});

test('a payout with no answer is queued after an hour, and only the host is told', async () => {
  const deal = await dealIn(server(), 'active', { payout: 'sandbox_no_reply' });
  const isTold = async (role) => (await deal.get(role)).nextStep.contactSupport;
  const standing = () => Promise.all([queuedAs(deal), isTold('host'), isTold('tenant')]);
  expect(await standing()).toEqual([[], false, false]);
  await skipHours(server(), 1);
  expect(await standing()).toEqual([['order_unknown'], true, false]);
});

test('an ID check is queued from its document until the decision', async () => {
  const client = await signUp(server());
  const { url } = await bodyOf(client.post('/verification/start'));
  expect(await queuedAs(client.user)).toEqual([]);
  await bodyOf(client.post(new URL(url).pathname).attach('file', await makePhoto(), 'id.jpg'));
  expect(await queuedAs(client.user)).toEqual(['id_check']);
  await updateAsSupport(client, { idStatus: 'failed' });
  expect(await queuedAs(client.user)).toEqual([]);
});

test("a booking is found by its reference or either side's email, with both contacts", async () => {
  const deal = await dealIn(server(), 'active', {
    payout: 'sandbox_declined',
    request: { contents: 'Boxes\u001b[2J' },
  });
  const { reference } = await deal.get();
  const [tenant, host] = [deal.tenant, deal.host].map(({ user }) => ({ email: user.email }));
  const find = async (query) => (await read('/bookings', query)).items;
  for (const query of [tenant, { email: ` ${host.email.toUpperCase()}` }, { reference }]) {
    expect(await find(query)).toMatchObject([{ id: deal.id, tenant, host }]);
  }
  expect(await find({ reference, email: 'nobody@example.com' })).toEqual([]);

  const { output } = await runSupport(server(), 'bookings', 'show', reference.toLowerCase());
  for (const shown of [tenant.email, host.email, '€30.00  paid', '1 × Bicycle', 'Boxes\ufffd[2J']) {
    expect(output).toContain(shown);
  }
  expect(output).toContain('€25.50 failed, declined, next try');
});
