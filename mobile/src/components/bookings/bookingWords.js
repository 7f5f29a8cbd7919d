import {
  formatInstant,
  HOUR_MS,
  nextStepOf,
  otherSide,
  SEND_BACK_WAIT_HOURS,
  sendBackWaitEndsAt,
  toMs,
} from '@storage/rules';
import { serverNow } from '../../stores/serverClock';
import { deviceLocale, showCount, showDate } from '../../utils/format';

export const STATE_LOOKS = {
  requested: { label: 'Requested', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'accent' },
  active: { label: 'Active', tone: 'success' },
  ending: { label: 'Ending', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export const otherRole = ({ role }) => otherSide(role);

export const nameOf = (booking, role) => booking[role].displayName || `The ${role}`;

/** What a month is worth to the reader: the price for a tenant, the payout for a host. */
export const monthlyAmount = (booking) =>
  booking.role === 'tenant' ? booking.monthlyPrice : booking.hostPayout;

/** Worded here, since the server's "KWD 30.000" reads as thirty thousand on a German phone. */
export const showNextStep = (booking) =>
  nextStepOf(booking, booking.role, serverNow(), deviceLocale).message;

const MINUTE_MS = 60_000;
const HOURS_SHOWN_AS_HOURS = 72;

/** Rounds down, so that nobody counts on time they don't have. */
export function showTimeLeft(deadline, now) {
  const left = toMs(deadline) - toMs(now);
  const hours = Math.floor(left / HOUR_MS);
  if (left <= 0) return 'Time is up';
  if (hours >= HOURS_SHOWN_AS_HOURS) return `${showCount(Math.floor(hours / 24), 'day')} left`;
  return hours > 0 ? `${hours} h left` : `${Math.max(1, Math.floor(left / MINUTE_MS))} min left`;
}

/** How soon new photos would spare a month if the check-out were sent back now, if at all. */
export function showSendBackWait(booking) {
  if (!booking.disputedAt) return `within ${SEND_BACK_WAIT_HOURS} hours`;
  const endsAt = sendBackWaitEndsAt(booking);
  return endsAt > toMs(serverNow()) ? `by ${formatInstant(endsAt, booking.timeZone)}` : undefined;
}

/** The first month has no date until check-in. */
export const showPeriod = ({ periodStart }) =>
  periodStart ? `Month from ${showDate(periodStart)}` : 'First month';

/** Who took a step, as the reader would say it. The system's own steps name nobody. */
export function actorName(booking, actor) {
  if (actor === 'system') return undefined;
  if (actor === 'support') return 'Support';
  return actor === booking.role ? 'You' : nameOf(booking, actor);
}

export const showItem = ({ name, quantity }) => (quantity > 1 ? `${quantity} × ${name}` : name);

export const CHECK_NAMES = { in: 'Check-in', out: 'Check-out' };

export const visitName = ({ checkInAt }) => (checkInAt ? 'Visit' : 'Drop-off');
