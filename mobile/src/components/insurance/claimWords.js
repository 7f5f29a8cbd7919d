import { CLAIM_CAUSES, claimOutcome } from '@storage/rules';

const CAUSE_LOOKS = {
  theft: { label: 'Theft', icon: 'lock-open-outline' },
  water: { label: 'Water', icon: 'water-outline' },
  fire: { label: 'Fire', icon: 'flame-outline' },
  damage: { label: 'Damage', icon: 'hammer-outline' },
  other: { label: 'Other', icon: 'ellipsis-horizontal' },
};

export const CAUSE_OPTIONS = CLAIM_CAUSES.map((value) => ({ value, ...CAUSE_LOOKS[value] }));

export const causeLabel = (cause) => CAUSE_LOOKS[cause].label;

const STATUS_LOOKS = {
  open: { label: 'Open', tone: 'accent', icon: 'document-text' },
  reviewing: { label: 'Under review', tone: 'warning', icon: 'hourglass' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark-circle' },
  partly_approved: { label: 'Partly approved', tone: 'success', icon: 'checkmark-circle' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'arrow-undo' },
};

const UNDER_APPEAL = { label: 'Under appeal', tone: 'warning', icon: 'hourglass' };

/** How a claim stands, as `{ outcome, label, tone, icon }`. */
export function describeClaim(claim) {
  const outcome = claimOutcome(claim);
  return { outcome, ...(claim.underAppeal ? UNDER_APPEAL : STATUS_LOOKS[outcome]) };
}
