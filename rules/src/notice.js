import { addDaysTo, dateInZone, formatDate } from './calendar.js';
import { dateCheck, findProblems, optional, problem } from './checks.js';

export const NOTICE_DAYS = 14;
export const MAX_END_DAYS_AHEAD = 3650;

export const noticeChecks = { endDate: optional(dateCheck('End date')) };

/** The end dates that notice may name; `first` is the default. A set date never moves back. */
export function noticeDateRange({ state, endDate, timeZone }, now) {
  const today = dateInZone(now, timeZone);
  const latestWithEndDate = state === 'ending' ? addDaysTo(endDate, -1) : endDate;
  return {
    first: addDaysTo(today, NOTICE_DAYS),
    last: latestWithEndDate ?? addDaysTo(today, MAX_END_DAYS_AHEAD),
  };
}

export function validateNotice(notice, { booking, now }) {
  const { first, last } = noticeDateRange(booking, now);
  return findProblems(noticeChecks, notice, {
    endDate(endDate) {
      if (endDate < first) {
        const advice = `Pick ${formatDate(first)} or later`;
        return problem('too_early', `Notice takes at least ${NOTICE_DAYS} days. ${advice}`);
      }
      if (endDate > last) {
        return problem('too_late', `End date can be ${formatDate(last)} at the latest`);
      }
    },
  });
}
