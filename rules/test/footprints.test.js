import fc from 'fast-check';
import { boxesThatFit, describeContents, estimateRoom, FOOTPRINT_ESTIMATES } from '../src/index.js';

const KINDS = FOOTPRINT_ESTIMATES.map(({ kind }) => kind);
const someKind = fc.constantFrom(...KINDS);
const someCounts = fc.dictionary(someKind, fc.integer({ min: 1, max: 12 }), { minKeys: 1 });

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.depth && b.y < a.y + a.depth;

test.each([
  [{ box: 1 }, 0.5],
  [{ box: boxesThatFit(1) }, 1],
  [{ box: boxesThatFit(3) }, 3],
  [{ bike: 1 }, 1],
  [{ sofa: 1, box: 0 }, 2],
  [{ sofa: 1, bike: 1, box: 10 }, 4],
  [{}, undefined],
])('%j needs %s m²', (counts, areaM2) => {
  expect(estimateRoom(counts)?.areaM2).toBe(areaM2);
});

test('everything stands on the floor, and nothing on something else', () => {
  fc.assert(
    fc.property(someCounts, (counts) => {
      const { areaM2, width, depth, piles } = estimateRoom(counts);
      expect(areaM2 % 0.5).toBe(0);
      expect((width * depth) / 10_000).toBeCloseTo(areaM2);
      const isMisplaced = (pile, index) =>
        pile.x + pile.width > width ||
        pile.y + pile.depth > depth ||
        piles.slice(0, index).some((other) => overlap(pile, other));
      expect(piles.filter(isMisplaced)).toEqual([]);
    }),
  );
});

test('one more thing never needs less room', () => {
  fc.assert(
    fc.property(someCounts, someKind, (counts, kind) => {
      const more = { ...counts, [kind]: (counts[kind] ?? 0) + 1 };
      expect(estimateRoom(more).areaM2).toBeGreaterThanOrEqual(estimateRoom(counts).areaM2);
    }),
  );
});

test('the count is put into words for the host', () => {
  expect(describeContents({ bike: 1, sofa: 0, box: 12 })).toBe('12 moving boxes, 1 bike');
});
