import { formatMoney } from '@storage/rules';
import { printFields, printLine, printTable } from './terminal';

const contactOf = ({ displayName, email, isDeleted }) =>
  [displayName, email && `<${email}>`, isDeleted && '(deleted)'].filter(Boolean).join(' ');

export const describeBooking = (booking) => ({
  Reference: booking.reference,
  State: booking.state,
  From: booking.startDate,
  To: booking.endDate,
  Owed: formatMoney(booking.amountDue, booking.currency),
  Space: booking.listing.title,
  Tenant: contactOf(booking.tenant),
  Host: contactOf(booking.host),
});

function printSection(title, rows) {
  printLine();
  printLine(title);
  printTable(rows, 'None.');
}

function describeCheck({ at, kind, actor, note, items, photoUrls }, serverUrl) {
  const row = (At, What, Note, urls) => ({
    At,
    What,
    Note,
    Photos: urls.map((url) => serverUrl + url).join(' ') || null,
  });
  const labelOf = ({ quantity, name, missing, deleted }) =>
    `  ${quantity} × ${name}${missing ? ' (missing)' : ''}${deleted ? ' (deleted)' : ''}`;
  return [
    row(at, `check-${kind} by ${actor}`, note, items.length > 0 ? [] : photoUrls),
    ...items.map((item) => row('', labelOf(item), item.note, item.photoUrls)),
  ];
}

function describeTransfer(transfer, currency) {
  if (!transfer) return null;
  const { amount, status, failureReason, nextTryAt } = transfer;
  return [
    `${formatMoney(amount, currency)} ${status}`,
    failureReason,
    nextTryAt && `next try ${nextTryAt}`,
  ].filter(Boolean);
}

export function printBooking(booking, serverUrl) {
  const money = (amount) => formatMoney(amount, booking.currency);
  const describeDetail = (detail) =>
    Object.entries(detail)
      .filter(([name, value]) => name !== 'note' || value)
      .map(([name, value]) => `${name}: ${name === 'amount' ? money(value) : (value ?? 'none')}`);

  printFields({
    ...describeBooking(booking),
    Id: booking.id,
    Address: booking.listing.address,
    Area: `${booking.areaM2} m² for ${money(booking.monthlyPrice)} a month`,
    Contents: booking.contents,
    Visit: booking.visitAt,
    Next: booking.nextStep.message,
  });
  printSection('Commands', [
    ...booking.actions.map((Command) => ({ Command, Possible: 'Yes' })),
    ...Object.entries(booking.blockedActions).map(([Command, { message }]) => ({
      Command,
      Possible: `No. ${message}`,
    })),
  ]);
  printSection(
    'Payments',
    booking.payments.map((payment) => ({
      Month: payment.periodStart,
      Amount: money(payment.amount),
      Status: payment.writtenOffAt ? 'written off' : payment.status,
      Reason: payment.failureReason,
      'Next try': payment.retryAt,
      Payout: describeTransfer(payment.payout, booking.currency),
      Refund: describeTransfer(payment.refund, booking.currency),
    })),
  );
  printSection(
    'Checks',
    booking.checkEvents.flatMap((event) => describeCheck(event, serverUrl)),
  );
  printSection(
    'Timeline',
    booking.timeline.map(({ at, label, actor, detail }) => ({
      At: at,
      What: label,
      By: actor,
      Detail: describeDetail(detail),
    })),
  );
}
