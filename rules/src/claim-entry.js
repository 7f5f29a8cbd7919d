// What a new claim must be like. The form and the server both call `validateClaim`.
import { dateInZone, formatDate, isCalendarDate } from './calendar.js';
import {
  choiceCheck,
  dateCheck,
  findProblems,
  idCheck,
  listCheck,
  optional,
  problem,
  textCheck,
} from './checks.js';
import { findLineProblems, linesCheck, MAX_CLAIM_LINES, MAX_CLAIM_PHOTOS } from './claim-lines.js';
import { remainingFor } from './claims.js';
import { coverageOf, coveredDates } from './coverage.js';
import { CLAIM_CAUSES } from './enums.js';
import { MAX_ITEMS_PER_BOOKING } from './inventory.js';
import { documentsCheck, photosCheck } from './media.js';
import { amountCheck, formatMoney } from './money.js';

export const CLAIM_LIMITS = {
  photos: MAX_CLAIM_PHOTOS,
  documents: 10,
  lines: MAX_CLAIM_LINES,
  minText: 10,
  maxText: 2000,
  evidenceEntries: 20,
  perBooking: 200,
};

const { photos, documents, minText, maxText } = CLAIM_LIMITS;

export const claimChecks = {
  amount: amountCheck('Amount', { max: Number.MAX_SAFE_INTEGER }),
  description: textCheck('Description', { min: minText, max: maxText }),
  photoUrls: photosCheck({ min: 1, max: photos }),
  incidentDate: dateCheck('Incident date'),
  cause: optional(choiceCheck('Cause', CLAIM_CAUSES)),
  itemIds: optional(listCheck('Items', idCheck('An item'), { max: MAX_ITEMS_PER_BOOKING })),
  policeReference: optional(textCheck('Police reference', { min: 0, max: 80 })),
  documentUrls: optional(documentsCheck({ max: documents })),
  lines: optional(linesCheck),
};

function findAmountProblem({ amount, incidentDate }, context) {
  const { booking, now, locale } = context;
  const remaining = isCalendarDate(incidentDate)
    ? remainingFor(incidentDate, context)
    : coverageOf(booking, now).remaining;
  if (amount > remaining) {
    const most = formatMoney(remaining, booking.currency, locale);
    return problem('above_coverage', `You can claim up to ${most}`);
  }
}

function findIncidentDateProblem(date, { booking, now }) {
  const { first, last } = coveredDates(booking, now);
  if (date > dateInZone(now, booking.timeZone)) {
    return problem('in_future', `The date is in the future. Pick ${formatDate(last)} or earlier`);
  }
  if (date < first) {
    return problem(
      'before_check_in',
      `Coverage began on ${formatDate(first)}. Pick a day from then`,
    );
  }
  if (date > last) {
    return problem(
      'after_check_out',
      `Coverage ended on ${formatDate(last)}. Pick a day up to then`,
    );
  }
}

/**
 * Every problem with a claim, by field or path. `context` is { booking, items, claims, now, locale },
 * with the claimable items and earlier claims of a booking that `findClaimBlocker` lets through.
 */
export function validateClaim(claim, context) {
  const itemById = new Map(context.items?.map((item) => [item.id, item]));
  const problems = findProblems(claimChecks, claim, {
    amount: () => findAmountProblem(claim, context),
    incidentDate: (date) => findIncidentDateProblem(date, context),
    itemIds: (ids) =>
      ids.every((id) => itemById.has(id))
        ? undefined
        : problem('unknown_item', "Pick only items from this booking's inventory"),
  });
  return { ...findLineProblems(claim, itemById, problems), ...problems };
}

export const findSimilarClaim = ({ amount, incidentDate }, earlierClaims) =>
  earlierClaims.find(
    (claim) => !claim.withdrawnAt && claim.amount === amount && claim.incidentDate === incidentDate,
  );
