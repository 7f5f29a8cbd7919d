import { RETRY_DAYS } from './billing.js';
import { CLAIMS_REMINDER_DAYS, REMINDER_HOURS, REQUEST_HOURS } from './booking-deadlines.js';

const TITLES_BY_TOPIC = {
  bookings: {
    booking_requested: 'New storage request',
    booking_reminder: `A request expires in ${REQUEST_HOURS - REMINDER_HOURS} hours`,
    booking_accepted: 'Booking confirmed',
    booking_declined: 'Request declined',
    booking_cancelled: 'Booking cancelled',
    booking_expired: 'Request expired',
    declared_value_changed: 'Declared value corrected',
    address_changed: 'The host changed the address or map pin',
    access_hours_changed: 'The host changed the access hours',
    check_in_submitted: 'Check-in to confirm',
    check_in_confirmed: 'Check-in confirmed',
    check_out_submitted: 'Check-out to confirm',
    check_out_confirmed: 'Check-out confirmed',
    check_sent_back: 'The host sent your photos back',
    notice_given: 'Notice given',
    booking_ending: 'The end date is near',
    booking_closed: 'Support closed the booking',
    rating_received: 'You have a new rating',
  },
  payments: {
    payment_paid: 'Payment made',
    payment_failed: 'Payment failed',
    booking_flagged: 'Rent is overdue',
    payment_refunded: 'Payment refunded',
    refund_delayed: `Your refund is delayed: we try again in ${RETRY_DAYS} days`,
    payout_sent: 'Payout sent',
    payout_failed: 'Payout failed: check your payout account',
  },
  insurance: {
    coverage_started: 'Your things are now insured',
    coverage_ended: 'Your coverage has ended',
    claims_closing: `${CLAIMS_REMINDER_DAYS} days left to file a claim`,
    claim_filed: 'Claim filed',
    claim_evidence_added: 'Evidence added to your claim',
    claim_reviewing: 'Claim under review',
    claim_approved: 'Claim approved',
    claim_partly_approved: 'Claim partly approved',
    claim_rejected: 'Claim rejected',
    claim_withdrawn: 'Claim withdrawn',
  },
  messages: {
    message_received: 'New message',
  },
  account: {
    id_verified: 'Your ID is verified',
    id_failed: 'Your ID check failed',
    listing_suspended: 'Support suspended your space',
  },
};

export const NOTIFICATION_TOPICS = Object.keys(TITLES_BY_TOPIC);

/** type → { topic, title }. Settings switch a topic's alerts off; the list keeps everything. */
export const NOTIFICATION_TYPES = Object.fromEntries(
  Object.entries(TITLES_BY_TOPIC).flatMap(([topic, titles]) =>
    Object.entries(titles).map(([type, title]) => [type, { topic, title }]),
  ),
);
