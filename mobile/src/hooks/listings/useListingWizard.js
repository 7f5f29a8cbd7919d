import { hasProblems } from '@storage/rules';
import { useState } from 'react';
import {
  changeListingDraft,
  dropListingDraft,
  NEW_LISTING,
  useListingDrafts,
} from '../../services/drafts/listingDrafts';
import { useMe } from '../account/useMe';
import { useUploadedUrls } from '../useMedia';
import { awaitsLookup, draftOf, readDraft, stepOf, WIZARD_STEPS } from './listingDraft';
import { usePinFinder } from './usePinFinder';
import { saveListing } from './useOwnListings';

/** The wizard's state for `listing`, or for a new one. Every change is kept on the device. */
export function useListingWizard(listing, firstStep) {
  const key = listing?.id ?? NEW_LISTING;
  const changes = useListingDrafts(({ byKey }) => byKey[key]);
  const draft = { ...draftOf(listing), ...changes };
  const [step, setStep] = useState(firstStep ?? draft.step);
  const [showsProblems, setShowsProblems] = useState(false);
  const [refusals, setRefusals] = useState({});

  const { urls: mediaUrls } = useUploadedUrls(draft.media);
  const { fields, problems } = readDraft(draft, { listing, mediaUrls, host: useMe() });

  function change(more) {
    setRefusals({});
    changeListingDraft(key, { ...more, step });
  }

  const pinFinder = usePinFinder(change);

  function goTo(index) {
    setStep(index);
    setShowsProblems(false);
    if (changes) changeListingDraft(key, { step: index });
  }

  function next() {
    const needsLookup = step === stepOf('lat') && awaitsLookup(draft) && !problems.address;
    if (needsLookup) pinFinder.byAddress.mutate(draft);
    else if (WIZARD_STEPS[step].fields.some((field) => problems[field])) setShowsProblems(true);
    else goTo(step + 1);
  }

  function showFirstOf(found) {
    goTo(Math.min(...Object.keys(found).map(stepOf)));
    setShowsProblems(true);
  }

  /** Resolves to the saved listing, or to nothing if a field needs mending first. */
  async function save() {
    if (hasProblems(problems)) return showFirstOf(problems);
    try {
      const saved = await saveListing(listing, fields, draft.media);
      dropListingDraft(key);
      return saved;
    } catch (error) {
      if (!hasProblems(error.fields ?? {})) throw error;
      setRefusals(error.fields);
      showFirstOf(error.fields);
    }
  }

  return {
    draft,
    fields,
    problems,
    errors: showsProblems ? { ...refusals, ...problems } : {},
    hasChanges: Boolean(changes),
    step,
    pinFinder,
    change,
    goTo,
    next,
    save,
    discard: () => dropListingDraft(key),
  };
}
