import { BookingChange } from '../../src/bookings/engine/booking-change';
import { BookingEngine } from '../../src/bookings/engine/booking.engine';
import { BookingWriter } from '../../src/bookings/engine/booking.writer';
import { withIsoInstants } from '../../src/database/json-rows';

jest.mock('../../src/database/database.service', () => ({}));

function changeOfDayOldRequest() {
  const booking = {
    id: 'b',
    version: 1,
    state: 'requested',
    createdAt: '2027-03-01T12:00:00Z',
    listing: {},
    tenant: {},
    host: {},
    payments: [],
    transfers: [],
  };
  return new BookingChange(booking, new Date('2027-03-02T13:00:00Z'));
}

test.each([
  ['2027-03-01T12:00:00+00:00', '2027-03-01T12:00:00.000Z'],
  ['2027-03-01T12:00:00.5+00:00', '2027-03-01T12:00:00.500Z'],
  ['2027-03-01T12:00:00.012+00:00', '2027-03-01T12:00:00.012Z'],
  ['2027-03-01T00:30:00+01:00', '2027-02-28T23:30:00.000Z'],
  [new Date(0), '1970-01-01T00:00:00.000Z'],
])("the database's %s is read as %s", (at, iso) => {
  expect(withIsoInstants({ at })).toEqual({ at: iso });
});

test.each([
  ['Booking has no column endDat', ({ booking }) => (booking.endDat = '2027-04-01')],
  ['Payment has no column statu', (change) => change.update('Payment', {}, { statu: 'paid' })],
  ['Rating has no column star', (change) => change.add('Rating', null, { star: 5 })],
])('a misspelt field is refused: %s', async (message, misspell) => {
  const change = changeOfDayOldRequest();
  misspell(change);
  await expect(new BookingWriter().save(change)).rejects.toThrow(message);
});

test('a deadline that its handler leaves due throws', async () => {
  const engine = new BookingEngine();
  engine.onDeadline('remind-host', () => {});
  await expect(engine.applyDeadlines(changeOfDayOldRequest())).rejects.toThrow(
    'remind-host is still due',
  );
});
