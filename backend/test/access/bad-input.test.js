// RUNS_PER_FIELD and SEED make the search longer, or another one.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { brokenInvariants } from '../support/bookings';
import { applyMutation, mutationsOf } from './support/mutations';
import { listOperations, Route } from './support/route';
import { SAMPLES } from './support/samples';
import { useWorld } from './support/world';

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 4);
const SEED = Number(process.env.SEED ?? 1);
const ROUTE_TIMEOUT_MS = 30_000 * RUNS_PER_FIELD;

const world = useWorld();
let operations, ids;

beforeAll(async () => {
  operations = await listOperations(world);
  ids = await world.awkwardIds();
});

// That is good input, and would bill each running booking for a thousand years.
const isClockJump = (name, { changes }) =>
  name === 'POST /sandbox/clock' &&
  changes.some(([, value]) => /^2999/.test(JSON.stringify(value)?.slice(1)));

test('every route has a sample', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(Object.keys(operations).sort());
});

test.each(Object.keys(SAMPLES))(
  '%s never fails on our side',
  async (name) => {
    const route = new Route(world, name);
    async function send(mutation) {
      const sample = await route.sample();
      const headers = { 'Idempotency-Key': randomUUID(), ...sample.headers };
      return route.send(sample.as, applyMutation({ ...sample, headers }, mutation));
    }
    const { examples, arbitrary, size } = mutationsOf(operations[name], ids);
    const property = fc.asyncProperty(arbitrary, async (mutation) => {
      fc.pre(!isClockJump(name, mutation));
      expect((await send(mutation)).status).toBeLessThan(500);
    });
    await fc.assert(property, {
      seed: SEED,
      examples: examples.map((example) => [example]),
      numRuns: examples.length + size * RUNS_PER_FIELD,
      endOnFailure: true,
    });
    // So each refusal above was one step from success, and changed nothing.
    expect((await send({ changes: [] })).ok).toBe(true);
  },
  ROUTE_TIMEOUT_MS,
);

test('whatever was accepted broke no invariant, and no job', async () => {
  expect(await brokenInvariants(world.server)).toEqual([]);
  expect(world.server.logs().match(/^.*"level":(50|60|"error"|"fatal").*$/gm)).toBeNull();
});
