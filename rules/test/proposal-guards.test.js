import { findMove } from '../src/booking-moves.js';
import { accepted, active, now } from './stays.js';

const VISIT = { visitAt: '2027-03-05T09:00:00.000Z' };
const SUSPENDED = { status: 'suspended' };
const SUBMITTED = { submittedAt: '2027-03-03T09:00:00.000Z' };
const open = (changes) => ({ proposal: { proposedBy: 'tenant', changes } });
const MORE = open({ areaM2: 5 });
const CLOSED = ['proposal_closed', 'That proposal is no longer open'];

// prettier-ignore
test.each([
  ['propose', 'host', active({ proposalsMade: 499 })],
  ['propose', 'host', active({ proposalsMade: 500 }), 'too_many_proposals', 'A booking can have 500 proposals'],
  ['propose', 'tenant', active({ state: 'requested' }), 'wrong_state', 'A booking can be changed once it is accepted'],
  ['withdraw-proposal', 'tenant', active(MORE)],
  ['withdraw-proposal', 'tenant', active(), ...CLOSED],
  ['withdraw-proposal', 'host', active(MORE), 'not_your_proposal', "The open proposal is the other side's. You can decline it"],
  ['decline-proposal', 'host', active({ ...MORE, host: SUSPENDED })],
  ['decline-proposal', 'host', active(), ...CLOSED],
  ['accept-proposal', 'tenant', active(MORE), 'own_proposal', 'The open proposal is yours, so the other side answers it'],
  ['accept-proposal', 'host', active({ ...MORE, state: 'ending' })],
  ['accept-proposal', 'host', active(open({ areaM2: 5.5 })), 'no_room', 'Only 1 m² more is free'],
  ['accept-proposal', 'host', active({ ...MORE, host: SUSPENDED }), 'suspended', 'Your account is suspended, so you can agree only on a visit'],
  ['accept-proposal', 'host', active({ ...MORE, tenant: SUSPENDED }), 'visits_only', 'Only a visit can be agreed with this tenant for now'],
  ['accept-proposal', 'host', active({ ...MORE, ...SUBMITTED, state: 'ending' }), 'visits_only', 'While the check-out waits, only a visit can be agreed'],
  ['accept-proposal', 'host', active({ ...open(VISIT), ...SUBMITTED, state: 'ending', host: SUSPENDED })],
  ['accept-proposal', 'host', accepted({ ...open({ endDate: null }), ...SUBMITTED })],
  ['accept-proposal', 'host', accepted(open({ startDate: '2027-03-02' })), 'proposal_outdated', 'This proposal no longer fits. Start date has passed. Pick 3 Mar 2027 or later'],
])('%s by the %s %#', (action, who, booking, ...[code, message]) => {
  expect(findMove(booking, action, who, now).blocker).toEqual(code && { code, message });
});
