import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { fieldOf, REVIEW_STEP, stepOf } from './steps';

// These only mean "not finished yet", so they wait until the tenant tries to move on.
const UNFINISHED = ['required', 'too_short'];

/** Moves a claim draft through the steps, and decides which of its problems show. */
export function useClaimSteps({ draft, edit, problems, available, claim }, filing) {
  const [triedStep, setTriedStep] = useState(null);
  const [sentEntries, setSentEntries] = useState({});
  const { step, photos, documents, lines } = draft;
  // A file gets its URL only while it is sent, so the draft's own lists tell if it has changed.
  const entries = { ...claim, photoUrls: photos, documentUrls: documents, lines, itemIds: lines };
  const isReview = step === REVIEW_STEP;
  const isTried = isReview || triedStep === step;
  const badPaths = Object.keys(problems).filter((path) => isReview || stepOf(path) === step);
  const refusals = Object.entries(filing.failure?.fields ?? {}).filter(
    ([path]) => !problems[path] && isEqual(sentEntries[fieldOf(path)], entries[fieldOf(path)]),
  );
  const dueProblems = Object.entries(problems).filter(
    ([, { code }]) => isTried || !UNFINISHED.includes(code),
  );

  function goTo(target) {
    const settlesCoverage = [stepOf('incidentDate'), stepOf('amount')].includes(step);
    setTriedStep(null);
    edit({
      step: target,
      hasReviewed: draft.hasReviewed || target === REVIEW_STEP,
      remainingSeen: settlesCoverage ? available : draft.remainingSeen,
    });
  }

  function next() {
    if (badPaths.length > 0) return setTriedStep(step);
    goTo(draft.hasReviewed ? REVIEW_STEP : step + 1);
  }

  function send(options) {
    setSentEntries(entries);
    filing.send(options);
  }

  return {
    step,
    isReview,
    blockingPaths: isTried ? badPaths : [],
    refusal: refusals[0]?.[1],
    errors: Object.fromEntries([...refusals, ...dueProblems]),
    goTo,
    next,
    send,
  };
}
