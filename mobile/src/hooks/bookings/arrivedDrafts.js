// A draft whose action lost its reply stays on the device, until the receipt shows that it arrived.
import { useIsMutating } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { showToast } from '../../device/toast';
import {
  changeDrafts,
  checkDrafts,
  photosOfCheck,
  ratingDrafts,
} from '../../services/drafts/bookingDrafts';
import { discardAttachments } from '../../services/media';
import { useReceipt } from '../useCommand';

export const actionKey = (action) => ['booking action', action];

export const DRAFTED_ACTIONS = {
  'check-in': { name: 'check-in', drafts: checkDrafts.in },
  'check-out': { name: 'check-out', drafts: checkDrafts.out },
  propose: { name: 'proposal', drafts: changeDrafts },
  rate: { name: 'rating', drafts: ratingDrafts },
};

export function discardDraft(bookingId, action) {
  discardAttachments(photosOfCheck(DRAFTED_ACTIONS[action].drafts.drop(bookingId)));
}

/** Before the call, since the app may be closed before any reply. */
export function noteDraftSent(bookingId, action, key) {
  const drafts = DRAFTED_ACTIONS[action]?.drafts;
  if (!drafts?.find(bookingId)) return;
  drafts.change(bookingId, ({ sent, ...entered }) => ({ sent: { key, entered } }));
}

/** Drops the action's draft once it has arrived. One that was edited after sending stays. */
export function useArrivedDraft(bookingId, action, enabled) {
  const { name, drafts } = DRAFTED_ACTIONS[action];
  const { sent, ...entered } = drafts.useDraft(bookingId);
  const isSending = useIsMutating({ mutationKey: actionKey(action) }) > 0;
  const hasArrived = useReceipt({
    kind: 'booking',
    key: sent?.key,
    enabled: enabled && !isSending && isEqual(sent?.entered, entered),
  });

  useEffect(() => {
    if (!hasArrived) return;
    discardDraft(bookingId, action);
    showToast(`Your ${name} got through`);
  }, [hasArrived, bookingId, action, name]);
}
