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

// prettier-ignore
test.each([
  ['listingId', 'garage', 'invalid', 'Listing must be a UUID'],
  ['areaM2', 0.5],
  ['areaM2', 3],
  ['areaM2', 0, 'too_small', 'Area must be at least 0.5'],
  ['areaM2', 2.25, 'not_a_step', 'Area goes in steps of 0.5 m²'],
  ['areaM2', 3.5, 'above_free_area', 'Only 3 m² is free'],
  ['startDate', null, 'required', 'Start date is required'],
  ['startDate', '2027-02-28', 'in_past', 'Start date has passed. Pick 1 Mar 2027 or later'],
  ['startDate', '2027-08-28'],
  ['startDate', '2027-08-29', 'too_late', 'Start date can be 28 Aug 2027 at the latest'],
  ['endDate', 'soon', 'invalid', 'End date must be a date as YYYY-MM-DD'],
  ['endDate', '2027-03-14', 'too_early', 'End date must be at least 14 days after the start. Pick 15 Mar 2027 or later'],
  ['endDate', '2027-03-15'],
  ['endDate', null],
  ['endDate', '2037-02-26'],
  ['endDate', '2037-02-27', 'too_late', 'End date is too far ahead. Leave it empty to stay open-ended'],
  ['contents', ''],
  ['contents', '🚲'.repeat(500)],
  ['contents', 'x'.repeat(501), 'too_long', 'Contents can have 500 characters. Remove 1'],
  ['declaredValue', 0, 'too_small', 'Declared value must be above zero'],
])('%s %#', (field, value, ...[code, message]) => {
  const problems = validateBookingRequest({ ...valid, [field]: value }, context);
  expect(problems).toEqual(code ? { [field]: { code, message } } : {});
});

test('a field that rests on a bad one is not blamed', () => {
  expect(validateBookingRequest(valid, { now: context.now })).toEqual({
    listingId: { code: 'unknown_listing', message: 'This space is not listed' },
  });
  const request = { ...valid, startDate: 'soon', endDate: '2027-03-02' };
  expect(Object.keys(validateBookingRequest(request, context))).toEqual(['startDate']);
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

test("an area whose price is below the gateway's minimum is refused", () => {
  const listing = { ...context.listing, pricePerM2Month: 10, currency: 'EUR' };
  const paymentLimits = { minimumCharge: { EUR: 50 } };
  const { areaM2 } = validateBookingRequest(valid, { ...context, listing, paymentLimits });
  expect(areaM2.code).toBe('below_minimum');
});

test('a reference is required, and described as text', () => {
  expect(bookingReferenceCheck(null).message).toBe('Reference is required');
  expect(bookingReferenceCheck.schema).toEqual({ type: 'string' });
});
