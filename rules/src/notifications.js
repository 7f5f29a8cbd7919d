import { BOOKING_PROCESS } from './booking-process.js';
import { HOUR_MS } from './calendar.js';
import { CLAIM_NEWS } from './claims.js';
import { formatMoney } from './money.js';

export const NOTIFICATION_TOPICS = ['bookings', 'payments', 'insurance', 'messages', 'account'];

/** `todo` waits for the reader. */
export const NOTIFICATION_TONES = ['good', 'bad', 'todo', 'neutral'];

/** Ids in one call. */
export const MAX_MARKED_READ = 1000;

const OTHER_NEWS = [
  ['bookings', 'address_changed', 'The host changed the address or map pin', 'neutral'],
  ['bookings', 'access_hours_changed', 'The host changed the access hours', 'neutral'],
  ['bookings', 'inventory_changed', 'Your tenant added or retrieved items', 'neutral'],
  ['messages', 'message_received', 'New message', 'todo'],
  ['account', 'id_verified', 'Your ID is verified', 'good'],
  ['account', 'id_failed', 'Your ID check failed', 'bad'],
  ['account', 'listing_suspended', 'Support suspended your space', 'bad'],
  ['account', 'password_changed', 'Your password was changed', 'neutral'],
  ['account', 'email_changed', 'Your email address was changed', 'neutral'],
  ['account', 'payout_account_changed', 'Your payout account was changed', 'neutral'],
].map(([topic, type, title, tone]) => ({ topic, type, title, tone }));

/** type → { topic, title, tone }. Settings switch a topic's alerts off; the list keeps everything. */
export const NOTIFICATION_TYPES = Object.fromEntries(
  [...BOOKING_PROCESS.flatMap(({ tells = [] }) => tells), ...CLAIM_NEWS, ...OTHER_NEWS].map(
    ({ type, topic, title, tone }) => [type, { topic, title, tone }],
  ),
);

/** These name the booking's monthly price. */
export const NEWS_OF_RENT = ['booking_requested', 'booking_reminder', 'booking_accepted'];

/** No setting holds these back, or an intruder would switch them off first. */
export const SECURITY_NEWS = ['password_changed', 'email_changed', 'payout_account_changed'];

// They ask nothing of the reader, or come together with a check's confirmation.
const NEVER_MAILED = ['rating_received', 'coverage_started', 'coverage_ended', 'inventory_changed'];

/** How long a notification waits before it is mailed, or null if it never is. */
export function mailDelayMs(type) {
  if (NEVER_MAILED.includes(type)) return null;
  return NOTIFICATION_TYPES[type].topic === 'messages' ? HOUR_MS : 0;
}

export const isNewsWanted = ({ type, topic }, settings) =>
  SECURITY_NEWS.includes(type) || settings[topic] !== false;

/** The line under a notification's title: "Ana · €30.00 · Dry garage". */
export const describeNews = ({ personName, amount, currency, subject }, showMoney = formatMoney) =>
  [personName, amount && showMoney(amount, currency), subject].filter(Boolean).join(' · ');
