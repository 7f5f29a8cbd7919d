export { useAddEvidence, useWithdrawClaim } from './useClaimChanges';
export { useClaimDraft } from './useClaimDraft';
export { useClaimFiling } from './useClaimFiling';
export { useClaim, useClaims } from './useClaims';
export { useUnansweredClaims } from './useUnansweredClaims';
