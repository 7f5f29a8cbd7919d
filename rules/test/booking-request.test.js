import { bookingReference, bookingReferenceCheck, idEndingOf } from '../src/booking-reference.js';
import {
  findOpenRequestsBlocker,
  findRequestBlockers,
  validateBookingRequest,
} from '../src/booking-request.js';

// It is 1 March in Auckland, and still February in UTC.
const context = {
  listing: { freeAreaM2: 3, timeZone: 'Pacific/Auckland' },
  now: '2027-02-28T11:00:00Z',
};
const valid = {
  listingId: '11111111-1111-4111-8111-111111111111',
  areaM2: 2.5,
  startDate: '2027-03-01',
  declaredValue: 1,
};

test.each([
  ['areaM2', 0.5, undefined],
  ['areaM2', 3, undefined],
  ['areaM2', 0, 'too_small'],
  ['areaM2', 2.25, 'not_a_step'],
  ['areaM2', 3.5, 'above_free_area'],
  ['startDate', '2027-02-28', 'in_past'],
  ['startDate', '2027-08-28', undefined],
  ['startDate', '2027-08-29', 'too_late'],
  ['endDate', '2027-03-14', 'too_early'],
  ['endDate', '2027-03-15', undefined],
  ['endDate', null, undefined],
  ['endDate', '2099-01-01', 'too_late'],
  ['contents', '', undefined],
  ['contents', '🚲'.repeat(500), undefined],
  ['contents', 'x'.repeat(501), 'too_long'],
  ['declaredValue', 0, 'too_small'],
])('%s %#', (field, value, code) => {
  const problems = validateBookingRequest({ ...valid, [field]: value }, context);
  expect(problems).toEqual(code ? { [field]: expect.objectContaining({ code }) } : {});
});

test('all that stops a tenant is named', () => {
  const listing = { hostId: 'h' };
  expect(findRequestBlockers({ id: 't', idStatus: 'verified', hasCard: true }, listing)).toEqual(
    [],
  );
  expect(
    findRequestBlockers({ id: 'h', status: 'suspended', hasOverdueRent: true }, listing),
  ).toEqual([
    { code: 'suspended', message: "Your account is suspended, so you can't request storage" },
    { code: 'own_listing', message: "You can't book your own space" },
    { code: 'id_not_verified', message: 'Verify your ID first' },
    { code: 'card_required', message: 'Save a card first' },
    { code: 'rent_overdue', message: 'Pay your overdue rent first' },
  ]);
});

const requests = (count, listingId, fields) =>
  Array(count).fill({ listingId, createdAt: '2027-02-26T11:00:00.001Z', ...fields });
const OLD = { createdAt: '2027-02-26T11:00:00Z' };

test.each([
  [[...requests(2, 'here'), ...requests(17, 'other')], undefined],
  [requests(20, 'other'), '20 open requests'],
  [requests(3, 'here'), '3 open requests for this space'],
  [requests(20, 'here', OLD), undefined],
  [
    requests(3, 'here', { ...OLD, hostAcceptedAt: OLD.createdAt }),
    '3 open requests for this space',
  ],
])('open requests are limited, and expired ones do not count %#', (stored, tooMany) => {
  expect(findOpenRequestsBlocker(stored, 'here', Date.parse(context.now))).toEqual(
    tooMany && {
      code: 'too_many_open_requests',
      message: `You have ${tooMany}. Cancel one, or wait for an answer`,
    },
  );
});

test.each(['BK-0A2B3C4D', ' bk 0a2b 3c4d ', '#0A2B3C4D', 'BK–OA2B-3C4D'])(
  '%j is a reference',
  (typed) => {
    expect(bookingReference('11111111-1111-7111-8111-11110a2b3c4d')).toBe('BK-0A2B3C4D');
    expect([idEndingOf(typed), bookingReferenceCheck(typed)]).toEqual(['0a2b3c4d', undefined]);
  },
);

test.each(['CL-0A2B3C4D', 'BK-0A2B3C4', 'BK-0A2B3C4D5', 12345678])(
  '%j is no reference',
  (typed) => {
    expect(bookingReferenceCheck(typed)).toEqual({
      code: 'invalid',
      message: 'A booking reference looks like BK-1A2B3C4D',
    });
  },
);
