import axios from 'axios';
import Toast from 'react-native-toast-message';

jest.mock('react-native-toast-message', () => ({ show: jest.fn(), hide: jest.fn() }));

const server = jest.fn();
axios.defaults.adapter = async (config) => {
  const { status = 200, data = {}, headers = {} } = await server(config);
  const response = { status, data, headers, config };
  if (status >= 400) throw new axios.AxiosError('Refused', undefined, config, {}, response);
  return response;
};

// Loaded after the adapter is set, because the client copies axios's defaults.
const { http, postSignedOut } = require('../src/api/client');
const { beginSession, restoreSession, signOut } = require('../src/services/session');
const { currentTokens, loadTokens, saveTokens } = require('../src/device/tokens');
const { queryClient } = require('../src/api/queryClient');
const { createUserStore, listUnsentWork } = require('../src/stores/persistedStore');
const { serverNow } = require('../src/stores/serverClock');
const { useSession } = require('../src/stores/session');

const FIRST = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const SECOND = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED = { status: 401, data: { code: 'unauthorized', message: 'Sign in' } };

const useDrafts = createUserStore('testDrafts', () => ({ drafts: [] }), {
  describeUnsent: ({ drafts }) => drafts.length && `${drafts.length} draft`,
});

const isSignedIn = () => useSession.getState().isSignedIn;
const refreshCalls = () => server.mock.calls.filter(([{ url }]) => url === '/auth/refresh');
const timeOut = () => Promise.reject(new axios.AxiosError('timeout', 'ECONNABORTED'));

/** The first access token has expired, and `refresh` answers the refresh call. */
const expireToken = (refresh) =>
  server.mockImplementation(({ url, headers }) => {
    if (url === '/auth/refresh') return refresh();
    return headers.Authorization === 'Bearer access-2' ? { data: url } : UNAUTHORIZED;
  });

beforeEach(async () => {
  jest.clearAllMocks();
  server.mockResolvedValue({});
  await beginSession({ ...FIRST, user: { id: 'ana' } });
});

afterAll(() => queryClient.clear());

test('a call carries the bearer token and a 15 s timeout', async () => {
  await http.get('/me');
  expect(server.mock.calls[0][0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer access-1' },
  });
});

test('five calls that get 401 together share one refresh', async () => {
  expireToken(() => ({ data: SECOND }));
  const urls = ['/a', '/b', '/c', '/d', '/e'];

  expect(await Promise.all(urls.map((url) => http.get(url)))).toEqual(urls);
  expect(refreshCalls()).toHaveLength(1);
  expect(await loadTokens()).toMatchObject(SECOND);
  expect(isSignedIn()).toBe(true);
});

test('a 401 that arrives after the refresh uses the new token', async () => {
  let answerSlowCall;
  expireToken(() => ({ data: SECOND }));
  server.mockImplementationOnce(() => new Promise((resolve) => (answerSlowCall = resolve)));
  const slow = http.get('/slow');
  await http.get('/fast');
  answerSlowCall(UNAUTHORIZED);

  expect(await slow).toBe('/slow');
  expect(refreshCalls()).toHaveLength(1);
});

test.each([
  ['times out', timeOut],
  ['meets a busy server', () => ({ status: 503 })],
])('stays signed in when the refresh %s', async (_what, refresh) => {
  expireToken(refresh);
  await expect(http.get('/me')).rejects.toMatchObject({ isTemporary: true });
  expect(isSignedIn()).toBe(true);
  expect(await loadTokens()).toMatchObject(FIRST);

  await expect(http.get('/me')).rejects.toMatchObject({ isTemporary: true });
  const keys = refreshCalls().map(([{ headers }]) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('starts signed in without asking the server', async () => {
  useSession.setState({ isSignedIn: false });
  await restoreSession();
  expect(isSignedIn()).toBe(true);
  expect(server).not.toHaveBeenCalled();
});

test('a refused refresh ends the session, and only the same user gets the drafts back', async () => {
  useDrafts.setState({ drafts: ['claim'] });
  expireToken(() => UNAUTHORIZED);
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(isSignedIn()).toBe(false);
  expect(await loadTokens()).toBeNull();

  await beginSession({ ...SECOND, user: { id: 'ana' } });
  expect(listUnsentWork()).toEqual(['1 draft']);
  await beginSession({ ...SECOND, user: { id: 'ben' } });
  expect(listUnsentWork()).toEqual([]);
});

test('a refresh that answers after sign-out does not sign back in', async () => {
  expireToken(async () => {
    await signOut();
    return { data: SECOND };
  });
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(currentTokens()).toBeNull();
});

test.each([
  ['reply', () => ({ data: { id: 'ana' } })],
  ['timeout', timeOut],
])(
  "one user's late %s is withheld from the next, and is not worth repeating",
  async (_what, end) => {
    server.mockImplementationOnce(() => beginSession({ ...SECOND, user: { id: 'ben' } }).then(end));
    await expect(http.patch('/me', {})).rejects.toMatchObject({
      code: 'signed_out',
      mayHaveArrived: false,
    });
    expect(refreshCalls()).toEqual([]);
  },
);

test("one user's refused refresh does not sign the next one out", async () => {
  expireToken(() => beginSession({ ...SECOND, user: { id: 'ben' } }).then(() => UNAUTHORIZED));
  await expect(http.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(isSignedIn()).toBe(true);
});

test("a call never goes out with the tokens that another tab's user saved", async () => {
  server.mockImplementationOnce(() => saveTokens(SECOND, 'ben').then(() => UNAUTHORIZED));
  await expect(http.put('/items/1', {})).rejects.toMatchObject({ code: 'signed_out' });
  expect(server.mock.calls.filter(([{ method }]) => method === 'put')).toHaveLength(1);
});

test('signing out offline clears tokens, drafts, cached data and any alert', async () => {
  useDrafts.setState({ drafts: ['claim'] });
  server.mockImplementation(timeOut);
  Toast.hide.mockClear();
  await signOut();
  expect(await loadTokens()).toBeNull();
  expect(useDrafts.getState().drafts).toEqual([]);
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
  expect(Toast.hide).toHaveBeenCalledTimes(1);
});

test('a wrong password starts no refresh', async () => {
  server.mockResolvedValue(UNAUTHORIZED);
  await expect(postSignedOut('/auth/login', {})).rejects.toMatchObject({ status: 401 });
  expect(refreshCalls()).toEqual([]);
});

test("a suspended user's 403 shows its message", async () => {
  const data = { code: 'suspended', message: 'Your account is suspended' };
  server.mockResolvedValue({ status: 403, data });
  await expect(http.post('/bookings', {})).rejects.toMatchObject(data);
  expect(Toast.show).toHaveBeenCalledWith(expect.objectContaining({ text1: data.message }));
});

test('failures come in one shape', async () => {
  const fields = { amount: { code: 'too_large', message: 'Too much' } };
  server.mockResolvedValueOnce({ status: 400, data: { code: 'bad', message: 'Check', fields } });
  await expect(http.post('/x')).rejects.toMatchObject({ status: 400, fields, isTemporary: false });

  server.mockResolvedValueOnce({ status: 502, data: '<html>Bad gateway</html>' });
  await expect(http.get('/x')).rejects.toMatchObject({ code: 'unexpected', isNetwork: false });

  server.mockImplementationOnce(timeOut);
  await expect(http.get('/x')).rejects.toMatchObject({ status: 0, isNetwork: true });
});

test("time follows the server's clock", async () => {
  server.mockResolvedValue({ headers: { 'x-server-time': '2031-05-01T10:00:00.000Z' } });
  await http.get('/me');
  expect(serverNow().toISOString()).toMatch(/^2031-05-01T10:00/);
});
