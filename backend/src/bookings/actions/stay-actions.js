import { noticeDateRange, otherSide, trimmedOrNull, validateNotice } from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { dropPlans, outdateProposal, recordTerms } from '../engine/agreements';
import { billPeriod } from '../engine/money-moves';
import { NO_CHECK_UNDER_WAY } from './check-actions';
import { declareValue } from './declare-value';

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
