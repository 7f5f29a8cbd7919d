import { randomUUID } from 'expo-crypto';
import { createUserStore } from '../../stores/persistedStore';
import { showCount } from '../../utils/format';
import { discardAttachments } from '../media';

export const BLANK_CLAIM_DRAFT = {
  step: 0,
  // The booking's, so that a draft can be read where its booking can't be loaded.
  listingTitle: null,
  currency: null,
  cause: null,
  incidentDate: null,
  description: '',
  policeReference: '',
  lines: [],
  // By id, so that an item which is picked again gets back what was entered for it.
  removedLines: {},
  // The lines only name items, and `amountText` is for all of them.
  hasOneAmount: false,
  amountText: '',
  photos: [],
  documents: [],
  // By URL, for documents that were taken over from a withdrawn claim.
  documentNames: {},
  hasReviewed: false,
  // What could be claimed when the amount was settled, to point out a later change.
  remainingSeen: null,
  sentAmount: null,
  isUnanswered: false,
};

export const BLANK_EVIDENCE_DRAFT = { note: '', photos: [], documents: [], isUnanswered: false };

/**
 * A line for an item, or with none for something unlisted. While a text is null, it follows what
 * was recorded. `photos` are those of the draft's photos that show this thing.
 */
export const newLine = ({ id = null, name = '', quantity = 1, value = 0 } = {}) => ({
  id: id ?? randomUUID(),
  itemId: id,
  name,
  recorded: { quantity, value },
  quantityText: null,
  loss: 'lost',
  amountText: null,
  photos: [],
});

const filesOf = ({ photos, documents }) => [...photos, ...documents];

export const isDraftStarted = (draft = BLANK_CLAIM_DRAFT) =>
  Boolean(
    draft.cause ||
    draft.incidentDate ||
    draft.description.trim() ||
    draft.policeReference.trim() ||
    draft.amountText ||
    filesOf(draft).length,
  );

export const isEvidenceStarted = (draft = BLANK_EVIDENCE_DRAFT) =>
  Boolean(draft.note.trim() || filesOf(draft).length);

function describeUnsent({ claims, evidence }) {
  const count =
    Object.values(claims).filter(isDraftStarted).length +
    Object.values(evidence).filter(isEvidenceStarted).length;
  return count > 0 && showCount(count, 'claim draft');
}

// A draft keeps one idempotency key for life, so it can never be carried out twice.
const withOwnKey = (blank) => ({ ...blank, key: randomUUID() });

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([id, value]) => [id, change(value)]));

const addLinesAndDocuments = ({ claims = {}, evidence = {} }) => ({
  claims: mapValues(claims, ({ itemIds = [], amountText = null, sentPhotoUrls, ...draft }) => ({
    ...withOwnKey(BLANK_CLAIM_DRAFT),
    ...draft,
    lines: itemIds.map((id) => newLine({ id })),
    hasOneAmount: itemIds.length > 0 && amountText !== null,
    amountText: amountText ?? '',
  })),
  evidence: mapValues(evidence, (draft) => ({ ...withOwnKey(BLANK_EVIDENCE_DRAFT), ...draft })),
  omissions: {},
});

/**
 * `claims` are by booking id. By claim id are `evidence`, and `omissions`: the `changes` to a draft
 * that came too late for its claim.
 */
export const useClaimDrafts = createUserStore(
  'claimDrafts',
  () => ({ claims: {}, evidence: {}, omissions: {} }),
  { describeUnsent, migrations: [addLinesAndDocuments] },
);

function draftsIn(shelf, makeBlank) {
  const find = (id) => useClaimDrafts.getState()[shelf][id];
  const keep = (drafts) => useClaimDrafts.setState({ [shelf]: drafts });
  return {
    find,
    useDraft: (id) => useClaimDrafts((shelves) => shelves[shelf][id]),
    edit(id, changes) {
      const draft = { ...(find(id) ?? makeBlank()), ...changes };
      keep({ ...useClaimDrafts.getState()[shelf], [id]: draft });
    },
    discard(id) {
      const { [id]: draft, ...others } = useClaimDrafts.getState()[shelf];
      keep(others);
      if (draft?.photos) discardAttachments(filesOf(draft));
    },
  };
}

export const claimDrafts = draftsIn('claims', () => withOwnKey(BLANK_CLAIM_DRAFT));
export const evidenceDrafts = draftsIn('evidence', () => withOwnKey(BLANK_EVIDENCE_DRAFT));
export const claimOmissions = draftsIn('omissions', () => ({ changes: [] }));

export const useHasClaimDraft = (bookingId) =>
  useClaimDrafts(({ claims }) => isDraftStarted(claims[bookingId]));
