import { useState } from 'react';
import { REVIEW_STEP, STEPS, stepOf } from './steps';

// These only mean "not finished yet", so they wait until the tenant tries to move on.
const UNFINISHED = ['required', 'too_short'];

/** Moves a claim draft through the steps, and decides which of its problems show. */
export function useClaimSteps({ draft, edit, problems, coverage, claim, amountText }, filing) {
  const [triedStep, setTriedStep] = useState(null);
  const [sentEntries, setSentEntries] = useState({});
  // A photo gets its URL only while it is sent, so the draft's own list tells if it has changed.
  const entries = { ...claim, photoUrls: draft.photos };
  const { step } = draft;
  const isReview = step === REVIEW_STEP;
  const badFields = (isReview ? Object.keys(problems) : STEPS[step].fields).filter(
    (field) => problems[field],
  );

  function errorOf(field) {
    const problem = problems[field];
    const isDue = isReview || triedStep === step || !UNFINISHED.includes(problem?.code);
    const isAsSent = String(sentEntries[field]) === String(entries[field]);
    return (isDue && problem) || (isAsSent && filing.failure?.fields?.[field]) || undefined;
  }

  function goTo(target) {
    const isAmountSettled = step === stepOf('amount');
    setTriedStep(null);
    edit({
      step: target,
      // From here on, a change to the inventory must not move a suggested amount.
      amountText: target > stepOf('amount') ? amountText : draft.amountText,
      hasReviewed: draft.hasReviewed || target === REVIEW_STEP,
      remainingSeen: isAmountSettled ? coverage.remaining : draft.remainingSeen,
    });
  }

  function next() {
    if (badFields.length > 0) return setTriedStep(step);
    goTo(draft.hasReviewed ? REVIEW_STEP : step + 1);
  }

  function send(options) {
    setSentEntries(entries);
    filing.send(options);
  }

  return {
    step,
    isReview,
    blockingFields: isReview || triedStep === step ? badFields : [],
    refusal: Object.keys(filing.failure?.fields ?? {})
      .filter((field) => !problems[field])
      .map(errorOf)
      .find(Boolean),
    errorOf,
    goTo,
    next,
    send,
  };
}
