import { once } from 'node:events';
import { formatDate, formatInstant, HOUR_MS, toMs } from '@storage/rules';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../faults/support/wait';
import { makeHost, makeTenant, signUp, updateAsSupport } from '../support/actors';
import { BERLIN, dealIn, goToDate, skipHours } from '../support/bookings';
import { joinThread, startThread } from '../support/chat';
import { bodyOf } from '../support/client';
import { confirmEmail, mailTo, resetTokenOf } from '../support/mail';
import { startServer } from '../support/server';

const SUPPORT_EMAIL = 'help@example.com';

let server;

beforeAll(async () => {
  server = await startServer({ env: { SUPPORT_EMAIL } });
  // Far from midnight, when support's summary is sent.
  await goToDate(server, '2100-01-10');
});
afterAll(() => server.stop());

/** All but the first mail, which holds the link to confirm the address. */
const newsTo = async ({ user }) => (await mailTo(server, user.email)).slice(0, -1);

test('news goes only to a confirmed address, follows the settings, and keeps secrets', async () => {
  const [host, tenant] = [await makeHost(server), await makeTenant(server)];
  await confirmEmail(host);
  await host.patch('/me', { notificationSettings: { payments: false } }).expect(200);
  await tenant.patch('/me', { displayName: 'Zoë\r\nBcc: 李' }).expect(200);
  const deal = await dealIn(server, 'active', { host, tenant, request: { areaM2: 2.5 } });
  const claim = await deal.claim({ amount: 15_000, description: 'The piano is ruined.' });
  await bodyOf(tenant.post(`/claims/${claim.id}/withdraw`));

  const mails = await newsTo(host);
  const textOf = (subject) => mails.find((mail) => mail.subject === subject)?.text;
  expect(textOf('New storage request')).toContain('Zoë Bcc: 李 · €30.00 · Dry garage');
  expect(textOf('Claim filed')).toContain('Zoë');
  expect(textOf('Payout sent')).toBeUndefined();
  expect(JSON.stringify(mails)).not.toMatch(/piano|Torstraße/);
  expect(await newsTo(tenant)).toEqual([]);
});

test('a mail says what the news means for its reader, by when, and where to go', async () => {
  const [host, tenant] = [await makeHost(server), await makeTenant(server)];
  for (const client of [host, tenant]) await confirmEmail(client);
  const deal = await dealIn(server, 'ended', { host, tenant });
  await bodyOf(tenant.post(`/claims/${(await deal.claim()).id}/withdraw`));
  await resetTokenOf(host);
  const { reference, endDate, coverage } = await deal.get();

  const [toHost, toTenant] = [await newsTo(host), await newsTo(tenant)];
  const textOf = (mails, subject) => mails.find((mail) => mail.subject === subject).text;
  expect(toHost[0].subject).toBe('Reset your password');
  expect(textOf(toHost, 'Notice given')).toContain(`ends on ${formatDate(endDate)}`);
  expect(textOf(toHost, 'Claim filed')).toContain('never by you');
  for (const words of [reference, formatDate(coverage.claimDeadline), `app: ${server.url}/`]) {
    expect(textOf(toTenant, 'Check-out confirmed')).toContain(words);
  }

  const { createdAt } = await deal.request();
  const expiry = formatInstant(toMs(createdAt) + 48 * HOUR_MS, BERLIN);
  expect((await newsTo(host))[0].text).toContain(`by ${expiry} (Europe/Berlin time)`);
});

test('a notification names the other side, until they delete their account', async () => {
  const { host, tenant } = await dealIn(server, 'requested', { request: { areaM2: 2.5 } });
  const request = async () =>
    (await bodyOf(host.get('/notifications'))).items.find(
      ({ type }) => type === 'booking_requested',
    );
  expect(await request()).toMatchObject({ personName: 'Tess', amount: 3000, currency: 'EUR' });
  await tenant.delete('/me').expect(200);
  expect((await request()).personName).toBe('Deleted user');
});

test('a message is mailed an hour after the first unread one, without its text', async () => {
  const { tenant, host, thread } = await startThread(server);
  await confirmEmail(host);
  const chat = await joinThread(tenant, thread.id);
  for (const mailsBefore of [0, 0, 1]) {
    expect(await newsTo(host)).toHaveLength(mailsBefore);
    await chat.say({ text: 'The key is under the mat' });
    await skipHours(server, 0.75);
  }
  const reader = await joinThread(host, thread.id);
  await skipHours(server, 2);
  expect(await newsTo(host)).toEqual([
    { to: host.user.email, subject: 'New message', text: expect.not.stringContaining('key') },
  ]);
  for (const { socket } of [chat, reader]) socket.close();
});

test('support gets one summary a day, while something waits', async () => {
  const applicant = await signUp(server);
  await updateAsSupport(applicant, { idStatus: 'pending' });
  for (const hours of [12, 12]) await skipHours(server, hours);
  await updateAsSupport(applicant, { idStatus: 'verified' });
  await skipHours(server, 24);
  expect(await mailTo(server, SUPPORT_EMAIL)).toMatchObject([
    { text: expect.stringContaining('id_check: 1') },
  ]);
});

describe('with a mail server', () => {
  const received = [];
  const fullMailboxes = new Set();
  let smtp, port;

  async function startSmtp() {
    smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        done(password === 'p@ss word' ? null : new Error('Wrong password'), { user: username }),
      onRcptTo: ({ address }, _session, done) =>
        done(
          fullMailboxes.delete(address)
            ? Object.assign(new Error('Full'), { responseCode: 452 })
            : null,
        ),
      async onData(stream, { envelope }, done) {
        received.push({
          ...(await simpleParser(stream)),
          to: envelope.rcptTo.map(({ address }) => address),
        });
        done();
      },
    });
    await once(smtp.listen(port ?? 0, '127.0.0.1'), 'listening');
    ({ port } = smtp.server.address());
  }
  const stopSmtp = () => new Promise((resolve) => smtp.close(resolve));
  const receivedBy = (email) => received.filter(({ to }) => to.includes(email));
  const outboxEmptied = (to) =>
    eventually(async () => expect(await mailTo(server, to)).toEqual([]));

  beforeAll(async () => {
    await startSmtp();
    const env = {
      SMTP_URL: `smtp://app:p%40ss%20word@127.0.0.1:${port}`,
      MAIL_FROM: 'Lager Süd <mail@example.com>',
      PUBLIC_URL: 'https://storage.example.com/',
    };
    await server.restart({ env });
    await outboxEmptied();
  });
  afterAll(() => stopSmtp());

  test('a dead one holds up no request, and its mail arrives once, also after a restart', async () => {
    await stopSmtp();
    const { email } = (await signUp(server)).user;
    await eventually(() => expect(server.logs()).toContain('Mail waits in the outbox'));
    await server.restart();
    await startSmtp();
    await outboxEmptied();
    expect(receivedBy(email)).toMatchObject([
      {
        from: { value: [{ name: 'Lager Süd', address: 'mail@example.com' }] },
        text: expect.stringContaining('\nhttps://storage.example.com/email-confirmation/'),
      },
    ]);
    expect(server.logs()).not.toMatch(/p@ss|p%40ss/);
  });

  test('a refused mail holds up no other, and is tried again', async () => {
    fullMailboxes.add('full@example.com');
    await signUp(server, { email: 'full@example.com' });
    await outboxEmptied((await signUp(server)).user.email);
    await eventually(async () => {
      await skipHours(server, 0.01);
      expect(receivedBy('full@example.com')).toHaveLength(1);
    });
    expect(fullMailboxes.size).toBe(0);
  });

  test('an address with a comma is never read as two', async () => {
    const countRefusals = () => server.logs().split('A mail was refused').length;
    const before = countRefusals();
    await signUp(server, { email: 'ana,bo@example.com' });
    await eventually(() => expect(countRefusals()).toBeGreaterThan(before));
    expect(receivedBy('bo@example.com')).toEqual([]);
  });
});
