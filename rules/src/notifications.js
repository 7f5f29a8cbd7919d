import { BOOKING_PROCESS } from './booking-process.js';
import { CLAIM_NEWS } from './claims.js';

export const NOTIFICATION_TOPICS = ['bookings', 'payments', 'insurance', 'messages', 'account'];

/** `todo` waits for the reader. */
export const NOTIFICATION_TONES = ['good', 'bad', 'todo', 'neutral'];

const OTHER_NEWS = [
  ['bookings', 'address_changed', 'The host changed the address or map pin', 'neutral'],
  ['bookings', 'access_hours_changed', 'The host changed the access hours', 'neutral'],
  ['messages', 'message_received', 'New message', 'todo'],
  ['account', 'id_verified', 'Your ID is verified', 'good'],
  ['account', 'id_failed', 'Your ID check failed', 'bad'],
  ['account', 'listing_suspended', 'Support suspended your space', 'bad'],
].map(([topic, type, title, tone]) => ({ topic, type, title, tone }));

/** type → { topic, title, tone }. Settings switch a topic's alerts off; the list keeps everything. */
export const NOTIFICATION_TYPES = Object.fromEntries(
  [...BOOKING_PROCESS.flatMap(({ tells = [] }) => tells), ...CLAIM_NEWS, ...OTHER_NEWS].map(
    ({ type, topic, title, tone }) => [type, { topic, title, tone }],
  ),
);
