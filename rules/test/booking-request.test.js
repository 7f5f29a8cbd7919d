import { validateBookingRequest } from '../src/booking-request.js';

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
  ['declaredValue', 0, 'too_small'],
])('%s of %j: %s', (field, value, code) => {
  const problems = validateBookingRequest({ ...valid, [field]: value }, context);
  expect(problems).toEqual(code ? { [field]: expect.objectContaining({ code }) } : {});
});
