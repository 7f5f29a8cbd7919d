import { addDaysTo, HOUR_MS, toIso, toMs } from '@storage/rules';
import fc from 'fast-check';
import { serverNow, today } from '../support/bookings';
import { answer } from '../support/proposals';

const OTHER = { tenant: 'host', host: 'tenant' };
const RUNNING = ['accepted', 'active', 'ending'];
const ENDS_A_PROPOSAL = ['checked_in', 'notice_given', 'check_out_submitted'];

export const areaOfMonth = ({ areas }, firstDay) =>
  areas.findLast(({ agreedOn }) => !agreedOn || agreedOn < firstDay).areaM2;

/** Changes that the rules allow in the booking's state, room aside. */
function changesFor({ agreed, last: { checkInAt } }, date, now, pick) {
  const startDate = addDaysTo(agreed.startDate > date ? agreed.startDate : date, 1);
  const laterEnd = addDaysTo(agreed.endDate > date ? agreed.endDate : date, 1 + (pick % 29));
  const areaM2 = (((agreed.areaM2 * 2 + (pick % 5)) % 8) + 1) / 2;
  const longer = agreed.endDate ? [{ endDate: laterEnd }, { endDate: null, areaM2 }] : [];
  const choices = checkInAt
    ? [{ areaM2 }, { areaM2 }, ...longer]
    : [{ startDate, endDate: addDaysTo(startDate, 14 + (pick % 47)) }];
  return (
    choices[pick % (choices.length + 1)] ?? { visitAt: toIso(now + (1 + (pick % 97)) * HOUR_MS) }
  );
}

async function obstacleTo(deal, { visitAt, areaM2 }) {
  if (!visitAt && deal.last.state === 'ending' && deal.last.submittedAt) return 'state';
  if (areaM2 - deal.agreed.areaM2 > (await deal.freeArea())) return 'field';
  if (toMs(visitAt) <= (await serverNow(deal.server))) return 'field';
}

async function answerOpen({ server, seen }, deal, { pick }) {
  if (!deal.open) return;
  const { proposedBy, changes } = deal.open;
  const verb = ['decline', 'withdraw'][pick % 11] ?? 'accept';
  const isRefused = verb === 'accept' && (await obstacleTo(deal, changes));
  const role = verb === 'withdraw' ? proposedBy : OTHER[proposedBy];
  const { status, body } = await answer(deal, role, deal.open, verb);
  expect(status).toBe(isRefused ? 409 : 200);
  if (isRefused) return;
  deal.open = undefined;
  if (verb !== 'accept') return;

  const { endDate, areaM2 } = changes;
  const agreedOn = await today(server);
  Object.assign(deal.agreed, changes);
  if (areaM2) deal.areas.push({ agreedOn, areaM2 });
  const isFarOff = endDate === null || endDate > addDaysTo(agreedOn, 14);
  expect(body.state).toBe(deal.last.state === 'ending' && isFarOff ? 'active' : deal.last.state);
  for (const field of Object.keys(changes)) seen.add(`agreed ${field}`);
}

async function propose(history, deal, step) {
  const { role, pick } = step;
  const [date, now] = [await today(history.server), await serverNow(history.server)];
  const changes = changesFor(deal, date, now, pick);
  const obstacle = RUNNING.includes(deal.last.state) ? await obstacleTo(deal, changes) : 'state';
  const { status, body } = await deal[role].post(deal.path('proposals'), changes);
  expect(status).toBe({ state: 409, field: 400 }[obstacle] ?? 200);
  if (obstacle) return;
  deal.open = { id: body.proposal.id, proposedBy: role, changes, lapsesAt: now + 48 * HOUR_MS };
  if (pick % 7 > 1) await answerOpen(history, deal, step);
}

export const PROPOSALS = {
  steps: {
    propose: { weight: 5, fields: { role: fc.constantFrom('tenant', 'host') }, run: propose },
    answerOpen: { weight: 1, run: answerOpen },
  },
  begin(deal) {
    const { startDate, endDate, areaM2 } = deal.last;
    deal.agreed = { startDate, endDate, areaM2, visitAt: null };
    deal.areas = [{ areaM2 }];
  },
  async check({ server }, deal, booking) {
    for (const { type, detail } of booking.timeline.slice(deal.last.timeline.length)) {
      if (type === 'notice_given') deal.agreed.endDate = detail.endDate;
      if (ENDS_A_PROPOSAL.includes(type)) deal.open = undefined;
    }
    if (!RUNNING.includes(booking.state)) [deal.open, deal.agreed.visitAt] = [undefined, null];
    if (deal.open && (await serverNow(server)) >= deal.open.lapsesAt) deal.open = undefined;
    expect(booking).toMatchObject(deal.agreed);
    expect(booking.proposal?.id).toBe(deal.open?.id);
    expect(booking.terms.slice(0, deal.last.terms.length)).toEqual(deal.last.terms);
  },
  mustSee: ['agreed areaM2', 'agreed endDate', 'agreed visitAt', 'proposal_lapsed'],
};
