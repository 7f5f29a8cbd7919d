const FIRST_MS = 500;
const LONGEST_MS = 30_000;

/** The wait after so many failures in a row. Jitter keeps devices from all returning at once. */
export const backoffMs = (failures) =>
  Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) * (0.75 + Math.random() / 4);
