import { coverageOf, flagClaim, remainingFor, validateClaim } from '@storage/rules';
import { BLANK_CLAIM_DRAFT, claimDrafts, newLine } from '../../services/drafts/claimDrafts';
import { deviceLocale } from '../../utils/format';
import { usePlannedUrls } from '../useMedia';
import { useNow } from '../useNow';
import { readDraft } from './draftClaim';
import { useClaimFacts } from './useClaims';

/** The rules' problems, without those that the tenant can't or needn't act on. */
function findProblems({ claim, isItemised, misread }, draft, context) {
  const all = { ...validateClaim(claim, context), ...misread };
  const isMoot = ([path, { code }]) =>
    // A list repeats its first problem, and a total follows from its lines.
    (path === 'lines' && code !== 'too_many') ||
    (path === 'amount' && isItemised && code !== 'above_coverage') ||
    // An unanswered claim may itself be what has lowered the remaining coverage.
    (path === 'amount' && draft.isUnanswered && claim.amount === draft.sentAmount) ||
    (code === 'unknown_item' && !context.isLoaded);
  return Object.fromEntries(Object.entries(all).filter((entry) => !isMoot(entry)));
}

function editorsFor({ id: bookingId, listing, currency }) {
  const edit = (changes) =>
    claimDrafts.edit(bookingId, { listingTitle: listing.title, currency, ...changes });
  const saved = () => claimDrafts.find(bookingId) ?? BLANK_CLAIM_DRAFT;
  return {
    edit,
    addLine(item) {
      const { lines, removedLines, hasOneAmount } = saved();
      const line = removedLines[item?.id] ?? newLine(item);
      // Something unlisted can be named only by a line with an amount.
      edit({ lines: [...lines, line], hasOneAmount: hasOneAmount && Boolean(item) });
    },
    editLine(id, changes) {
      edit({
        lines: saved().lines.map((line) => (line.id === id ? { ...line, ...changes } : line)),
      });
    },
    removeLine(id) {
      const { lines, removedLines } = saved();
      edit({
        lines: lines.filter((line) => line.id !== id),
        removedLines: { ...removedLines, [id]: lines.find((line) => line.itemId === id) },
      });
    },
  };
}

/** A booking's saved draft, the claim that it makes, and that claim's flags and problems. */
export function useClaimDraft(booking) {
  const now = useNow();
  const draft = claimDrafts.useDraft(booking.id) ?? BLANK_CLAIM_DRAFT;
  const facts = useClaimFacts(booking.id);
  const context = { booking, now, locale: deviceLocale, ...facts };
  const reading = readDraft(draft, {
    items: facts.items,
    currency: booking.currency,
    photoUrls: usePlannedUrls(draft.photos),
    documentUrls: usePlannedUrls(draft.documents),
  });
  const { claim, isItemised } = reading;
  const flagged = flagClaim(claim, context);
  const coverage = coverageOf(booking, now);

  return {
    booking,
    now,
    coverage,
    available: claim.incidentDate ? remainingFor(claim.incidentDate, context) : coverage.remaining,
    draft,
    items: facts.items,
    claim,
    isItemised,
    lines: reading.lines.map((line, index) => ({
      ...line,
      path: `lines.${index}`,
      flags: flagged.lines[index] ?? flagged.items[line.itemId],
    })),
    flags: flagged.flags,
    problems: findProblems(reading, draft, context),
    ...editorsFor(booking),
  };
}
