import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { confirm } from '../../src/support/cli/terminal';
import { dealIn, decideClaim, skipHours } from '../support/bookings';
import { RECEIPT, uploadReceipt } from '../support/claims';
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
    /^Approve €3,000.00 \(78%\) of the €3,800.00 claimed in CL-\w+ of Tess.*Coverage left +€2,000.00/s,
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

test('queues, shows and saves a claim, asks, upholds, corrects and records its payment', async () => {
  const deal = await dealIn(server(), 'active');
  const documentUrls = [await uploadReceipt(deal.tenant, 'Rug 2.0 (copy).pdf')];
  const lines = [{ name: 'Rug', quantity: 1, loss: 'lost', amount: 101_000 }];
  const { id, reference } = await deal.claim({
    amount: 101_000,
    cause: 'fire',
    lines,
    documentUrls,
  });
  const later = await deal.claim({ amount: 100 });
  const folder = path.join(server().dataDir, 'saved');
  const run = async (...args) => (await support('claims', ...args)).output;
  const change = (command, ...args) => run(command, reference, ...AS_SAM, ...args);

  const [queue, shown] = await Promise.all([
    run('queue'),
    run('show', reference),
    run('save', reference, folder),
  ]);
  expect(queue).toMatch(new RegExp(`decide +${reference} .* fire +Tess.*\n.*${later.reference}`));
  expect(shown).toMatch(/1 photo, Rug 2.0 \(copy\).pdf.*Rug +Not in the inventory/s);
  expect(shown).toMatch(new RegExp(`Other claims on this booking\n.*\n${later.reference}`));
  expect(shown).not.toContain('/media/');
  expect(readdirSync(folder)).toEqual([
    '1-Rug-2-0-copy-.pdf',
    `${reference}.html`,
    'after-1.jpg',
    'before-1.jpg',
    'before-2.jpg',
  ]);
  expect(readFileSync(path.join(folder, '1-Rug-2-0-copy-.pdf'))).toEqual(RECEIPT);

  const [savedAgain, tooEarly] = await Promise.all([
    run('save', reference, folder),
    change('approve'),
    change('ask', '--note', 'How old is it?'),
  ]);
  expect(savedAgain).toContain('Name another folder');
  expect(tooEarly).toBe(
    `${reference} is open, and not under review. Run \`claims review\` first.\n`,
  );
  await decideClaim(server(), id, { status: 'approved', approvedAmount: 10_100, reason: 'Worn' });
  await bodyOf(deal.tenant.post(`/claims/${id}/appeal`, { note: 'It was new' }));
  await change('uphold', '--reason', 'It looks worn');
  expect(await change('correct', '--amount', '1010', '--reason', 'A slip')).toContain(
    'Approved so far: €101.00',
  );
  const pay = () => change('pay', '--amount', '10', '--reference', 'SEPA-1');
  expect(await pay()).toMatch(/Owed +€1,000.00/);
  expect(await pay()).toContain('SEPA-1 is on this claim already');
  const { timeline } = await bodyOf(deal.tenant.get(`/claims/${id}`));
  expect(timeline.map(({ label }) => label)).toEqual([
    'Filed',
    'Question from support',
    'Under review',
    'Partly approved',
    'Appealed',
    'Appeal answered: partly approved',
    'Corrected: approved',
    'Payment made',
  ]);
});

test.each([
  ['y\n', true],
  [' YES \n', true],
  ['n\n', false],
  ['\n', false],
  ['', false],
])('in a terminal, the answer %j lets a decision go ahead: %s', async (answer, goesAhead) => {
  const [input, output] = [Object.assign(new PassThrough(), { isTTY: true }), new PassThrough()];
  input.end(answer);
  const [{ status }] = await Promise.allSettled([confirm('Approve €101.00.', { input, output })]);
  expect(String(output.read())).toBe('Approve €101.00.\nGo ahead? [y/N] ');
  expect(status === 'fulfilled').toBe(goesAhead);
});
