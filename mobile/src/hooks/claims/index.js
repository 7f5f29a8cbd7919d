export { useUnansweredClaims } from './arrivals';
export { describeLine, describeLoss, draftFromClaim, readDraft, shrinkToFit } from './draftClaim';
export { useSendEvidence, useWithdrawClaim } from './useClaimChanges';
export { useClaimDraft } from './useClaimDraft';
export { useClaimFiling } from './useClaimFiling';
export { useClaim, useClaimFacts, useClaims } from './useClaims';
