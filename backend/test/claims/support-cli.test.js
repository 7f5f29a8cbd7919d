import { dealIn, skipHours } from '../support/bookings';
import { bodyOf } from '../support/client';
import { runSupport } from '../support/cli';
import { auditedServer } from '../support/suite';

const server = auditedServer();
const support = (...args) => runSupport(server(), ...args);
const AS_SAM = ['--agent', 'Sam'];

test('lists, shows, reviews and partly approves a claim', async () => {
  const deal = await dealIn(server(), 'active');
  const [{ id }] = (await deal.get()).checkEvents[0].items;
  await deal.addItem({ id, value: 400_000 });
  const { reference, id: claimId } = await deal.claim({
    itemIds: [id],
    description: 'Soaked \u001b[2J through',
  });

  expect((await support('claims', 'list', '--status', 'open')).output).toMatch(
    new RegExp(`${reference} +open +€3,800.00`),
  );
  const { output } = await support('claims', 'show', reference.toLowerCase());
  expect(output).toMatch(/Bicycle, 1 × €800.00 +Bicycle, 1 × €4,000.00/);
  expect(output).not.toContain('\u001b');

  await support('claims', 'review', reference, ...AS_SAM);
  const approve = (...args) =>
    support('claims', 'approve', reference, ...AS_SAM, '--amount', ...args);
  expect(await approve('3000')).toMatchObject({
    code: 1,
    output: expect.stringContaining('needs a reason'),
  });
  expect((await approve('3.000,00', '--reason', 'Wear')).output).toMatch(
    /Coverage left +€2,000.00/,
  );
  expect((await bodyOf(deal.tenant.get(`/claims/${claimId}`))).approvedAmount).toBe(300_000);
});

test('a list says when it is cut short', async () => {
  const deal = await dealIn(server(), 'active');
  for (const amount of [100, 200]) await deal.claim({ amount });
  expect((await support('claims', 'list', '--limit', '1')).output).toContain('raise --limit');
  expect((await support('claims', 'list')).output).not.toContain('raise --limit');
});

test('confirms a check-in for a silent host, and audits', async () => {
  const deal = await dealIn(server(), 'accepted');
  await deal.submit('in');
  await skipHours(server(), 72);
  await support('bookings', 'confirm', deal.id, ...AS_SAM, '--note', 'No answer');
  expect((await deal.get()).state).toBe('active');
  expect(await support('audit')).toMatchObject({ code: 0, output: expect.stringMatching(/^ok /) });
});
