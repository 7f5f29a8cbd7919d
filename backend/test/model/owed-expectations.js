// When rent may be billed and what becomes of it unpaid, from one look at a booking to the next.
const WAIT_MS = 72 * 3_600_000;

function isWaitingForHost({ state, submittedAt, sendBacks, timeline }, now) {
  const all = timeline.filter(({ type }) => type === 'sent_back');
  const firstTwo = all.slice(all.length - sendBacks).slice(0, 2);
  const mayResubmit = firstTwo.some(({ at }) => now < Date.parse(at) + WAIT_MS);
  return state === 'ending' && Boolean(submittedAt || mayResubmit);
}

/** `unbilled` is the first day of the first month that has no payment. */
export function checkRenewalWait(before, after, unbilled, { today, now }) {
  const { state, payments } = after;
  const wasBilled = payments.length > before.payments.length;
  expect(payments.at(-1).periodStart <= today).toBe(true);
  if (state === 'ended' || isWaitingForHost(after, now)) {
    // Only a third send-back, made on the way here, can have let a month through.
    const sentBack = after.timeline
      .slice(before.timeline.length)
      .filter(({ type }) => type === 'sent_back');
    if (before.sendBacks + sentBack.length <= 2 || sentBack.length === 0)
      expect(wasBilled).toBe(false);
  } else {
    expect(state === 'ending' ? unbilled >= today : unbilled > today).toBe(true);
  }
  if (wasBilled && before.state === 'ending' && state === 'ending') {
    expect(payments.at(-1).periodStart < today).toBe(true);
  }
}

export function checkArrears(before, { payments, checkInAt, amountDue, flagged }) {
  if (!checkInAt) return;
  const owed = payments.filter(({ status, writtenOffAt }) => status === 'failed' && !writtenOffAt);
  expect(amountDue).toBe(owed.reduce((total, { amount }) => total + amount, 0));
  if (owed.length === 0) expect(flagged).toBe(false);
  if (owed.some(({ retryAt }) => !retryAt)) expect(flagged).toBe(true);
  for (const payment of before.payments.filter(({ writtenOffAt }) => writtenOffAt)) {
    expect(payments[payment.period]).toEqual(payment);
  }
}
