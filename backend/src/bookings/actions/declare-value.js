import { addDaysTo, previewDeclaredValue, validateDeclaredValue } from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { UNCHANGED } from '../engine/booking-change';

/** A correction before check-in, and afterwards a raise that counts from the next day. */
export function declareValue(change, { body }) {
  const { booking, now } = change;
  const { declaredValue } = body;
  if (booking.declaredValue === declaredValue) return UNCHANGED;
  assertNoProblems(validateDeclaredValue(body, { booking }));

  const { from, limitBefore, limit } = previewDeclaredValue(booking, declaredValue, now);
  // After a first raise today, today's limit is on record already.
  if (from && limit > limitBefore && limitBefore === booking.coverageLimit) {
    const earlier = { lastDay: addDaysTo(from, -1), limit: limitBefore };
    change.add('EarlierLimit', undefined, earlier);
    booking.earlierLimits.push(earlier);
  }
  Object.assign(booking, { declaredValue, coverageLimit: limit });
  return { amount: declaredValue, ...(from && { from }) };
}
