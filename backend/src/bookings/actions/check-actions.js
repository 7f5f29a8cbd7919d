import {
  confirmationChecks,
  findProblems,
  itemsInStorage,
  periodStartOf,
  problem,
  submissionChecks,
  trimmedOrNull,
  validateSubmission,
} from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { updatePayment } from '../engine/money-moves';

/** Both sides share a route, so each must leave out the other's fields. */
const findForeignFields = (body, checks) =>
  Object.fromEntries(
    Object.keys(body)
      .filter((field) => !checks[field])
      .map((field) => [field, problem('not_allowed', `${field} is for the other side to send`)]),
  );

function freezeInventory(inventory, entries) {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const stored = new Set(itemsInStorage(inventory));
  return inventory
    .filter((item) => stored.has(item) || entryById.get(item.id)?.photoUrls?.length)
    .map(({ id, name, category, quantity, value }) => {
      const photoUrls = entryById.get(id)?.photoUrls ?? [];
      const note = trimmedOrNull(entryById.get(id)?.note);
      return { id, name, category, quantity, value, photoUrls, note, missing: !photoUrls.length };
    });
}

function addCheckEvent(change, { kind, actor, photoUrls = [], items = [], note }) {
  change.add('CheckEvent', change.booking.checkEvents, {
    kind,
    actor,
    byUserId: change.booking[actor]?.id ?? null,
    photoUrls,
    items,
    note: trimmedOrNull(note),
    at: change.at,
  });
}

async function assertUploadedBy({ sender, media }, field, urls) {
  const found = await media.findOwnershipProblem(sender.id, urls);
  assertNoProblems(found ? { [field]: found } : {});
}

/** The state has moved already, so it tells which check this completes. */
function complete(change, { role, body: { photoUrls, note } }) {
  const { booking } = change;
  const kind = booking.state === 'active' ? 'in' : 'out';
  const timeField = kind === 'in' ? 'checkInAt' : 'checkOutAt';
  Object.assign(booking, { [timeField]: change.at, submittedAt: null, sentBackAt: null });
  if (kind === 'in') {
    updatePayment(change, booking.payments[0], { periodStart: periodStartOf(booking, 0) });
  }
  addCheckEvent(change, { kind, actor: role, photoUrls, note });
  return { note: trimmedOrNull(note) };
}

async function submit(change, context, kind) {
  const { booking } = change;
  const { body, reader } = context;
  const inventory = (await reader.findInventory(booking.id)).filter((item) => !item.deleted);
  assertNoProblems({
    ...validateSubmission(body, { kind, inventory }),
    ...findForeignFields(body, submissionChecks),
  });
  const items = freezeInventory(inventory, body.items);
  const photoUrls = items.flatMap((item) => item.photoUrls);
  await assertUploadedBy(context, 'items', photoUrls);

  booking.submittedAt = change.at;
  addCheckEvent(change, { kind, actor: 'tenant', photoUrls, items, note: body.note });
  return { note: trimmedOrNull(body.note) };
}

async function confirmAsHost(change, context) {
  const { body } = context;
  assertNoProblems({
    ...findProblems(confirmationChecks, body),
    ...findForeignFields(body, confirmationChecks),
  });
  await assertUploadedBy(context, 'photoUrls', body.photoUrls);
  return complete(change, context);
}

const check = (kind) => (change, context) =>
  context.role === 'tenant' ? submit(change, context, kind) : confirmAsHost(change, context);

export const CHECK_ACTIONS = {
  'check-in': check('in'),
  'check-out': check('out'),
  'send-back'({ booking, at }, { body }) {
    Object.assign(booking, { submittedAt: null, sentBackAt: at });
    return { note: body.note.trim() };
  },
  confirm: complete,
  close: complete,
};
