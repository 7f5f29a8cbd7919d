import { nextStepOf } from '../src/booking-next-step.js';
import { accepted, active, now } from './stays.js';

const ending = (endDate, fields) => active({ state: 'ending', endDate, ...fields });
const VISIT = { visitAt: '2027-03-10T09:00:00.000Z' };
const SENT_BACK = { sentBackAt: '2027-03-02T12:00:00.000Z', sendBacks: 1 };
const DISPUTED = { ...SENT_BACK, sendBacks: 2 };
const SUBMITTED = { submittedAt: '2027-03-03T09:00:00.000Z' };
const UNPAID = { payments: [{ period: 1, status: 'failed', amount: 4800 }] };
const proposed = (proposedBy, changes) => ({
  proposal: { proposedBy, expiresAt: '2027-03-05T09:00:00.000Z', ...changes },
});
const charging = (unansweredSince) =>
  accepted({ state: 'requested', holdsArea: true, unansweredSince });
const UNKNOWN = 'The payment service has not confirmed a payment, so support is looking into it.';
const KEEP = 'Until then, keep their things: rent is still charged, and they stay insured.';
const TWICE = 'The photos were sent back more than once, so support will look at them.';

// Each row: booking, reader, who must act, message, and the tasks or 'support' that it offers.
// prettier-ignore
test.each([
  [charging('2027-03-03T11:00:01Z'), 'host', null, 'The host accepted. The first payment is under way.'],
  [charging('2027-03-03T11:00:00Z'), 'tenant', null, `The host accepted. The first payment is under way. ${UNKNOWN}`, 'support'],
  [active({ unansweredSince: '2027-03-03T11:00:00Z' }), 'host', null, `Nothing to do. Storage runs until 16 Jun 2027. ${UNKNOWN}`, 'support'],
  [active({ unansweredSince: null }), 'host', null, 'Nothing to do. Storage runs until 16 Jun 2027.'],

  [accepted(), 'tenant', 'tenant', 'Propose a drop-off time and list your things. Check-in is on 10 Mar 2027.', 'agree-visit', 'list-items'],
  [accepted(), 'host', 'tenant', 'Waiting for the tenant to propose a drop-off time. Check-in is on 10 Mar 2027.', 'agree-visit'],
  [accepted(proposed('tenant', VISIT)), 'tenant', 'host', 'Waiting for the host to answer the proposed time by 5 Mar 2027, 10:00.', 'list-items'],
  [accepted(proposed('tenant', VISIT)), 'host', 'host', 'Answer the proposed time by 5 Mar 2027, 10:00.', 'answer-proposal'],
  [accepted(VISIT), 'tenant', 'tenant', 'The drop-off is agreed for 10 Mar 2027, 10:00. List your things. Check-in is on 10 Mar 2027.', 'list-items'],
  [accepted({ ...VISIT, hasItems: true }), 'tenant', null, 'The drop-off is agreed for 10 Mar 2027, 10:00. Check in with photos when the things arrive.'],
  [accepted({ visitAt: '2027-03-02T23:00:00Z' }), 'host', null, 'Check in with photos when the things arrive.'],
  [accepted({ startDate: '2027-03-03', visitAt: '2027-03-02T22:00:00Z' }), 'tenant', 'tenant', 'Send the check-in photos by 9 Mar 2027.', 'agree-visit', 'list-items'],
  [accepted({ startDate: '2027-02-24', ...SENT_BACK }), 'tenant', 'tenant', 'Send new check-in photos. It is overdue, so the booking can be cancelled.'],
  [accepted(SENT_BACK), 'tenant', 'tenant', 'Send new check-in photos by 16 Mar 2027.'],
  [accepted(SUBMITTED), 'host', 'host', 'Confirm the check-in by 6 Mar 2027, 10:00.'],
  [accepted({ submittedAt: '2027-02-28T12:00:00Z' }), 'tenant', 'host', 'Waiting for the host to confirm the check-in. It is overdue, so support has been asked to step in.', 'support'],

  [active({ endDate: null }), 'host', null, 'Nothing to do. Storage renews monthly until either side gives notice.'],
  [active({ endDate: '2027-03-03' }), 'host', null, 'Nothing to do. Storage runs until 3 Mar 2027.'],
  [active(VISIT), 'host', null, 'A visit is agreed for 10 Mar 2027, 10:00. Storage runs until 16 Jun 2027.'],
  [active({ ...UNPAID, ...proposed('tenant', { areaM2: 1 }) }), 'host', 'host', 'Answer the proposed change by 5 Mar 2027, 10:00.', 'answer-proposal'],
  [ending('2027-03-17', { ...SUBMITTED, ...proposed('tenant', VISIT) }), 'host', 'host', 'Confirm the check-out by 6 Mar 2027, 10:00.', 'answer-proposal'],

  [ending('2027-03-18'), 'tenant', null, 'Nothing to do. Storage runs until 18 Mar 2027.'],
  [ending('2027-03-18', SENT_BACK), 'tenant', 'tenant', 'Send new check-out photos by 18 Mar 2027.'],
  [ending('2027-03-17', VISIT), 'tenant', 'tenant', 'A visit is agreed for 10 Mar 2027, 10:00. Send the check-out photos by 17 Mar 2027.'],
  [ending('2027-03-17', DISPUTED), 'tenant', 'tenant', `Send new check-out photos. ${TWICE}`, 'support'],
  [ending('2027-03-17', { ...DISPUTED, ...SUBMITTED }), 'tenant', 'host', `Waiting for the host to confirm the check-out. ${TWICE}`, 'support'],
  [ending('2027-03-03'), 'host', 'tenant', 'Waiting for the tenant to send the check-out photos by 3 Mar 2027.'],
  [ending('2027-03-02'), 'tenant', 'tenant', 'Send the check-out photos. It is overdue, so rent keeps being charged.'],
  [ending('2027-02-18'), 'host', 'tenant', `The tenant has not checked out. From 4 Mar 2027 support can close the booking. ${KEEP}`, 'support'],
  [ending('2027-02-17'), 'host', 'tenant', `The tenant has not checked out. Support has been asked to step in, and can close the booking. ${KEEP}`, 'support'],
  [ending('2027-02-17', UNPAID), 'host', 'tenant', expect.stringMatching(/^The tenant has not checked out.* pay €48.00/s), 'support'],
])('next step %#', (booking, role, actor, message, ...offers) => {
  expect(nextStepOf(booking, role, now)).toMatchObject({
    actor,
    message,
    tasks: offers.filter((offer) => offer !== 'support'),
    contactSupport: offers.includes('support'),
  });
});

test('photos that are due by a date are due when that day ends', () => {
  expect(nextStepOf(ending('2027-03-17'), 'tenant', now).deadline).toBe('2027-03-17T23:00:00.000Z');
  expect(nextStepOf(ending('2027-10-01'), 'tenant', now).deadline).toBeNull();
});

test('support can close an overstay from the first instant of its 14th day', () => {
  const at = Date.parse('2027-03-02T23:00:00Z');
  const messageAt = (instant) => nextStepOf(ending('2027-02-17'), 'host', instant).message;
  expect(messageAt(at - 1)).toContain('From 3 Mar 2027 support can close');
  expect(messageAt(at)).toContain('Support has been asked to step in');
});
