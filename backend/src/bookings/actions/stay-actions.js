import {
  addDaysTo,
  noticeDateRange,
  otherSide,
  previewDeclaredValue,
  trimmedOrNull,
  validateDeclaredValue,
  validateNotice,
} from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { dropPlans, outdateProposal, recordTerms } from '../engine/agreements';
import { UNCHANGED } from '../engine/booking-change';
import { billPeriod } from '../engine/money-moves';
import { NO_CHECK_UNDER_WAY } from './check-actions';

/** A correction before check-in, and afterwards a raise that counts from the next day. */
function declareValue(change, { body }) {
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

export const STAY_ACTIONS = {
  accept(change) {
    change.booking.hostAcceptedAt = change.at;
    recordTerms(change, 'tenant', 'host');
    billPeriod(change, null);
  },

  // The refund follows from the process table, also for a charge that succeeds later.
  cancel(change, { body: { note } }) {
    Object.assign(change.booking, NO_CHECK_UNDER_WAY);
    dropPlans(change);
    return { note: trimmedOrNull(note) };
  },

  'correct-value': declareValue,

  notice(change, { role, body, before }) {
    const { booking, now } = change;
    assertNoProblems(validateNotice(body, { booking: before, now }));
    booking.endDate = body.endDate ?? noticeDateRange(before, now).first;
    recordTerms(change, role);
    outdateProposal(change);
    return { endDate: booking.endDate };
  },

  rate(change, { role, body: { stars, comment } }) {
    const { booking } = change;
    const rated = booking[otherSide(role)];
    // A trigger counts the stored user. Our copy follows, for the reply.
    rated.ratingSum += stars;
    rated.ratingCount += 1;
    change.add('Rating', booking.ratings, {
      fromUserId: booking[role].id,
      toUserId: rated.id,
      stars,
      comment: comment?.trim() ?? '',
      createdAt: change.at,
    });
    return { stars };
  },
};
