import {
  CLAIM_EVENT_LABELS,
  claimOutcome,
  formatDate,
  formatInstant,
  formatMoney,
} from '@storage/rules';
import { listFindings } from '../support/claim-findings';
import { facts, html, photos, remark, section, table, typed } from './markup';

const STATUS_WORDS = { ...CLAIM_EVENT_LABELS, open: 'Open' };
const LOSS_WORDS = { lost: 'lost', repair: 'to repair' };

const statusOf = (claim) =>
  STATUS_WORDS[claimOutcome(claim)] + (claim.underAppeal ? ', under appeal' : '');

function decision(claim, money) {
  const { approvedAmount, paidAmount, owedAmount, nextStep } = claim;
  const showsPayments = approvedAmount > 0 && paidAmount !== undefined;
  return facts({
    Status: statusOf(claim),
    Claimed: money(claim.amount),
    Approved: approvedAmount && money(approvedAmount),
    Paid: showsPayments && money(paidAmount),
    'Still owed': showsPayments && money(owedAmount),
    Reason: typed(claim.reason),
    Next: nextStep.message,
    'Appeal until': nextStep.deadline && formatInstant(nextStep.deadline, claim.timeZone),
  });
}

const incident = (claim) =>
  facts({
    Date: formatDate(claim.incidentDate),
    Cause: claim.cause,
    'Police reference': typed(claim.policeReference),
    'What happened': typed(claim.description) || "Erased with the tenant's account",
  });

function lines(claim, money) {
  const hasPhotos = claim.lines.some(({ photoUrls }) => photoUrls.length > 0);
  const rows = claim.lines.map(({ name, quantity, loss, value, amount, ...line }) => ({
    Line: [
      typed(name),
      remark(`${quantity} ${LOSS_WORDS[loss]}`),
      value !== null && remark(`Recorded at ${money(value)} each`),
    ],
    ...(hasPhotos && {
      Before: photos(line.checkInPhotoUrls.slice(0, 1), `${name}, before`),
      After: photos(line.photoUrls, `${name}, after`),
    }),
    Amount: money(amount),
  }));
  return table(rows, {
    figures: ['Amount'],
    total: { Line: 'Total', Amount: money(claim.amount) },
  });
}

function itemsWithoutLine(claim, money) {
  const lined = new Set(claim.lines.map(({ itemId }) => itemId));
  const rows = claim.items
    .filter(({ id }) => !lined.has(id))
    .map(({ name, quantity, value }) => ({
      Item: typed(name),
      Stored: quantity,
      Each: money(value),
    }));
  return rows.length > 0 && section('Items', table(rows, { figures: ['Stored', 'Each'] }));
}

/** The photos that don't stand side by side in a line already. */
function beforeAndAfter(claim) {
  const inLines = new Set(claim.lines.flatMap(({ photoUrls }) => photoUrls));
  const pictured = new Set(inLines.size > 0 ? claim.lines.map(({ itemId }) => itemId) : []);
  const before = claim.items
    .filter(({ id }) => !pictured.has(id))
    .flatMap(({ photoUrls }) => photoUrls.slice(0, 1));
  const after = claim.photoUrls.filter((url) => !inLines.has(url));
  const sides = Object.entries({ Before: [...new Set(before)], After: after })
    .filter(([, urls]) => urls.length > 0)
    .map(([side, urls]) => html`<div>${remark(side)}${photos(urls, side)}</div>`);
  return sides.length > 0 && section('Photos', html`<div class="pair">${sides}</div>`);
}

function documents({ documentNames }) {
  const names = Object.values(documentNames).map((name) => html`<p>${typed(name)}</p>`);
  return names.length > 0 && section('Documents', names);
}

function timeline(claim, money) {
  const rows = claim.timeline.map(({ photoUrls = [], documentUrls = [], ...event }) => ({
    When: html`<time>${formatInstant(event.at, claim.timeZone)}</time>`,
    Step: [
      event.label,
      [event.note, event.reference, ...documentUrls.map((url) => claim.documentNames[url])].map(
        (text) => text && remark(typed(text)),
      ),
      html`<div>${photos(photoUrls, 'Evidence')}</div>`,
    ],
    Amount: event.amount && money(event.amount),
  }));
  return table(rows, { figures: ['Amount'] });
}

/** `claim` is presented for its reader, so the host's has no contents. */
export function claimFile(claim) {
  const money = (amount) => formatMoney(amount, claim.currency);
  return [
    section('Decision', decision(claim, money)),
    claim.lines && [
      section('Incident', incident(claim)),
      claim.lines.length > 0 && section('Lines', lines(claim, money)),
      itemsWithoutLine(claim, money),
      beforeAndAfter(claim),
      documents(claim),
    ],
    section('Timeline', timeline(claim, money)),
  ];
}

const asTyped = (row) =>
  Object.fromEntries(Object.entries(row).map(([heading, value]) => [heading, typed(value)]));

export function supportCopy(claim) {
  const { background, tables } = listFindings(claim);
  return [
    claimFile(claim),
    section('Background', facts(asTyped(background))),
    Object.entries(tables).map(([heading, rows]) => section(heading, table(rows.map(asTyped)))),
  ];
}
