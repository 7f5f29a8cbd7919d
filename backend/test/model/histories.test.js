import fc from 'fast-check';
import { makeHost, makeTenant, uploadPhoto } from '../support/actors';
import { brokenInvariants } from '../support/bookings';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';
import { History, historyArbitrary, MUST_SEE } from './history';

const HISTORIES = Number(process.env.HISTORIES ?? 20);
const SEED = Number(process.env.SEED ?? 1);
// A history lasts months, so each batch gets an empty server with its clock at today.
const BATCH_SIZE = 50;
// As long as its access tokens last.
const BATCH_TIMEOUT_MS = 15 * 60_000;

const batches = Array.from({ length: Math.ceil(HISTORIES / BATCH_SIZE) }, (_, index) => ({
  seed: SEED + index,
  numRuns: Math.min(BATCH_SIZE, HISTORIES - index * BATCH_SIZE),
}));

async function castOn(server) {
  const clients = await Promise.all(
    [makeHost, makeTenant, makeTenant, makeTenant].map((make) => make(server)),
  );
  for (const client of clients) {
    // A photo that no record holds would be removed after a week.
    const { photoUrl } = await bodyOf(client.patch('/me', { photoUrl: await uploadPhoto(client) }));
    client.photoUrls = [photoUrl];
  }
  const [host, ...tenants] = clients;
  return { server, host, tenants };
}

const seen = new Set();

test.each(batches)(
  '$numRuns random histories from seed $seed keep area, money and coverage right',
  async (batch) => {
    const server = await startServer();
    try {
      const cast = await castOn(server);
      const property = fc.asyncProperty(historyArbitrary, (history) =>
        new History(cast, seen).run(history),
      );
      await fc.assert(property, { ...batch, endOnFailure: true, unbiased: true });
      expect(await brokenInvariants(server)).toEqual([]);
    } finally {
      await server.stop();
    }
  },
  BATCH_TIMEOUT_MS,
);

test('together they got far enough to prove something', () => {
  expect(MUST_SEE.filter((name) => !seen.has(name))).toEqual([]);
});
