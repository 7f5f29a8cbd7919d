import {
  checkInDate,
  checkOutDate,
  dateInZone,
  formatDate,
  formatMoney,
  sumOfAmounts,
  unpaidPayments,
  wasNeverStored,
} from '@storage/rules';
import { facts, section, table } from './markup';

const monthOf = ({ periodStart }) =>
  periodStart ? `Month from ${formatDate(periodStart)}` : 'First month';

const dayOf = (instant, { timeZone }) => formatDate(dateInZone(instant, timeZone));

function terms(booking, money) {
  const [checkedIn, checkedOut] = [checkInDate(booking), checkOutDate(booking)];
  const describe = ({ areaM2, startDate, endDate }) => ({
    Area: `${areaM2} m²`,
    'Start date': formatDate(startDate),
    'End date': endDate ? formatDate(endDate) : 'None',
  });
  const versions = booking.terms.map((version) => ({
    'Terms of': dayOf(version.effectiveAt, booking),
    ...describe(version),
  }));
  return section(
    'Terms',
    facts({
      State: booking.state,
      ...describe(booking),
      Rent: `${money(booking.monthlyPrice)} a month, at ${money(booking.pricePerM2Month)} per m²`,
      'Checked in': checkedIn && formatDate(checkedIn),
      'Checked out': checkedOut && formatDate(checkedOut),
    }),
    versions.length > 1 && table(versions),
  );
}

function paymentsAndRefunds(booking, moved, money) {
  const paymentById = new Map(booking.payments.map((payment) => [payment.id, payment]));
  const entries = moved
    .filter(({ kind }) => kind !== 'payout')
    .map((each) => ({ ...each, amount: each.kind === 'refund' ? -each.amount : each.amount }));
  const rows = entries.map(({ kind, paymentId, amount, result }) => ({
    Date: dayOf(result.at, booking),
    What: kind === 'refund' ? 'Refund' : 'Payment',
    For: monthOf(paymentById.get(paymentId)),
    Amount: money(amount),
  }));
  const total = { Date: 'Total paid', Amount: money(sumOfAmounts(entries)) };
  const whenEmpty = 'Nothing has been paid.';
  return section('Payments and refunds', table(rows, { figures: ['Amount'], total, whenEmpty }));
}

function notPaid(booking, money) {
  const owed = unpaidPayments(booking);
  const rows = booking.payments.flatMap((payment) => {
    const status =
      (payment.status === 'pending' && 'Under way') ||
      (payment.status === 'paid' && wasNeverStored(booking) && 'Refund due') ||
      (payment.writtenOffAt && 'Written off') ||
      (owed.includes(payment) && 'Owed');
    return status ? [{ For: monthOf(payment), Status: status, Amount: money(payment.amount) }] : [];
  });
  return rows.length > 0 && section('Not paid', table(rows, { figures: ['Amount'] }));
}

function feesAndPayouts(booking, moved, money) {
  const paid = booking.payments.filter(({ status }) => status === 'paid');
  const payouts = moved.filter(({ kind }) => kind === 'payout');
  const payoutByPayment = new Map(payouts.map((payout) => [payout.paymentId, payout]));
  const figuresOf = ({ amount, fee }, paidOut) => ({
    Rent: money(amount),
    Fee: money(fee),
    'Your share': money(amount - fee),
    'Paid out': money(paidOut),
  });
  const rows = paid.map((payment) => {
    const payout = payoutByPayment.get(payment.id);
    const sent = payout ? dayOf(payout.result.at, booking) : 'Not yet';
    return { For: monthOf(payment), Sent: sent, ...figuresOf(payment, payout?.amount ?? 0) };
  });
  const fee = paid.reduce((sum, payment) => sum + payment.fee, 0);
  const sums = figuresOf({ amount: sumOfAmounts(paid), fee }, sumOfAmounts(payouts));
  const total = { For: 'Total', ...sums };
  return section('Fees and payouts', table(rows, { figures: Object.keys(sums), total }));
}

/** `booking` is presented for its reader. `transfers` are its orders to the gateway. */
export function statement(booking, transfers) {
  const money = (amount) => formatMoney(amount, booking.currency);
  const moved = transfers.filter(({ result }) => result?.succeeded);
  return [
    terms(booking, money),
    paymentsAndRefunds(booking, moved, money),
    notPaid(booking, money),
    booking.role === 'host' && !wasNeverStored(booking) && feesAndPayouts(booking, moved, money),
  ];
}
