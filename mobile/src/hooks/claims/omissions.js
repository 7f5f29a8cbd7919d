// A draft can be edited while its claim's answer is lost. These find what the claim then lacks.
import { findAttachment } from '../../stores/attachments';
import { showCount, showDate, showMoney } from '../../utils/format';
import { describeLine, readDraft } from './draftClaim';

/** A draft's photos and documents: those that one of `records` holds, and those that none does. */
export function splitFiles({ photos, documents }, records) {
  const urls = new Set(records.flatMap((record) => [record.photoUrls, record.documentUrls].flat()));
  const isHeld = (file) => urls.has(findAttachment(file)?.url ?? file);
  const filesWhere = (test) => ({ photos: photos.filter(test), documents: documents.filter(test) });
  return { held: filesWhere(isHeld), late: filesWhere((file) => !isHeld(file)) };
}

function listLineChanges({ lines, isItemised }, filed) {
  const inWords = (line) => (isItemised ? describeLine(line, filed.currency) : line.name);
  const wanted = lines.map((line) => ({ ...line, name: line.name.trim() || 'Another item' }));
  const present = filed.lines.length > 0 ? filed.lines : filed.items;
  const dropped = present.filter(({ name }) => !wanted.some((line) => line.name === name));
  return [
    ...wanted.map(inWords).filter((words) => !present.map(inWords).includes(words)),
    ...dropped.map(({ name }) => `Leaving out ${name}`),
  ];
}

/** In words, each way in which a draft differs from the claim that it made. */
export function listOmissions(draft, filed, lateFiles) {
  const reading = readDraft(draft, { items: filed.items, currency: filed.currency });
  const { amount, incidentDate, cause, policeReference } = reading.claim;
  const differs = (field) => reading.claim[field] !== filed[field];
  const { photos, documents } = lateFiles;
  return [
    differs('amount') && amount > 0 && `The amount of ${showMoney(amount, filed.currency)}`,
    differs('incidentDate') && incidentDate && `The date ${showDate(incidentDate)}`,
    differs('cause') && `The cause: ${cause ?? 'none'}`,
    differs('policeReference') && `The police reference: ${policeReference ?? 'none'}`,
    differs('description') && 'Your new description',
    ...listLineChanges(reading, filed),
    photos.length > 0 && showCount(photos.length, 'more photo'),
    documents.length > 0 && showCount(documents.length, 'more document'),
  ].filter(Boolean);
}
