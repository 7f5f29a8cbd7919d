import { paymentRetryAt } from './arrears.js';
import * as at from './booking-deadlines.js';
import * as is from './booking-guards.js';
import { VISIT_REMINDER_HOURS } from './booking-visits.js';
import { toMs } from './calendar.js';
import { BOOKING_STATES, RUNNING_STATES } from './enums.js';
import { transferAt } from './payment-transfers.js';
import * as offer from './proposal-guards.js';

const TENANT = ['tenant'];
const HOST = ['host'];
const BOTH = ['tenant', 'host'];
const SUPPORT = ['support'];
const SYSTEM = ['system'];
const CHECKED_IN = ['active', 'ending', 'ended'];
const NOT_CHECKED_IN = BOOKING_STATES.filter((state) => !CHECKED_IN.includes(state));

const onceTrue = (condition) => (booking, now) => (condition(booking) ? toMs(now) : undefined);
const listingGone = onceTrue(({ listing, holdsArea }) => listing.state === 'deleted' && !holdsArea);
const tenantGone = onceTrue(({ tenant }) => tenant.status === 'deleted');

const tellAbout =
  (topic) =>
  (roles, type, title, tone = 'neutral') => ({ roles, type, title, topic, tone });
const tell = tellAbout('bookings');
const tellMoney = tellAbout('payments');
const tellCover = tellAbout('insurance');

// What several rows have in common.
const MAY_BE_ACCEPTED = [is.nobodySuspended, is.hostVerified, is.listingNotSuspended, is.hasRoom];
const PAID = ['payment_paid', 'Payment made'];
const FAILED = ['payment_failed', 'Payment failed'];
const COVERAGE_ENDED = tellCover(TENANT, 'coverage_ended', 'Your coverage has ended');
// prettier-ignore
const AS = {
  declined: { to: 'declined', event: ['declined', 'Declined'], tells: [tell(TENANT, 'booking_declined', 'Request declined', 'bad')] },
  cancelled: { to: 'cancelled', event: ['cancelled', 'Cancelled'], tells: [tell(BOTH, 'booking_cancelled', 'Booking cancelled', 'bad')],
    otherwise: { active: 'After check-in, give notice instead' } },
  expired: { to: 'expired', event: ['expired', 'Expired'], tells: [tell(BOTH, 'booking_expired', 'Request expired', 'bad')] },
  checkedIn: { to: 'active', event: ['checked_in', 'Check-in confirmed'],
    tells: [tell(BOTH, 'check_in_confirmed', 'Check-in confirmed', 'good'), tellCover(TENANT, 'coverage_started', 'Your things are now insured', 'good')],
    otherwise: { requested: 'Check-in opens once the booking is accepted and paid' } },
  checkedOut: { to: 'ended', event: ['checked_out', 'Check-out confirmed'],
    tells: [tell(BOTH, 'check_out_confirmed', 'Check-out confirmed', 'good'), COVERAGE_ENDED],
    otherwise: { active: 'Check-out opens once notice is given, or the end date is near' } },
};

/**
 * Everything that can happen to a booking.
 * - `to`: the next state. Without it the state stays.
 * - `deadline`: when the system makes the move. Without one, it follows from another change.
 * - `event`: [type, label] on the timeline.
 * - `tells`: who is notified, apart from the one who makes the move.
 * - `otherwise`: by state, why the move is not possible there.
 */
// prettier-ignore
export const BOOKING_PROCESS = [
  { action: 'request', who: TENANT, from: [], to: 'requested',
    event: ['requested', 'Requested'], tells: [tell(HOST, 'booking_requested', 'New storage request', 'todo')] },
  { action: 'accept', who: HOST, from: ['requested'], guards: [is.notYetAccepted, ...MAY_BE_ACCEPTED],
    event: ['host_accepted', 'The host said yes'] },
  { action: 'pay', who: TENANT, from: ['requested'], guards: [is.somethingDue, ...MAY_BE_ACCEPTED] },
  { action: 'pay', who: TENANT, from: CHECKED_IN, guards: [is.somethingDue] },
  { action: 'decline', who: HOST, from: ['requested'], guards: [is.noChargeUnderWay], ...AS.declined },
  { action: 'cancel', who: TENANT, from: ['requested', 'accepted'], ...AS.cancelled },
  { action: 'cancel', who: HOST, from: ['accepted'], guards: [is.notSubmitted, is.tenantNeverCame], ...AS.cancelled },
  { action: 'correct-value', who: TENANT, from: ['requested', 'accepted'],
    event: ['declared_value_changed', 'Declared value corrected'], tells: [tell(HOST, 'declared_value_changed', 'Declared value corrected')] },
  { action: 'correct-value', who: TENANT, from: ['active', 'ending'], otherwise: { ended: 'Coverage ended at check-out' },
    event: ['declared_value_raised', 'Declared value raised'], tells: [tellCover(HOST, 'declared_value_raised', 'Declared value raised')] },
  { action: 'check-in', who: TENANT, from: ['accepted'], guards: [is.notSubmitted], otherwise: AS.checkedIn.otherwise,
    event: ['check_in_submitted', 'Check-in photos sent'], tells: [tell(HOST, 'check_in_submitted', 'Check-in to confirm', 'todo')] },
  { action: 'check-in', who: HOST, from: ['accepted'], guards: [is.submitted], ...AS.checkedIn },
  { action: 'send-back', who: HOST, from: ['accepted', 'ending'], guards: [is.submitted],
    event: ['sent_back', 'Photos sent back'], tells: [tell(TENANT, 'check_sent_back', 'The host sent your photos back', 'bad')] },
  { action: 'notice', who: BOTH, from: ['active', 'ending'], to: 'ending', guards: [is.earlierEndPossible], otherwise: { accepted: 'Notice can be given after check-in' },
    event: ['notice_given', 'Notice given'], tells: [tell(BOTH, 'notice_given', 'Notice given')] },
  { action: 'check-out', who: TENANT, from: ['ending'], guards: [is.notSubmitted], otherwise: AS.checkedOut.otherwise,
    event: ['check_out_submitted', 'Check-out photos sent'], tells: [tell(HOST, 'check_out_submitted', 'Check-out to confirm', 'todo')] },
  { action: 'check-out', who: HOST, from: ['ending'], guards: [is.submitted], ...AS.checkedOut },
  { action: 'rate', who: BOTH, from: ['ended'], guards: [is.notYetRated, is.ratingOpen],
    otherwise: { active: 'You can rate once the booking has ended', ending: 'You can rate after check-out' },
    event: ['rated', 'Rated'], tells: [tell(BOTH, 'rating_received', 'You have a new rating')] },

  { action: 'propose', who: BOTH, from: RUNNING_STATES, guards: [offer.hasProposalsLeft], otherwise: { requested: 'A booking can be changed once it is accepted' },
    event: ['proposed', 'Change proposed'], tells: [tell(BOTH, 'proposal_received', 'A proposal to answer', 'todo')] },
  { action: 'accept-proposal', who: BOTH, from: RUNNING_STATES, guards: [offer.hasProposalToAnswer, offer.proposalStillFits],
    event: ['proposal_accepted', 'Change agreed'], tells: [tell(BOTH, 'proposal_accepted', 'Your proposal was accepted', 'good')] },
  { action: 'decline-proposal', who: BOTH, from: RUNNING_STATES, guards: [offer.hasProposalToAnswer],
    event: ['proposal_declined', 'Proposal declined'], tells: [tell(BOTH, 'proposal_declined', 'Your proposal was declined', 'bad')] },
  { action: 'withdraw-proposal', who: BOTH, from: RUNNING_STATES, guards: [offer.hasOwnProposal],
    event: ['proposal_withdrawn', 'Proposal withdrawn'], tells: [tell(BOTH, 'proposal_withdrawn', 'A proposal was withdrawn')] },
  { action: 'lapse-proposal', who: SYSTEM, from: [...RUNNING_STATES, 'ended', 'cancelled'], deadline: at.proposalLapsesAt,
    event: ['proposal_lapsed', 'Proposal lapsed'], tells: [tell(BOTH, 'proposal_lapsed', 'A proposal has lapsed')] },
  { action: 'end-date-moved', who: SYSTEM, from: ['ending'], to: 'active' },
  { action: 'remind-visit', who: SYSTEM, from: RUNNING_STATES, deadline: at.visitReminderAt,
    tells: [tell(BOTH, 'visit_reminder', `Your agreed visit is in ${VISIT_REMINDER_HOURS} hours`)] },

  { action: 'cancel', who: SUPPORT, from: ['requested', 'accepted'], ...AS.cancelled },
  { action: 'confirm', who: SUPPORT, from: ['accepted'], guards: [is.checkStalled], ...AS.checkedIn },
  { action: 'confirm', who: SUPPORT, from: ['ending'], guards: [is.checkStalled], ...AS.checkedOut },
  { action: 'close', who: SUPPORT, from: ['ending'], to: 'ended', guards: [is.longPastEndDate],
    event: ['closed', 'Closed'], tells: [tell(BOTH, 'booking_closed', 'Support closed the booking'), COVERAGE_ENDED] },
  { action: 'write-off', who: SUPPORT, from: CHECKED_IN, guards: [is.somethingDue],
    event: ['written_off', 'Unpaid rent written off'], tells: [tellMoney(BOTH, 'rent_written_off', 'Support wrote off the unpaid rent')] },

  { action: 'listing-deleted', who: SYSTEM, from: ['requested'], deadline: listingGone, ...AS.declined },
  { action: 'tenant-deleted', who: SYSTEM, from: ['requested'], deadline: tenantGone, ...AS.cancelled },
  { action: 'remind-host', who: SYSTEM, from: ['requested'], deadline: at.hostReminderAt,
    tells: [tell(HOST, 'booking_reminder', `A request expires in ${at.REQUEST_HOURS - at.REMINDER_HOURS} hours`, 'todo')] },
  { action: 'expire', who: SYSTEM, from: ['requested'], deadline: at.requestExpiresAt, ...AS.expired },
  { action: 'end-date-near', who: SYSTEM, from: ['active'], to: 'ending', deadline: at.endingBeginsAt,
    event: ['ending', 'End date near: check-out is open'], tells: [tell(BOTH, 'booking_ending', 'The end date is near')] },

  { action: 'retry-first-payment', who: SYSTEM, from: ['requested'], deadline: paymentRetryAt },
  { action: 'renew', who: SYSTEM, from: ['active', 'ending'], deadline: at.renewalAt },
  { action: 'retry-renewal', who: SYSTEM, from: CHECKED_IN, deadline: paymentRetryAt },
  { action: 'pay-out', who: SYSTEM, from: CHECKED_IN, deadline: transferAt('payout') },
  { action: 'refund', who: SYSTEM, from: ['cancelled'], deadline: transferAt('refund') },
  { action: 'charge-paid', who: SYSTEM, from: NOT_CHECKED_IN, event: PAID },
  { action: 'charge-paid', who: SYSTEM, from: CHECKED_IN, event: PAID, tells: [tellMoney(BOTH, ...PAID, 'good')] },
  { action: 'charge-failed', who: SYSTEM, from: BOOKING_STATES, event: FAILED },
  { action: 'report-decline', who: SYSTEM, from: ['requested'], tells: [tellMoney(BOTH, ...FAILED, 'bad')] },
  { action: 'report-decline', who: SYSTEM, from: CHECKED_IN, tells: [tellMoney(TENANT, ...FAILED, 'bad')] },
  { action: 'first-payment-made', who: SYSTEM, from: ['requested'], to: 'accepted',
    event: ['accepted', 'Booking confirmed'], tells: [tell(BOTH, 'booking_accepted', 'Booking confirmed', 'good')] },
  { action: 'first-payment-given-up', who: SYSTEM, from: ['requested'], ...AS.expired },
  { action: 'flag', who: SYSTEM, from: CHECKED_IN,
    event: ['flagged', 'Flagged for overdue rent'], tells: [tellMoney(BOTH, 'booking_flagged', 'Rent is overdue', 'bad')] },
  { action: 'refund-made', who: SYSTEM, from: ['cancelled'],
    event: ['payment_refunded', 'Payment refunded'], tells: [tellMoney(TENANT, 'payment_refunded', 'Payment refunded', 'good')] },
  { action: 'refund-failed', who: SYSTEM, from: ['cancelled'],
    tells: [tellMoney(TENANT, 'refund_delayed', 'Your refund is delayed: we will try again', 'bad')] },
  { action: 'payout-made', who: SYSTEM, from: CHECKED_IN,
    event: ['payout_sent', 'Paid out to the host'], tells: [tellMoney(HOST, 'payout_sent', 'Payout sent', 'good')] },
  { action: 'payout-failed', who: SYSTEM, from: CHECKED_IN,
    tells: [tellMoney(HOST, 'payout_failed', 'Payout failed: check your payout account', 'bad')] },

  { action: 'remind-claims', who: SYSTEM, from: ['ended'], deadline: at.claimsReminderAt,
    tells: [tellCover(TENANT, 'claims_closing', `${at.CLAIMS_REMINDER_DAYS} days left to file a claim`, 'todo')] },
];
