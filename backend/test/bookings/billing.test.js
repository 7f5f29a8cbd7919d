import { sumOfAmounts } from '@storage/rules';
import { dealIn, goToDate, notificationTypes, skipDays, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { saveCard } from '../support/money';
import { auditedServer } from '../support/suite';

const server = auditedServer();
const periodsOf = async (deal) => (await deal.get()).payments.map(({ periodStart }) => periodStart);
const totalOf = async (deal, kind) =>
  sumOfAmounts((await deal.ledger()).filter((entry) => entry.kind === kind));

async function activeSince(date, options) {
  await goToDate(server(), date);
  return dealIn(server(), 'active', options);
}

test('6 m² at €12 from 31 January to 31 August is 7 payments', async () => {
  const deal = await activeSince('2101-01-31', { request: { areaM2: 6, endDate: '2101-08-31' } });
  await goToDate(server(), '2101-08-31', { hour: 23.9 });
  expect(await deal.get()).toMatchObject({ state: 'ending', nextCharge: null });
  await deal.check('out');
  await skipDays(server(), 90);
  expect(await periodsOf(deal)).toEqual(
    ['01-31', '02-28', '03-31', '04-30', '05-31', '06-30', '07-31'].map((day) => `2101-${day}`),
  );
  expect([await totalOf(deal, 'charge'), await totalOf(deal, 'payout')]).toEqual([50_400, 42_840]);
  const { items } = await bodyOf(deal.host.get('/payouts'));
  expect(items).toHaveLength(7);
  expect(items[0]).toMatchObject({
    amount: 6120,
    fee: 1080,
    status: 'paid',
    periodStart: '2101-07-31',
  });
});

test("the host's share waits for check-in, from which the months count", async () => {
  await goToDate(server(), '2102-03-01');
  const deal = await dealIn(server(), 'accepted', { request: { startDate: '2102-03-20' } });
  await goToDate(server(), '2102-03-05');
  expect(await totalOf(deal, 'payout')).toBe(0);
  expect((await deal.check('in')).nextCharge).toEqual({ date: '2102-04-05', amount: 3000 });
  expect(await totalOf(deal, 'payout')).toBe(2550);
  await goToDate(server(), '2102-04-04', { hour: 23.99 });
  expect(await periodsOf(deal)).toEqual(['2102-03-05']);
  await goToDate(server(), '2102-04-05', { hour: 0 });
  expect(await totalOf(deal, 'charge')).toBe(6000);
  await deal.act('host', 'notice');
  await deal.check('out');
});

test("leaving on a month's first day costs no new month, whatever the end date", async () => {
  const deal = await activeSince('2102-07-10');
  await deal.act('tenant', 'notice', { endDate: '2102-08-20' });
  await goToDate(server(), '2102-08-10', { hour: 23.9 });
  await deal.submit('out');
  await goToDate(server(), '2102-09-15');
  await deal.confirm('out');
  expect(await totalOf(deal, 'charge')).toBe(3000);
});

test('renewals wait for any submission, and for 72 h after the first two send-backs', async () => {
  const deal = await activeSince('2103-01-10');
  async function sendBackOn(date) {
    await deal.submit('out');
    await goToDate(server(), date);
    await deal.act('host', 'send-back', { note: 'The sofa is still here' });
  }
  await deal.act('tenant', 'notice');
  for (const date of ['2103-02-15', '2103-03-15']) {
    await sendBackOn(date);
    await skipHours(server(), 71.9);
    expect(await periodsOf(deal)).toHaveLength(1);
  }
  await deal.submit('out');
  await deal.act('host', 'send-back', { note: 'A third one leaves the wait as it is' });
  expect(await periodsOf(deal)).toHaveLength(1);
  await skipHours(server(), 0.1);
  expect(await totalOf(deal, 'charge')).toBe(9000);
  await sendBackOn('2103-04-11');
  expect(await totalOf(deal, 'charge')).toBe(12_000);
  await deal.check('out');
});

test('the second scheduled failure flags; arrears block nothing; paying clears', async () => {
  const deal = await activeSince('2104-01-10');
  await saveCard(deal, 'sandbox_declined');
  await goToDate(server(), '2104-02-12', { hour: 23.9 });
  await deal.act('tenant', 'pay');
  expect(await deal.act('tenant', 'pay')).toMatchObject({ flagged: false, amountDue: 3000 });
  await goToDate(server(), '2104-02-13', { hour: 0 });
  expect(await deal.get('host')).toMatchObject({ flagged: true, state: 'active' });
  for (const side of [deal.tenant, deal.host]) {
    expect(await notificationTypes(side, deal.id)).toContain('booking_flagged');
  }
  await goToDate(server(), '2104-03-20');
  await deal.claim();
  await deal.act('host', 'notice');
  expect(await deal.check('out')).toMatchObject({ state: 'ended', amountDue: 6000 });
  await saveCard(deal, 'sandbox_ok');
  expect(await deal.act('tenant', 'pay')).toMatchObject({ flagged: false, amountDue: 0 });
  expect([await totalOf(deal, 'charge'), await totalOf(deal, 'payout')]).toEqual([9000, 7650]);
});

test('a failed payout is sent again, to the newest account', async () => {
  const deal = await activeSince('2105-01-10', { payout: 'sandbox_declined' });
  const statuses = async () =>
    (await bodyOf(deal.host.get('/payouts'))).items.map(({ status }) => status);
  expect(await statuses()).toEqual(['failed']);
  await bodyOf(deal.host.post('/payout-account', { token: 'sandbox_lost_reply' }));
  await skipHours(server(), 72);
  expect(await statuses()).toEqual(['paid']);
  expect(await totalOf(deal, 'payout')).toBe(2550);
  await deal.act('host', 'notice');
  await deal.check('out');
});

describe('a server that is killed', () => {
  const killed = auditedServer({ ownProcess: true });

  test('business time and due work outlive a restart', async () => {
    await goToDate(killed(), '2106-01-10');
    const deal = await dealIn(killed(), 'active');
    await killed().restart({ signal: 'SIGKILL' });
    expect(await deal.dateAhead(0)).toBe('2106-01-10');
    await goToDate(killed(), '2106-03-10');
    expect(await totalOf(deal, 'charge')).toBe(9000);
  });
});
