import { numberCheck, optional, textCheck } from './checks.js';

export const RATING_WINDOW_DAYS = 30;

export const ratingChecks = {
  stars: numberCheck('Stars', { min: 1, max: 5, whole: true }),
  comment: optional(textCheck('Comment', { min: 0, max: 500 })),
};

/** 0 until someone has rated. */
export const ratingAverage = ({ ratingSum, ratingCount }) =>
  ratingCount ? Math.round((ratingSum / ratingCount) * 100) / 100 : 0;
