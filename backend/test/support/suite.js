import { brokenInvariants } from './bookings';
import { startServer } from './server';

/** One server for a test file, audited at the end. Returns a getter for it. */
export function auditedServer(options) {
  let server;
  beforeAll(async () => {
    server = await startServer(options);
  });
  afterAll(async () => {
    const broken = await brokenInvariants(server).finally(() => server.stop());
    expect(broken).toEqual([]);
  });
  return () => server;
}

/** A refusal as [status, code], or as [400, { field: code }] for bad fields. */
export async function refusalOf(request) {
  const { status, body } = await request;
  const fieldCodes = Object.entries(body.fields ?? {}).map(([field, { code }]) => [field, code]);
  return [status, body.fields ? Object.fromEntries(fieldCodes) : body.code];
}

export const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();
