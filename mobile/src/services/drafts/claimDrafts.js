import { randomUUID } from 'expo-crypto';
import { discardAttachments } from '../media';
import { showCount } from '../../utils/format';
import { createUserStore } from '../../stores/persistedStore';

export const BLANK_CLAIM_DRAFT = {
  step: 0,
  cause: null,
  incidentDate: null,
  description: '',
  policeReference: '',
  itemIds: [],
  // Null until the tenant types an amount. Till then, the picked items suggest one.
  amountText: null,
  photos: [],
  hasReviewed: false,
  // What remained when the amount was settled, to point out a later change.
  remainingSeen: null,
  // Photos are uploaded for one draft only, so a claim that has one of these came from it.
  sentPhotoUrls: [],
  sentAmount: null,
  isUnanswered: false,
};

export const BLANK_EVIDENCE_DRAFT = { note: '', photos: [] };

export const isDraftStarted = (draft) =>
  Boolean(
    draft?.cause ||
    draft?.incidentDate ||
    draft?.description.trim() ||
    draft?.policeReference.trim() ||
    draft?.amountText ||
    draft?.photos.length,
  );

function describeUnsent({ claims, evidence }) {
  const count =
    Object.values(claims).filter(isDraftStarted).length +
    Object.values(evidence).filter(({ note, photos }) => note.trim() || photos.length).length;
  return count > 0 && showCount(count, 'claim draft');
}

/** `claims` are by booking id, and `evidence` for a filed claim is by claim id. */
export const useClaimDrafts = createUserStore('claimDrafts', () => ({ claims: {}, evidence: {} }), {
  describeUnsent,
});

function draftsIn(shelf, makeBlank) {
  const find = (id) => useClaimDrafts.getState()[shelf][id];
  const keep = (drafts) => useClaimDrafts.setState({ [shelf]: drafts });
  return {
    find,
    edit(id, changes) {
      const draft = { ...(find(id) ?? makeBlank()), ...changes };
      keep({ ...useClaimDrafts.getState()[shelf], [id]: draft });
    },
    discard(id) {
      const { [id]: draft, ...others } = useClaimDrafts.getState()[shelf];
      keep(others);
      discardAttachments(draft?.photos ?? []);
    },
  };
}

// A draft keeps one idempotency key for life, so it can never become two claims.
export const claimDrafts = draftsIn('claims', () => ({ ...BLANK_CLAIM_DRAFT, key: randomUUID() }));
export const evidenceDrafts = draftsIn('evidence', () => BLANK_EVIDENCE_DRAFT);

export const useHasClaimDraft = (bookingId) =>
  useClaimDrafts(({ claims }) => isDraftStarted(claims[bookingId]));
