import { confirmationChecks } from '@storage/rules';
import { useMutation } from '@tanstack/react-query';
import { ensureAllUploaded } from '../../services/media';
import { checkDrafts } from '../../services/drafts/bookingDrafts';
import { discardDraft } from './arrivedDrafts';
import { useBookingAction } from './useBookingAction';

/** The host's side of a check: their own photos and note, kept as a draft until they confirm. */
export function useHostCheck(booking, kind) {
  const drafts = checkDrafts[kind];
  const { photos = [], note = '', sendBackNote = '' } = drafts.useDraft(booking.id);
  const action = useBookingAction(booking.id, `check-${kind}`);

  const sending = useMutation({
    async mutationFn() {
      const photoUrls = await ensureAllUploaded(photos);
      // The host may have typed on while the photos went up.
      await action.mutateAsync({ photoUrls, note: drafts.find(booking.id)?.note ?? '' });
      discardDraft(booking.id, `check-${kind}`);
    },
  });

  return {
    photos,
    note,
    sendBackNote,
    noteProblem: confirmationChecks.note(note),
    failure: sending.error,
    change(changes) {
      if (sending.isError) sending.reset();
      drafts.change(booking.id, changes);
    },
    submit: (onSent) => sending.mutateAsync().then(onSent, () => {}),
  };
}
