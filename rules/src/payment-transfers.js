// A transfer is one order to the gateway: a try at a payment's charge, refund or payout.
import { DAY_MS, HOUR_MS, toMs } from './calendar.js';

/** After the first failure, the second, and so on. The last repeats. */
const BACK_OFF_DAYS = [3, 6, 12, 24, 30];

export const SILENT_GATEWAY_HOURS = 1;

/** Whether an order that still has no answer is in support's queue. */
export const isLeftToSupport = (orderedAt, now) =>
  toMs(now) - toMs(orderedAt) >= SILENT_GATEWAY_HOURS * HOUR_MS;

/** What support can find out about such an order. */
export const ORDER_FINDINGS = ['succeeded', 'failed', 'not_received'];

export const earliestOf = (times) => (times.length > 0 ? Math.min(...times) : undefined);

/** Oldest first. */
export const transfersOf = ({ transfers }, kind, payment) =>
  transfers.filter((row) => row.paymentId === payment.id && row.kind === kind);

function backOffFrom(failures) {
  const days = BACK_OFF_DAYS[Math.min(failures.length, BACK_OFF_DAYS.length) - 1];
  return toMs(failures.at(-1).result.at) + days * DAY_MS;
}

/** Saving an account starts afresh, even if the provider gives it the reference it had before. */
function nextPayoutTry({ payoutAccountId, payoutAccountSavedAt }, failures, now) {
  const savedAt = toMs(payoutAccountSavedAt ?? 0);
  const onThisAccount = failures.filter(
    ({ target, createdAt }) => target === payoutAccountId && toMs(createdAt) >= savedAt,
  );
  return onThisAccount.length > 0 ? backOffFrom(onThisAccount) : Math.max(toMs(now), savedAt);
}

function nextTry({ host }, kind, failures, now) {
  if (failures.length === 0) return toMs(now);
  return kind === 'payout' ? nextPayoutTry(host, failures, now) : backOffFrom(failures);
}

/** Paid payments whose refund or payout is yet to be sent, each with when to send it. */
export const owedTransfers = (booking, kind, now) =>
  booking.payments.flatMap((payment) => {
    if (payment.status !== 'paid') return [];
    const tries = transfersOf(booking, kind, payment);
    if (tries.some(({ result }) => !result || result.succeeded)) return [];
    return [{ payment, dueAt: nextTry(booking, kind, tries, now) }];
  });

export const transferAt = (kind) => (booking, now) =>
  earliestOf(owedTransfers(booking, kind, now).map(({ dueAt }) => dueAt));

/** How a payment's refund or payout stands, or undefined before its first try. */
export function transferStatus(booking, kind, payment, now) {
  const tries = transfersOf(booking, kind, payment);
  if (tries.length === 0) return undefined;
  const { amount, result } = tries.at(-1);
  if (!result) return { status: 'pending', amount };
  if (result.succeeded) return { status: 'paid', amount };
  const nextTryAt = nextTry(booking, kind, tries, now);
  return { status: 'failed', amount, reason: result.reason, nextTryAt };
}

/** A booking's rounds are the tries of its oldest failed payout. Only those notify the host. */
export const leadsPayoutRound = (booking, payment, now) =>
  owedTransfers(booking, 'payout', now)[0].payment === payment;
