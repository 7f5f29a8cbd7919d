// "How much room do I need?": lays things out on a floor, and gives the area to book.
import { AREA_STEP_M2 } from './area.js';

export const MAX_OF_A_KIND = 200;

/** Estimates of the floor that one takes, in cm, and of how many stack on that floor. */
// prettier-ignore
export const FOOTPRINT_ESTIMATES = [
  { kind: 'box', one: 'moving box', many: 'moving boxes', width: 50, depth: 40, stack: 4 },
  { kind: 'suitcase', one: 'suitcase', many: 'suitcases', width: 70, depth: 50, stack: 4 },
  { kind: 'bike', one: 'bike', many: 'bikes', width: 180, depth: 50, stack: 1 },
  { kind: 'mattress', one: 'mattress', many: 'mattresses', width: 200, depth: 25, stack: 1 },
  { kind: 'sofa', one: 'sofa', many: 'sofas', width: 200, depth: 90, stack: 1 },
  { kind: 'armchair', one: 'armchair', many: 'armchairs', width: 80, depth: 80, stack: 1 },
  { kind: 'table', one: 'table', many: 'tables', width: 140, depth: 80, stack: 2 },
  { kind: 'chair', one: 'chair', many: 'chairs', width: 50, depth: 50, stack: 2 },
  { kind: 'wardrobe', one: 'wardrobe', many: 'wardrobes', width: 100, depth: 60, stack: 1 },
  { kind: 'appliance', one: 'large appliance', many: 'large appliances', width: 60, depth: 60, stack: 1 },
];

const STEP_CM2 = AREA_STEP_M2 * 10_000;
const FLOOR_WIDTHS = Array.from({ length: 51 }, (_, index) => 100 + index * 10);

const countedKinds = (counts) => FOOTPRINT_ESTIMATES.filter(({ kind }) => counts[kind] > 0);

const pilesOf = (counts) =>
  countedKinds(counts)
    .flatMap(({ kind, width, depth, stack }) =>
      Array(Math.ceil(counts[kind] / stack)).fill({ kind, width, depth }),
    )
    .sort((a, b) => b.depth - a.depth);

/** Row by row, deepest first. That way one more thing never needs less room. */
function layOut(piles, width) {
  let [x, y, usedDepth] = [0, 0, 0];
  const placed = piles.map((pile) => {
    if (x + pile.width > width) [x, y] = [0, usedDepth];
    usedDepth = Math.max(usedDepth, y + pile.depth);
    x += pile.width;
    return { ...pile, x: x - pile.width, y };
  });
  const steps = Math.ceil((width * usedDepth) / STEP_CM2);
  return { areaM2: steps * AREA_STEP_M2, width, depth: (steps * STEP_CM2) / width, piles: placed };
}

const oblongness = ({ width, depth }) => Math.abs(Math.log(width / depth / 2));

/**
 * `counts` is kind → how many. Gives the smallest floor found, as `{ areaM2, width, depth, piles }`
 * with lengths in cm, or nothing while nothing is counted.
 */
export function estimateRoom(counts) {
  const piles = pilesOf(counts);
  if (piles.length === 0) return undefined;
  return FLOOR_WIDTHS.filter((width) => piles.every((pile) => pile.width <= width))
    .map((width) => layOut(piles, width))
    .sort((a, b) => a.areaM2 - b.areaM2 || oblongness(a) - oblongness(b))[0];
}

export const describeContents = (counts) =>
  countedKinds(counts)
    .map(({ kind, one, many }) => `${counts[kind]} ${counts[kind] === 1 ? one : many}`)
    .join(', ');
