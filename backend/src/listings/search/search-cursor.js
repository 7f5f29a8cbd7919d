import {
  choiceCheck,
  currencyCheck,
  idCheck,
  MAX_AMOUNT,
  MAX_RADIUS_KM,
  numberCheck,
  problem,
} from '@storage/rules';
import { badFields } from '../../http/refusals';

/** Comes before every result. */
export const START = { rank: 0, distance: 0, id: '00000000-0000-0000-0000-000000000000' };

/** The cursor keeps the first page's currency, so that a new neighbour can't reorder the rest. */
export function writeCursor(sort, mainCurrency, { currency, rank, distance, id }) {
  const parts = [sort, mainCurrency, currency, rank, distance, id];
  return Buffer.from(parts.join(' ')).toString('base64url');
}

export function readCursor(cursor, sort) {
  const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
  const [cursorSort, mainCurrency, currency, rank, distance, id] = parts;
  const after = { currency, rank: Number(rank), distance: Number(distance), id };
  const isBroken =
    choiceCheck('Sort', [sort])(cursorSort) ??
    currencyCheck(mainCurrency) ??
    currencyCheck(currency) ??
    numberCheck('Rank', { min: 0, max: MAX_AMOUNT })(after.rank) ??
    numberCheck('Distance', { min: 0, max: MAX_RADIUS_KM })(after.distance) ??
    idCheck('Id')(id);
  if (isBroken) {
    const message = 'Cursor must be the nextCursor of the same search';
    throw badFields({ cursor: problem('invalid', message) });
  }
  return { mainCurrency, after };
}
