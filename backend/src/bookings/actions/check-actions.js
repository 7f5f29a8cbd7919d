import {
  confirmationChecks,
  findProblems,
  freezeInventory,
  isDisputed,
  periodStartOf,
  problem,
  submissionChecks,
  trimmedOrNull,
  validateSubmission,
} from '@storage/rules';
import { assertNoProblems } from '../../http/refusals';
import { dropPlans, outdateProposal } from '../engine/agreements';
import { updatePayment } from '../engine/money-moves';

/** Both sides share a route, so each must leave out the other's fields. */
const findForeignFields = (body, checks) =>
  Object.fromEntries(
    Object.keys(body)
      .filter((field) => !checks[field])
      .map((field) => [field, problem('not_allowed', `${field} is for the other side to send`)]),
  );

export const NO_CHECK_UNDER_WAY = {
  submittedAt: null,
  sentBackAt: null,
  sendBacks: 0,
  disputedAt: null,
};

const lastSubmission = ({ checkEvents }, kind) =>
  checkEvents.findLast((event) => event.kind === kind && event.actor === 'tenant');

function addCheckEvent(change, { kind, actor, photoUrls = [], items = [], note }) {
  const event = change.add('CheckEvent', change.booking.checkEvents, {
    kind,
    actor,
    byUserId: change.booking[actor]?.id ?? null,
    photoUrls,
    items,
    note: trimmedOrNull(note),
    at: change.at,
  });
  event.superseded = false;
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
  Object.assign(booking, NO_CHECK_UNDER_WAY, { [timeField]: change.at });
  if (kind === 'in') {
    updatePayment(change, booking.payments[0], { periodStart: periodStartOf(booking, 0) });
    outdateProposal(change);
  } else {
    dropPlans(change);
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
  const checkedIn = kind === 'out' ? lastSubmission(booking, 'in').items : [];
  const items = freezeInventory(inventory, body.items, checkedIn);
  const photoUrls = [...new Set(items.flatMap((item) => item.photoUrls))];
  await assertUploadedBy(context, 'items', photoUrls);

  booking.submittedAt = change.at;
  if (kind === 'out') outdateProposal(change);
  // The reader leaves out what a submission supersedes, and our copy follows.
  Object.assign(lastSubmission(booking, kind) ?? {}, {
    superseded: true,
    items: [],
    photoUrls: [],
  });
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
    Object.assign(booking, { submittedAt: null, sentBackAt: at, sendBacks: booking.sendBacks + 1 });
    if (isDisputed(booking)) booking.disputedAt ??= at;
    return { note: body.note.trim() };
  },
  confirm: complete,
  close: complete,
};
