import { showNextStep } from '../src/components/bookings/bookingWords';
import { showArea, showDate, showDay, showMoment, showMoney, showTime } from '../src/utils/format';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

describe('on a German phone', () => {
  test('dates read as they do in the sentences of the rules', () => {
    const instant = new Date(2027, 2, 9, 21, 5);
    expect(showDate('2027-03-09')).toBe('9 Mar 2027');
    expect(showDay(instant)).toBe('9 Mar 2027');
    expect(showTime(instant)).toBe('21:05');
    expect(showMoment(instant)).toBe('9 Mar 2027, 21:05');
  });

  test('an area is never rounded up to one that would be refused', () => {
    expect(showArea(5.96)).toBe('5,96\u00a0m²');
  });

  test('the next step writes its amount as the rest of the screen does', () => {
    const booking = {
      role: 'tenant',
      state: 'active',
      currency: 'KWD',
      tenant: {},
      payments: [{ status: 'failed', amount: 30_863 }],
    };
    expect(showMoney(30_863, 'KWD')).toMatch(/^30,863\sKWD$/);
    expect(showNextStep(booking)).toMatch(/^The card was declined. Pay 30,863\sKWD/);
  });
});
