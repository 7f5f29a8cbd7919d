// Each function gives the instant, in epoch milliseconds, at which something falls due or opens.
import { nextRenewal } from './billing.js';
import { upcomingVisit } from './booking-visits.js';
import { addDaysTo, DAY_MS, HOUR_MS, startOfDate, toMs } from './calendar.js';
import { checkInDate, claimDeadlineOf } from './coverage.js';
import { NOTICE_DAYS } from './notice.js';
import { RATING_WINDOW_DAYS } from './ratings.js';

export const REQUEST_HOURS = 48;
export const REMINDER_HOURS = 24;
const NO_SHOW_DAYS = 7;
export const SILENT_HOST_HOURS = 72;
export const OVERSTAY_DAYS = 14;
export const CLAIMS_REMINDER_DAYS = 7;

const startOfDayAfter = (date, days, { timeZone }) => startOfDate(addDaysTo(date, days), timeZone);

export const requestExpiresAt = ({ createdAt, hostAcceptedAt }) =>
  hostAcceptedAt ? undefined : toMs(createdAt) + REQUEST_HOURS * HOUR_MS;

export const hostReminderAt = (booking, now) =>
  !booking.hostRemindedAt && now < requestExpiresAt(booking)
    ? toMs(booking.createdAt) + REMINDER_HOURS * HOUR_MS
    : undefined;

export const renewalAt = (booking) => nextRenewal(booking)?.dueAt;

export const noShowAt = (booking) =>
  Math.max(
    startOfDayAfter(booking.startDate, NO_SHOW_DAYS, booking),
    toMs(booking.acceptedAt) + NO_SHOW_DAYS * DAY_MS,
  );

export const hostSilentAt = ({ submittedAt }) => toMs(submittedAt) + SILENT_HOST_HOURS * HOUR_MS;

export const proposalLapsesAt = ({ proposal }) => (proposal ? toMs(proposal.expiresAt) : undefined);

export const visitReminderAt = (booking, now) =>
  booking.visitReminderAt && upcomingVisit(booking, now)
    ? toMs(booking.visitReminderAt)
    : undefined;

export const endingBeginsAt = (booking) =>
  booking.endDate
    ? Math.max(
        startOfDayAfter(booking.endDate, -NOTICE_DAYS, booking),
        startOfDayAfter(checkInDate(booking), 1, booking),
      )
    : undefined;

export const overstayAt = (booking) => startOfDayAfter(booking.endDate, OVERSTAY_DAYS, booking);

export const ratingClosesAt = ({ checkOutAt }) => toMs(checkOutAt) + RATING_WINDOW_DAYS * DAY_MS;

export function claimsReminderAt(booking, now) {
  if (booking.claimsRemindedAt) return undefined;
  const lastDay = claimDeadlineOf(booking);
  const isOpen = now < startOfDayAfter(lastDay, 1, booking);
  return isOpen ? startOfDayAfter(lastDay, -CLAIMS_REMINDER_DAYS, booking) : undefined;
}
