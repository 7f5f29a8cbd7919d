import fc from 'fast-check';
import { distanceKm, snapPoint } from '../src/geo.js';
import { bestValueScore } from '../src/search.js';

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('distance follows the globe, across the antimeridian and the pole', () => {
  const paris = { lat: 48.8566, lon: 2.3522 };
  expect(distanceKm(paris, { lat: 51.5074, lon: -0.1278 })).toBeCloseTo(343.56, 1);
  expect(distanceKm({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 })).toBeCloseTo(2.13);
  expect(distanceKm({ lat: 89.99, lon: 0 }, { lat: 89.99, lon: 180 })).toBeCloseTo(2.22);
});

test('a snapped point is near the real one, and snaps to itself', () => {
  fc.assert(
    fc.property(points, (point) => {
      const snapped = snapPoint(point);
      expect(distanceKm(point, snapped)).toBeLessThan(0.3);
      expect(snapPoint(snapped)).toEqual(snapped);
    }),
    { numRuns: 2000 },
  );
});

test.each([0, 52.5, -78])('squares are about 300 m wide at latitude %d', (lat) => {
  const row = Array.from({ length: 1000 }, (_, step) => ({ lat, lon: step / 1000 }));
  const squares = new Set(row.map((point) => snapPoint(point).lon));
  expect(distanceKm(row[0], row.at(-1)) / squares.size).toBeCloseTo(0.3, 1);
});

test('best value adds a twentieth of the price for each kilometre', () => {
  expect([0, 10, 20].map((km) => bestValueScore(1000, km))).toEqual([1000, 1500, 2000]);
});
