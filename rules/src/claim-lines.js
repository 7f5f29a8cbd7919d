// The lines of an itemised claim. A line's amount is for all of its units.
import {
  choiceCheck,
  idCheck,
  listCheck,
  objectCheck,
  optional,
  problem,
  problemOfParts,
  problemsByPath,
} from './checks.js';
import { itemChecks } from './inventory.js';
import { photosCheck } from './media.js';
import { amountCheck } from './money.js';

export const MAX_CLAIM_LINES = 200;
export const MAX_CLAIM_PHOTOS = 30;
export const CLAIM_LOSSES = ['lost', 'repair'];

const lineCheck = objectCheck('A line', {
  itemId: optional(idCheck('An item')),
  name: optional(itemChecks.name),
  quantity: itemChecks.quantity,
  loss: choiceCheck('Loss', CLAIM_LOSSES),
  amount: amountCheck('Amount'),
  // Those of the claim's photos that show this line's thing.
  photoUrls: optional(photosCheck({ max: MAX_CLAIM_PHOTOS })),
});

export const linesCheck = listCheck('Lines', lineCheck, { max: MAX_CLAIM_LINES });

export const linesTotal = (lines) => lines.reduce((sum, { amount }) => sum + (amount ?? 0), 0);

function findNameProblem({ itemId, name }) {
  if (!itemId && !name) return problem('required', 'Pick an item, or name the thing');
  if (itemId && name) return problem('not_allowed', 'A line has an item or a name, not both');
}

function findItemProblem({ itemId }, item, linesAbove) {
  if (!itemId) return undefined;
  if (!item) return problem('unknown_item', "Pick an item from this booking's inventory");
  if (linesAbove.some((line) => line?.itemId === itemId)) {
    return problem('repeated_item', `${item.name} has a line already`);
  }
}

function findQuantityProblem({ quantity }, item) {
  if (Number.isInteger(quantity) && quantity > item?.quantity) {
    return problem('above_stored', `You stored only ${item.quantity}`);
  }
}

function findPhotosProblem(line, claim) {
  const [own, all] = [line.photoUrls ?? [], claim.photoUrls].map((urls) => [urls].flat());
  if (own.some((url) => !all.includes(url))) {
    return problem('not_in_claim', "A line's photos must be among the claim's photos");
  }
}

function findSumProblem({ amount, lines }) {
  const canAddUp = lines.length > 0 && lines.every((line) => Number.isInteger(line?.amount));
  if (canAddUp && linesTotal(lines) !== amount) {
    return problem('wrong_sum', 'The amount must be the sum of the lines');
  }
}

/**
 * What is wrong between the lines, the claim and the inventory, by path. It reads past the
 * `malformed` paths, so that a slip in one line doesn't hide a problem in another.
 */
export function findLineProblems(claim, itemById, malformed) {
  const { lines } = claim;
  if (!Array.isArray(lines) || lines.length > MAX_CLAIM_LINES) return {};
  const found = lines.flatMap((line, index) => {
    if (malformed[`lines.${index}`]) return [];
    const item = itemById.get(line.itemId);
    return [
      [`${index}.itemId`, findItemProblem(line, item, lines.slice(0, index))],
      [`${index}.name`, findNameProblem(line)],
      [`${index}.quantity`, findQuantityProblem(line, item)],
      [`${index}.photoUrls`, findPhotosProblem(line, claim)],
    ];
  });
  return {
    ...problemsByPath('amount', findSumProblem(claim)),
    ...problemsByPath('lines', problemOfParts(found)),
  };
}
