import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeOutcome, formatInstant, formatMoney } from '@storage/rules';
import { listFindings } from '../claim-findings';
import { printFields, printLine, printTable } from './terminal';

const MAX_ROWS_SHOWN = 30;

export const describeClaim = (claim) => ({
  Reference: claim.reference,
  Status: describeOutcome(claim) + (claim.underAppeal ? ', appealed' : ''),
  Claimed: formatMoney(claim.amount, claim.currency),
  Approved: claim.approvedAmount && formatMoney(claim.approvedAmount, claim.currency),
  Owed: claim.approvedAmount && formatMoney(claim.owedAmount, claim.currency),
  Incident: claim.incidentDate,
  Cause: claim.cause,
  Tenant: claim.tenant.displayName,
  Space: claim.listingTitle,
});

function describeFiles({ photoUrls, documentUrls }, { documentNames }) {
  const photos = photoUrls.length === 1 ? '1 photo' : `${photoUrls.length} photos`;
  const documents = documentUrls.map((url) => documentNames[url]);
  return photoUrls.length > 0 ? [photos, ...documents] : documents;
}

export function printClaim(claim) {
  const money = (amount) => formatMoney(amount, claim.currency);
  const { background, tables } = listFindings(claim);
  printFields({
    ...describeClaim(claim),
    ...background,
    'Police reference': claim.policeReference,
    Description: claim.description,
    Files: describeFiles(claim, claim),
    Next: claim.nextStep.actor ?? 'nobody',
  });
  const sections = {
    Lines: claim.lines.map(({ name, quantity, loss, value, amount }) => ({
      What: `${quantity} × ${name}`,
      Loss: loss,
      'Recorded, each': value === null ? null : money(value),
      Claimed: money(amount),
    })),
    ...tables,
    Timeline: claim.timeline.map((event) => ({
      When: formatInstant(event.at, claim.timeZone),
      What: event.label,
      Amount: event.amount && money(event.amount),
      Files: describeFiles(event, claim),
      Note: event.note ?? event.reference,
    })),
  };
  for (const [heading, rows] of Object.entries(sections)) {
    if (rows.length === 0) continue;
    printLine();
    printLine(heading);
    printTable(rows.slice(0, MAX_ROWS_SHOWN));
    if (rows.length > MAX_ROWS_SHOWN) printLine(`The claim file has all ${rows.length}.`);
  }
  printLine();
  printLine(`For the claim file, photos and documents: claims save ${claim.reference}`);
}

// The tenant chose the name, so it may hold a path.
const safeStem = (name) =>
  name
    .replace(/\.pdf$/i, '')
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .slice(0, 60);

const photosOf = (holders) => holders.flatMap(({ photoUrls }) => photoUrls);

/** The host's photos of a check, and the tenant's of the claimed items, or of all if none is named. */
function checkPhotos({ checkEvents, itemIds }, kind) {
  const isClaimed = ({ id }) => itemIds.length === 0 || itemIds.includes(id);
  const holdersIn = (event) => (event.actor === 'tenant' ? event.items.filter(isClaimed) : event);
  return photosOf(checkEvents.filter((event) => event.kind === kind).flatMap(holdersIn));
}

/** Saves support's claim file with the claim's PDFs and full-size photos. → the files' names. */
export async function saveClaim(api, claim, folder) {
  const numbered = (urls, nameOf) =>
    [...new Set(urls)].map((url, index) => [nameOf(index + 1, url), url]);
  const names = claim.documentNames;
  const files = [
    [`${claim.reference}.html`, `/support/claims/${claim.id}/document`],
    ...numbered(Object.keys(names), (place, url) => `${place}-${safeStem(names[url])}.pdf`),
    ...numbered(
      [...photosOf(claim.items), ...checkPhotos(claim, 'in')],
      (place) => `before-${place}.jpg`,
    ),
    ...numbered(photosOf([claim, ...claim.timeline]), (place) => `after-${place}.jpg`),
    ...numbered(checkPhotos(claim, 'out'), (place) => `check-out-${place}.jpg`),
  ];
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const present = await readdir(folder);
  const [taken] = files.find(([name]) => present.includes(name)) ?? [];
  if (taken) throw new Error(`${folder} has ${taken} already. Name another folder, or empty it.`);
  for (const [name, url] of files) {
    await writeFile(path.join(folder, name), await api.download(url), { mode: 0o600, flag: 'wx' });
  }
  return files.map(([name]) => name);
}
