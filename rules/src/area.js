export const AREA_STEP_M2 = 0.5;
export const MAX_AREA_M2 = 10_000;

// Moving boxes of 50 × 40 cm, stacked four high.
const BOXES_PER_M2 = 20;

/** A total may have two decimals, so the difference is rounded to hide binary noise. */
export const freeArea = ({ totalAreaM2, takenAreaM2 }) =>
  Math.round((totalAreaM2 - takenAreaM2) * 100) / 100;

export const boxesThatFit = (areaM2) => Math.floor(areaM2 * BOXES_PER_M2);
