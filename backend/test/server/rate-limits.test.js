import { CHAT_LIMITS } from '@storage/rules';
import { PASSWORD, publishListing } from '../support/actors';
import { Deal, skipHours } from '../support/bookings';
import { joinThread, startThread } from '../support/chat';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';
import { statusesOf } from '../support/suite';

const from = (address, request) => request.set('X-Forwarded-For', address);

/** How many calls get through before the first 429. */
async function countAllowed(call) {
  for (let count = 0; count < 1000; count++) {
    if ((await call(count)).status === 429) return count;
  }
}

describe('behind a configured proxy', () => {
  let server;

  beforeAll(async () => {
    server = await startServer({ env: { RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' } });
  });
  afterAll(() => server.stop());

  async function signUpAs(name) {
    const credentials = { email: `${name}@example.com`, password: PASSWORD };
    const { accessToken } = await bodyOf(clientFor(server).post('/auth/register', credentials));
    return clientFor(server, accessToken);
  }

  test('each address gets 20 sign-ins, however it spells the route', async () => {
    const routes = ['/auth/login', '/AUTH/Login/', '/auth/register', '/auth/social'];
    const signIn = (address, index = 0) => from(address, clientFor(server).post(routes[index % 4]));
    expect(await countAllowed((index) => signIn('192.0.2.1', index))).toBe(20);

    const { body } = await signIn('192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);
    expect(body).toEqual({ code: 'too_many_requests', message: expect.stringMatching(/Wait \d+/) });
    await signIn('192.0.2.2').expect(400);
  });

  test('each user gets 120 uploads and 300 other writes, and can still read', async () => {
    const [busy, neighbour] = [await signUpAs('busy'), await signUpAs('neighbour')];
    expect(await countAllowed(() => busy.post('/media'))).toBe(120);
    expect(await countAllowed(() => busy.post('/devices'))).toBe(300);
    await busy.get('/me').expect(200);
    await neighbour.patch('/me', {}).expect(200);
  });

  test('sending too fast closes the socket with the limit', async () => {
    const started = await startThread(server);
    const socket = await joinThread(started.tenant, started.thread.id);
    for (let count = 0; count < CHAT_LIMITS.framesPerWindow; count += 1) socket.emit('typing');
    expect(await socket.closed).toBe(4429);
    expect(socket.unread.at(-1).data.message).toMatch('60 messages in 10 seconds');
  });

  test('a tenant has 20 open requests, 3 on one listing, also when they are sent at once', async () => {
    const deal = await Deal.open(server);
    const body = await deal.requestBody({ startDate: await deal.dateAhead(5) });
    const send = ({ id }) => deal.tenant.post('/bookings', { ...body, listingId: id });
    const times = (count, value) => Array(count).fill(value);
    expect(await statusesOf(times(5, deal.listing).map(send))).toEqual([201, 201, 201, 409, 409]);

    const spaces = times(8, { mediaUrls: deal.listing.mediaUrls });
    const others = await Promise.all(spaces.map((space) => publishListing(deal.host, space)));
    expect(await statusesOf(times(3, others).flat().map(send))).toEqual([
      ...times(17, 201),
      ...times(7, 409),
    ]);
    await skipHours(server, 48);
    await send(deal.listing).expect(201);
  });
});

test('outside the sandbox, neither RATE_LIMITS=off nor a forwarded address lifts them', async () => {
  const server = await startServer({ env: { SANDBOX: '0', RATE_LIMITS: 'off' } });
  try {
    const signIn = (index) => from(`192.0.2.${index}`, clientFor(server).post('/auth/login'));
    expect(await countAllowed(signIn)).toBe(20);
  } finally {
    await server.stop();
  }
});
