// A mail is read away from the app, so it says what the news means for its reader, and by when.
// Nothing that a user wrote belongs here.
import {
  claimDeadlineOf,
  formatDate,
  formatInstant,
  PROPOSAL_HOURS,
  requestExpiresAt,
} from '@storage/rules';

const localTime = (instant, { timeZone }) =>
  `${formatInstant(instant, timeZone)} (${timeZone.replaceAll('_', ' ')} time)`;

function answerBy(booking) {
  const expiresAt = requestExpiresAt(booking);
  return expiresAt && `Accept or decline it by ${localTime(expiresAt, booking)}, or it expires.`;
}

const visit = (booking) =>
  booking.visitAt && `The visit is on ${localTime(booking.visitAt, booking)}.`;

const end = ({ endDate }) =>
  endDate && `The booking ends on ${formatDate(endDate)}. Rent is charged until check-out.`;

const claimBy = (booking) =>
  `If anything was lost or damaged, you can claim through ${formatDate(claimDeadlineOf(booking))}.`;

const PAY = 'Check your card in Profile, Payment methods. Then pay from the booking.';
const SEE_REASON = 'The claim shows the reason, and whether you can appeal.';

/** The reader's side → a notification's type → words, or a function of the booking. */
const ADVICE = {
  both: {
    proposal_received: `Nothing changes unless you accept it. It lapses after ${PROPOSAL_HOURS} hours.`,
    visit_reminder: visit,
    notice_given: end,
    booking_ending: end,
  },
  tenant: {
    booking_accepted: ({ startDate }) =>
      `Your first month is paid. The start date is ${formatDate(startDate)}, and your things are insured from check-in.`,
    check_sent_back: "Read the host's note on the booking, and send your photos again.",
    payment_paid: "A month's rent was charged to your card.",
    payment_failed: PAY,
    booking_flagged: PAY,
    check_out_confirmed: claimBy,
    booking_closed: claimBy,
    claims_closing: claimBy,
    claim_filed: 'Support will review it. Your host sees neither its description nor its evidence.',
    claim_question: 'Open the claim to read the question and answer it.',
    claim_partly_approved: SEE_REASON,
    claim_rejected: SEE_REASON,
    claim_paid: 'The payment is from us, not from your host. The claim shows its reference.',
  },
  host: {
    booking_requested: answerBy,
    booking_reminder: answerBy,
    booking_accepted: ({ startDate }) =>
      `The start date is ${formatDate(startDate)}. Your share of the first month is sent at check-in.`,
    payment_paid: "Your tenant paid a month's rent.",
    payment_failed: "Your tenant's first payment failed. The booking is confirmed once they pay.",
    booking_flagged: "Your tenant's rent has failed twice, and they have been told.",
    claim_filed: 'Support decides it. An approved amount is paid by us, never by you.',
  },
};

export function adviceOn({ type, readerId }, booking) {
  const advice = ADVICE[readerId === booking.hostId ? 'host' : 'tenant'][type] ?? ADVICE.both[type];
  return typeof advice === 'function' ? advice(booking) : advice;
}
