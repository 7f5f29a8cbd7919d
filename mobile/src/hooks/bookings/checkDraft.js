import { CLOSED_STATES } from '@storage/rules';
import { useEffect } from 'react';
import { discardAttachments } from '../../services/media';
import { checkDrafts, photosOfCheck, ratingDrafts } from '../../services/drafts/bookingDrafts';

export function dropCheckDraft(bookingId, kind) {
  discardAttachments(photosOfCheck(checkDrafts[kind].drop(bookingId)));
}

/** Drops the drafts that a booking has moved past, say through a cancellation or by support. */
export function useSpentDraftCleanup({ id, state, checkInAt, actions }) {
  const isClosed = CLOSED_STATES.includes(state);
  const canRate = actions.includes('rate');
  useEffect(() => {
    if (isClosed || checkInAt) dropCheckDraft(id, 'in');
    if (isClosed) dropCheckDraft(id, 'out');
    if (isClosed && !canRate) ratingDrafts.drop(id);
  }, [id, isClosed, checkInAt, canRate]);
}

/** The tenant's latest check event of this kind, if any. */
export const lastSubmission = ({ checkEvents }, kind) =>
  checkEvents.filter((event) => event.kind === kind && event.actor === 'tenant').pop();

export const submittedItemsById = (booking, kind) =>
  new Map(lastSubmission(booking, kind)?.items.map((item) => [item.id, item]));
