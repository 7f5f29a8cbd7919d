import { useState } from 'react';
import { ensureAllUploaded } from '../../services/media';
import { useConfig } from '../account/useConfig';
import { usePlannedUrls } from '../useMedia';
import { isLookedUp, pinStatus } from './draftPin';
import { editedFields, readDraft, stepOf, WIZARD_STEPS } from './listingDraft';
import { useListingDraft } from './useListingDraft';
import { editListing, useCreateListing } from './useOwnListings';
import { usePinFinder } from './usePinFinder';

/** The wizard's state for `listing`, or for a new one. Every change is kept on the device. */
export function useListingWizard(listing, firstStep) {
  const { draft, hasChanges, latest, change: changeDraft, discard } = useListingDraft(listing);
  const [step, setStep] = useState(firstStep ?? draft.step);
  const [showsProblems, setShowsProblems] = useState(false);
  const [refusals, setRefusals] = useState({});
  const creating = useCreateListing();

  const { paymentLimits } = useConfig();
  const context = { listing, paymentLimits, mediaUrls: usePlannedUrls(draft.media) };
  const { fields, problems } = readDraft(draft, context);
  const status = pinStatus(draft, listing);

  function change(more) {
    setRefusals({});
    changeDraft(more);
    changeDraft({ step });
  }

  const pinFinder = usePinFinder(change);

  /** Resolves to the failure, if any, which the address field shows. */
  async function checkPin() {
    if (status === 'set' || isLookedUp(draft) || problems.address) return undefined;
    return pinFinder.byAddress.mutateAsync(draft).catch((error) => error);
  }

  function goTo(index) {
    setStep(index);
    setShowsProblems(false);
    changeDraft({ step: index });
  }

  async function next() {
    const failure = step === stepOf('lat') && (await checkPin());
    const found = readDraft(latest(), context).problems;
    // With no connection, a pin that the host has placed is checked on saving instead.
    const canWait = failure?.isTemporary && draft.isPinConfirmed;
    if (canWait || !WIZARD_STEPS[step].fields.some((field) => found[field])) goTo(step + 1);
    // A pin that has only just been found is no mistake.
    else setShowsProblems(latest().lookup === draft.lookup);
  }

  /** Opens the first step that holds one of `found`. Returns false if none does. */
  function showFirstOf(found) {
    const first = WIZARD_STEPS.findIndex((each) => each.fields.some((field) => found[field]));
    if (first < 0) return false;
    goTo(first);
    setShowsProblems(true);
    return true;
  }

  async function send() {
    const mediaUrls = await ensureAllUploaded(latest().media).catch((error) => {
      const { message, isTemporary } = error;
      throw isTemporary
        ? error
        : Object.assign(new Error(message), { fields: { mediaUrls: error } });
    });
    // Read again, since the host may have typed on while the files went up.
    const ready = readDraft(latest(), { ...context, mediaUrls });
    if (showFirstOf(ready.problems)) return undefined;
    if (!listing) return creating.mutateAsync(ready.fields);
    const edits = editedFields(ready.fields, listing);
    return Object.keys(edits).length > 0 ? editListing(listing.id, edits) : listing;
  }

  /** Resolves to the saved listing, or to nothing if a field needs mending first. */
  async function save() {
    await checkPin();
    if (showFirstOf(readDraft(latest(), context).problems)) return undefined;
    try {
      const saved = await send();
      if (saved) discard();
      return saved;
    } catch (error) {
      if (!showFirstOf(error.fields ?? {})) throw error;
      setRefusals(error.fields);
    }
  }

  return {
    draft,
    fields,
    problems,
    errors: showsProblems ? { ...refusals, ...problems } : {},
    hasChanges,
    step,
    pinStatus: status,
    pinFinder,
    change,
    goTo,
    next,
    save,
    discard,
  };
}
