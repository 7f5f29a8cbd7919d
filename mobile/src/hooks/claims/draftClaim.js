// Between a draft, which holds what was typed, and a claim, which holds numbers.
import { linesTotal } from '@storage/rules';
import { BLANK_EVIDENCE_DRAFT, newLine } from '../../services/drafts/claimDrafts';
import { amountAsText, readAmount, showMoney } from '../../utils/format';

function readQuantity(text) {
  const digits = text.normalize('NFKC').trim();
  if (digits) return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function readLine(line, item, currency) {
  const recorded = item ?? line.recorded;
  const quantityText = line.quantityText ?? String(recorded.quantity);
  const quantity = readQuantity(quantityText);
  const worth = Math.min(quantity, recorded.quantity) * recorded.value;
  const amountText = line.amountText ?? (worth > 0 ? amountAsText(worth, currency) : '');
  const { value: amount, problem: amountProblem } = readAmount(amountText, currency);
  return {
    ...line,
    item,
    name: item?.name ?? line.name,
    checkInPhotoUrls: item?.photoUrls ?? [],
    quantityText,
    quantity,
    amountText,
    amount,
    amountProblem,
  };
}

/**
 * → `{ claim, lines, isItemised, misread }`. `misread` has the problems of typed amounts, by path.
 * `photoUrls` and `documentUrls` are those of the draft's files, in order.
 */
export function readDraft(draft, { items, currency, photoUrls = [], documentUrls = [] }) {
  const itemById = new Map(items.map((item) => [item.id, item]));
  const lines = draft.lines.map((line) => ({
    ...readLine(line, itemById.get(line.itemId), currency),
    photos: line.photos.filter((photo) => draft.photos.includes(photo)),
  }));
  const isItemised = lines.length > 0 && !draft.hasOneAmount;
  const total = isItemised ? { value: linesTotal(lines) } : readAmount(draft.amountText, currency);

  const toClaimLine = ({ itemId, name, quantity, loss, amount, photos }) => ({
    ...(itemId ? { itemId } : { name: name.trim() }),
    quantity,
    loss,
    amount,
    photoUrls: photos.map((photo) => photoUrls[draft.photos.indexOf(photo)]),
  });
  const claim = {
    amount: total.value,
    description: draft.description.trim(),
    incidentDate: draft.incidentDate,
    cause: draft.cause,
    policeReference: (draft.cause === 'theft' && draft.policeReference.trim()) || null,
    photoUrls,
    documentUrls,
    ...(isItemised
      ? { lines: lines.map(toClaimLine) }
      : { itemIds: lines.map(({ itemId }) => itemId) }),
  };

  const readings = isItemised
    ? lines.map(({ amountProblem }, index) => [`lines.${index}.amount`, amountProblem])
    : [['amount', total.problem]];
  const misread = Object.fromEntries(readings.filter(([, problem]) => problem));
  return { claim, lines, isItemised, misread };
}

/** A filed claim's contents as a new draft, with the files of its evidence, sent or `unsent`. */
export function draftFromClaim(claim, unsent = BLANK_EVIDENCE_DRAFT) {
  const { listingTitle, currency, cause, incidentDate, description, items, timeline } = claim;
  const allOf = (files) => [...new Set([claim, ...timeline].flatMap((each) => each[files] ?? []))];
  const toLine = ({ itemId, name, quantity, loss, amount, photoUrls }) => ({
    ...newLine(items.find(({ id }) => id === itemId) ?? { name }),
    quantityText: String(quantity),
    loss,
    amountText: amountAsText(amount, currency),
    photos: photoUrls,
  });
  const isItemised = claim.lines.length > 0;
  return {
    listingTitle,
    currency,
    cause,
    incidentDate,
    description,
    policeReference: claim.policeReference ?? '',
    lines: isItemised ? claim.lines.map(toLine) : items.map(newLine),
    hasOneAmount: !isItemised && items.length > 0,
    amountText: isItemised ? '' : amountAsText(claim.amount, currency),
    photos: [...allOf('photoUrls'), ...unsent.photos],
    documents: [...allOf('documentUrls'), ...unsent.documents],
    documentNames: claim.documentNames,
  };
}

export const describeLoss = ({ quantity, loss }) =>
  `${quantity || 'Some'} ${loss === 'repair' ? 'to repair' : 'lost'}`;

export function describeLine(line, currency) {
  const money = line.amount ? `, ${showMoney(line.amount, currency)}` : '';
  return `${line.name}: ${describeLoss(line)}${money}`;
}

/** Lowers amounts in proportion so that they add up to exactly `total`. None reaches zero. */
export function shrinkToFit(amounts, total) {
  let toShare = total;
  let toShrink = amounts.reduce((sum, amount) => sum + amount, 0);
  return amounts.map((amount, index) => {
    const most = toShare - (amounts.length - 1 - index);
    const share = Math.min(Math.max(Math.round(amount * (toShare / toShrink)), 1), most);
    toShare -= share;
    toShrink -= amount;
    return share;
  });
}
