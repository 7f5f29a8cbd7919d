import { checkOutDate, coverageOf, findClaimBlocker } from '@storage/rules';
import { showDate, showMoney } from '../../utils/format';

export const FROM_CONFIRMATION = 'from when the host confirms your check-in';

/** A sentence to append if a raise is waiting for its first day. */
function mentionRaise({ currency }, { limit, periods }) {
  const coming = periods.find((period) => period.limit > limit);
  if (!coming) return '';
  return ` The limit rises to ${showMoney(coming.limit, currency)} on ${showDate(coming.from)}.`;
}

function whyNotStarted({ state, role, submittedAt }) {
  const isHost = role === 'host';
  if (state === 'requested') {
    return isHost
      ? 'Coverage starts once the booking is accepted and you confirm the check-in.'
      : 'Coverage starts once the booking is accepted and the host confirms your check-in.';
  }
  if (submittedAt) {
    return isHost
      ? 'The tenant has checked in. Coverage starts when you confirm it.'
      : 'You have checked in. Coverage starts when the host confirms it.';
  }
  return isHost
    ? 'Coverage starts when the tenant checks in and you confirm it.'
    : 'Coverage starts when you check in and the host confirms it.';
}

const WORDS_BY_STATUS = {
  not_started: (booking) => ({
    title: 'Not insured yet',
    detail: whyNotStarted(booking),
    tone: 'warning',
    icon: 'shield-outline',
  }),
  in_force: ({ currency }, { limit, remaining }) => ({
    title:
      remaining < limit
        ? `${showMoney(remaining, currency)} of coverage left`
        : `Insured up to ${showMoney(limit, currency)}`,
    detail: 'Coverage is in force, and lasts until check-out is confirmed.',
    tone: remaining > 0 ? 'success' : 'warning',
    icon: 'shield-checkmark',
  }),
  claims_only: (booking, { claimDeadline }) => ({
    title: `Claims open until ${showDate(claimDeadline)}`,
    detail: `Coverage ended on ${showDate(checkOutDate(booking))}. Loss or damage from the time in storage can still be claimed.`,
    tone: 'accent',
    icon: 'time',
  }),
  closed: (booking, { claimDeadline }, now) => ({
    title: claimDeadline ? 'Coverage has ended' : 'Never insured',
    detail: `${findClaimBlocker(booking, now).message}.`,
    tone: 'neutral',
    icon: 'shield-outline',
  }),
};

const usedUp = ({ currency }, { limit }) => ({
  title: 'Coverage is used up',
  detail: `Approved claims have taken the whole limit of ${showMoney(limit, currency)}. It covers no further loss.`,
  tone: 'warning',
  icon: 'shield-outline',
});

/** A booking's coverage status as `{ title, detail, tone, icon }`, worded for the reader's role. */
export function describeCoverage(booking, now) {
  const coverage = coverageOf(booking, now);
  const isUsedUp = coverage.approved === coverage.limit && coverage.status !== 'closed';
  const words = (isUsedUp ? usedUp : WORDS_BY_STATUS[coverage.status])(booking, coverage, now);
  return { ...words, detail: words.detail + mentionRaise(booking, coverage) };
}

/** What to tell a tenant whose new declared value is saved, as `{ title, message }`. */
export function describeNewValue(booking, now) {
  const coverage = coverageOf(booking, now);
  const limit = showMoney(coverage.limit, booking.currency);
  if (!booking.checkInAt) {
    const message = `Insured up to ${limit}, ${FROM_CONFIRMATION}.`;
    return { title: 'Declared value corrected', message };
  }
  const message = mentionRaise(booking, coverage).trim() || `The limit stays ${limit}.`;
  return { title: 'Declared value raised', message };
}

/** Why the tenant can't file a claim now, as `{ title, message }`, or undefined if they can. */
export function explainNoClaim(booking, now) {
  const blocker = findClaimBlocker(booking, now);
  const { status, remaining, reserved, limit } = coverageOf(booking, now);
  if (blocker) {
    const { title, detail } = describeCoverage(booking, now);
    return { title, message: status === 'closed' ? detail : `${detail} You can claim from then.` };
  }
  if (remaining > 0) return undefined;
  const comeback = reserved > 0 ? ' What is withdrawn or not approved becomes free again.' : '';
  return {
    title: 'Nothing left to claim',
    message: `Your claims take up the whole limit of ${showMoney(limit, booking.currency)}.${comeback}`,
  };
}

/** The title of a button that opens the claim form. */
export function nameClaimEntry({ hasDraft, obstacle }) {
  if (!hasDraft) return 'File a claim';
  return obstacle ? 'Read your draft' : 'Continue claim';
}
