// A guard takes (booking, now, who) and returns why the move is closed, or nothing.
import { freeArea } from './area.js';
import { amountDue } from './arrears.js';
import { hostSilentAt, noShowAt, overstayAt, ratingClosesAt } from './booking-deadlines.js';
import { formatInstant } from './calendar.js';
import { isDisputed } from './check-submission.js';
import { problem } from './checks.js';
import { otherSide } from './enums.js';
import { NOTICE_DAYS, noticeDateRange } from './notice.js';
import { RATING_WINDOW_DAYS } from './ratings.js';

const unless = (isOpen, code, message) => (booking, now, who) =>
  isOpen(booking, now, who) ? undefined : problem(code, message);

const notBefore = (opensAt, message) => (booking, now) =>
  now >= opensAt(booking)
    ? undefined
    : problem('too_early', `${message} from ${formatInstant(opensAt(booking), booking.timeZone)}`);

export const hasRoom = ({ listing, areaM2 }) =>
  freeArea(listing) >= areaM2
    ? undefined
    : problem('no_room', `Only ${freeArea(listing)} m² is free, and this needs ${areaM2} m²`);

const UNAVAILABLE = {
  tenant: problem('tenant_unavailable', "This tenant can't book at the moment"),
  host: problem('host_unavailable', "This host can't take bookings at the moment"),
};

export function nobodySuspended(booking, _now, who) {
  if (booking[who].status === 'suspended') {
    return problem('suspended', "A suspended account can't make or accept a booking");
  }
  if (booking[otherSide(who)].status === 'suspended') return UNAVAILABLE[otherSide(who)];
}

export function hostVerified({ host }, _now, who) {
  if (host.idStatus === 'verified') return undefined;
  return who === 'host' ? problem('id_not_verified', 'Verify your ID first') : UNAVAILABLE.host;
}

export const listingNotSuspended = unless(
  ({ listing }) => !listing.suspendedAt,
  'listing_unavailable',
  'Support has suspended this space',
);

export const notYetAccepted = unless(
  ({ hostAcceptedAt }) => !hostAcceptedAt,
  'already_accepted',
  "You have accepted. The booking waits for the tenant's payment",
);

export const noChargeUnderWay = unless(
  ({ holdsArea }) => !holdsArea,
  'charge_under_way',
  'The first payment is under way',
);

export const somethingDue = unless(
  (booking) => amountDue(booking) > 0,
  'nothing_due',
  'There is nothing to pay',
);

export const notSubmitted = unless(
  ({ submittedAt }) => !submittedAt,
  'already_submitted',
  "The photos are waiting for the host's answer",
);

export const submitted = unless(
  ({ submittedAt }) => submittedAt,
  'not_submitted',
  'The tenant sends their photos first',
);

export const earlierEndPossible = unless(
  (booking, now) => {
    const { first, last } = noticeDateRange(booking, now);
    return first <= last;
  },
  'end_date_near',
  `Notice takes ${NOTICE_DAYS} days, so it can't end this booking any sooner`,
);

export const notYetRated = unless(
  (booking, _now, who) => !booking.ratings.some(({ fromUserId }) => fromUserId === booking[who].id),
  'already_rated',
  'You have rated this booking',
);

export function ratingOpen(booking, now, who) {
  if (booking[otherSide(who)].status === 'deleted') {
    return problem('rating_closed', `The ${otherSide(who)} has deleted their account`);
  }
  if (now > ratingClosesAt(booking)) {
    return problem('rating_closed', `Rating closes ${RATING_WINDOW_DAYS} days after check-out`);
  }
}

export const tenantNeverCame = notBefore(
  noShowAt,
  "If the tenant doesn't check in, you can cancel",
);
const hostSilent = notBefore(hostSilentAt, 'Support can confirm for the host');
export const longPastEndDate = notBefore(overstayAt, 'Support can close this booking');

export const checkStalled = (booking, now) =>
  isDisputed(booking) ? undefined : (submitted(booking) ?? hostSilent(booking, now));
