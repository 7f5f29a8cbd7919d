// A draft keeps one idempotency key, so however often it is sent or edited, it makes one claim.
// What is left to do here is to find that claim when the answer to the request was lost.
import { findSimilarClaim, MAX_PAGE_SIZE } from '@storage/rules';
import { fetchClaims, postClaim } from '../../api/claims';
import { ensureAllUploaded } from '../../services/media';
import { findAttachment } from '../../stores/attachments';
import { claimDrafts, evidenceDrafts } from '../../services/drafts/claimDrafts';
import { refreshCoverage, showClaim } from './claimCache';

export const fetchRecentClaims = async (bookingId) =>
  (await fetchClaims({ bookingId, limit: MAX_PAGE_SIZE })).items;

export const findClaimMadeBy = ({ sentPhotoUrls }, claims) =>
  claims.find(({ photoUrls }) => photoUrls.some((url) => sentPhotoUrls.includes(url)));

async function post(bookingId, draft, claim) {
  const sentPhotoUrls = [...new Set([...draft.sentPhotoUrls, ...claim.photoUrls])];
  // Saved before sending, since the app may be closed before any answer comes.
  claimDrafts.edit(bookingId, { sentPhotoUrls, sentAmount: claim.amount, isUnanswered: true });
  try {
    const filed = await postClaim(bookingId, claim, draft.key);
    await showClaim(filed);
    return filed;
  } catch (error) {
    refreshCoverage(bookingId);
    if (error.code === 'idempotency_key_reused') {
      const earlier = findClaimMadeBy({ sentPhotoUrls }, await fetchRecentClaims(bookingId));
      if (earlier) return earlier;
    }
    const mayHaveArrived = error.isNetwork || error.status >= 500;
    // "Too fast" answers this request, and says nothing of an earlier one.
    const isUnanswered = mayHaveArrived || (error.isTemporary && draft.isUnanswered);
    if (claimDrafts.find(bookingId)) claimDrafts.edit(bookingId, { isUnanswered });
    throw error;
  }
}

/** Resolves to `{ filed }`, or to `{ similar }` if an earlier claim must be confirmed first. */
export async function fileDraft({ bookingId, draft, claim, allowSimilar }) {
  const earlierClaims = await fetchRecentClaims(bookingId);
  const filed = findClaimMadeBy(draft, earlierClaims);
  if (filed) return { filed };
  const similar = !allowSimilar && findSimilarClaim(claim, earlierClaims);
  if (similar) return { similar };

  const photoUrls = await ensureAllUploaded(draft.photos).catch((cause) => {
    throw new Error(`A photo didn't upload. ${cause.message}`, { cause });
  });
  return { filed: await post(bookingId, draft, { ...claim, photoUrls }) };
}

/**
 * Drops a draft that has become `filed`. Words and photos that came too late for it move to an
 * evidence draft. Returns whether the draft had been edited since.
 */
export function retireDraft(filed, { photoUrls, ...fields }) {
  const { photos = [] } = claimDrafts.find(filed.bookingId) ?? {};
  const isFiled = (id) => filed.photoUrls.includes(findAttachment(id)?.url);
  const latePhotos = photos.filter((id) => !isFiled(id));
  const note = fields.description === filed.description ? '' : fields.description;

  if (note || latePhotos.length > 0) {
    evidenceDrafts.edit(filed.id, { note, photos: latePhotos });
    claimDrafts.edit(filed.bookingId, { photos: photos.filter(isFiled) });
  }
  claimDrafts.discard(filed.bookingId);
  refreshCoverage(filed.bookingId);

  const isChanged = ([field, value]) => String(value) !== String(filed[field]);
  return latePhotos.length > 0 || Object.entries(fields).some(isChanged);
}
