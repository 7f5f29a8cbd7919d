import { randomUUID } from 'node:crypto';
import { signUp, supportClient } from '../support/actors';
import { runBackend } from '../support/cli';
import { bodyOf, clientFor } from '../support/client';
import { startServer } from '../support/server';

let server, operations;

beforeAll(async () => {
  server = await startServer();
  const { paths } = await bodyOf(clientFor(server).get('/docs-json'));
  operations = Object.entries(paths).flatMap(([route, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody, parameters }]) => ({
      name: `${method.toUpperCase()} ${route}`,
      access: security ? (Object.keys(security[0])[0] ?? 'public') : 'user',
      takesJson: Boolean(requestBody?.content['application/json']),
      takesQuery: parameters.some((parameter) => parameter.in === 'query'),
      call: (client) => client[method](route.replace(/{\w+}/g, randomUUID())),
    })),
  );
});
afterAll(() => server.stop());

const namesWith = (access) =>
  operations.filter((each) => each.access === access).map(({ name }) => name);

test('no handler takes a body, query or path parameter unvalidated', async () => {
  const { output } = await runBackend('test/support/list-route-inputs.js', [], { SANDBOX: '1' });
  const routes = JSON.parse(output);
  expect(routes).toHaveLength(operations.length);

  const unvalidated = routes.filter(({ path, inputs }) => {
    const isRaw = ({ source, isValidated }) =>
      ['BODY', 'QUERY', 'PARAM'].includes(source) && !isValidated;
    const isUntaken = ([, parameter]) => !inputs.some(({ name }) => name === parameter);
    return inputs.some(isRaw) || [...path.matchAll(/:(\w+)/g)].some(isUntaken);
  });
  expect(unvalidated.map(({ name }) => name)).toEqual([]);
});

test('every body and query refuses a field that it does not know', async () => {
  const clients = {
    user: await signUp(server),
    support: supportClient(server),
    public: clientFor(server),
  };
  for (const { name, access, takesJson, takesQuery, call } of operations) {
    if (!takesJson && !takesQuery) continue;
    const { body } = await call(clients[access])[takesJson ? 'send' : 'query']({ surprise: 1 });
    expect([name, body.fields?.surprise?.code]).toEqual([name, 'unknown_field']);
  }
});

test('only these routes are public', () => {
  expect(namesWith('public').sort()).toEqual([
    'GET /auth/social/{provider}/return',
    'GET /config',
    'GET /email-confirmation/{token}',
    'GET /health',
    'GET /media/{name}',
    'GET /password-reset',
    'GET /payment-setup/return/{app}',
    'GET /verification/{token}',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'POST /auth/refresh',
    'POST /auth/register',
    'POST /auth/social',
    'POST /auth/social/finish',
    'POST /auth/social/start',
    'POST /auth/social/{provider}/return',
    'POST /password-reset',
    'POST /verification/{token}',
    'POST /verification/{token}/{result}',
  ]);
});

test('the support token is for the support and sandbox routes, and no others', () => {
  const names = operations.map(({ name }) => name);
  expect(namesWith('support')).toEqual(names.filter((name) => / \/(support|sandbox)\//.test(name)));
});

test('every other route refuses nobody and the wrong kind of token', async () => {
  const wrongClients = { user: supportClient(server), support: await signUp(server) };
  for (const { name, access, call } of operations.filter(({ access }) => access !== 'public')) {
    const replies = await Promise.all([call(clientFor(server)), call(wrongClients[access])]);
    expect([name, ...replies.map(({ status }) => status)]).toEqual([name, 401, 401]);
  }
});
