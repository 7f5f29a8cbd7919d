import {
  changesOf,
  dateInZone,
  hasProblems,
  instantInZone,
  previewChange,
  problem,
  proposalRanges,
  timeInZone,
  toIso,
  upcomingVisit,
  validateProposal,
} from '@storage/rules';
import { changeDrafts } from '../../services/drafts/bookingDrafts';
import { areaAsText, readArea } from '../../utils/format';
import { useConfig } from '../account/useConfig';
import { useNow } from '../useNow';

export const visitOf = (instant, timeZone) =>
  instant ? { date: dateInZone(instant, timeZone), time: timeInZone(instant, timeZone) } : {};

function readVisit({ date, time }, timeZone) {
  if (!date) return { value: null };
  if (!time) return { problem: problem('required', 'Pick a time for the visit') };
  return { value: toIso(instantInZone(date, time, timeZone)) };
}

/** The form for a proposal. A new one replaces the open one, so it starts from that. */
export function useBookingChange(booking) {
  const now = useNow();
  const { paymentLimits } = useConfig();
  const draft = changeDrafts.useDraft(booking.id);
  const { timeZone, proposal, role, listing } = booking;
  const base = { ...booking, visitAt: upcomingVisit(booking, now), ...proposal };
  const termsOf = ({ startDate, endDate, areaM2 }) => ({
    startDate,
    endDate,
    areaText: areaAsText(areaM2),
  });
  const values = {
    ...termsOf(base),
    visit: visitOf(base.visitAt, timeZone),
    note: (proposal?.proposedBy === role && proposal.note) || '',
    ...draft,
    // What can no longer change has no field, so an older draft must not hold it.
    ...(booking.checkInAt && { startDate: booking.startDate }),
    ...(booking.checkInAt && !booking.endDate && { endDate: null }),
    ...(booking.changeBlocker && termsOf(booking)),
  };

  const area = readArea(values.areaText);
  const visit = draft.visit ? readVisit(draft.visit, timeZone) : { value: base.visitAt };
  const { startDate, endDate, note } = values;
  const wanted = { startDate, endDate, areaM2: area.value, visitAt: visit.value, note };
  const found = validateProposal(wanted, {
    booking,
    freeAreaM2: listing.freeAreaM2,
    now,
    paymentLimits,
  });
  const problems = {
    ...Object.fromEntries(Object.entries(found).filter(([, { code }]) => code !== 'no_change')),
    ...(area.problem && { areaM2: area.problem }),
    ...(visit.problem && { visitAt: visit.problem }),
  };
  const isReady = !hasProblems(found) && !hasProblems(problems);

  return {
    values,
    problems,
    ranges: proposalRanges(booking, wanted, now),
    body: { ...changesOf(booking, wanted, now), note },
    preview: isReady ? previewChange(booking, wanted, now) : undefined,
    isTouched: Object.keys(draft).length > 0,
    change: (changes) => void changeDrafts.change(booking.id, changes),
    discard: () => void changeDrafts.drop(booking.id),
  };
}
