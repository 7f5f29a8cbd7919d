import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './support';
import { audit, SMALL_PHONE } from './tour/audit';
import { setScene, ZURICH } from './tour/scene';
import { TOURS } from './tour/tours';

const SCREENS = path.join(__dirname, '../mobile/src/screens');

test.describe.configure({ mode: 'parallel', timeout: 360_000 });

test('the tours stop at every screen', () => {
  const screens = readdirSync(SCREENS).map((folder) => folder.replace(/(List)?Screen$/, ''));
  const stops = Object.values(TOURS).flatMap((tour) => tour.stops);
  expect(new Set(stops.map(([name]) => name.split(':')[0]))).toEqual(new Set(screens));
});

for (const [who, { as, stages, stops }] of Object.entries(TOURS)) {
  test(`every screen is accessible to ${who}`, async ({ server, openApp }) => {
    const scene = await setScene(server, stages);
    const visitor = typeof as === 'function' ? await as(server) : scene[as];
    const page = await openApp(visitor ?? server, {
      theme: 'system',
      viewport: SMALL_PHONE,
      geolocation: visitor && ZURICH,
    });

    for (const [name, ...moves] of stops) {
      await test.step(name, async () => {
        for (const move of moves) await move(page, scene);
        await audit(page, name);
      });
    }
  });
}
