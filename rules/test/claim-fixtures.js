export const BIKE = '11111111-1111-4111-8111-111111111111';
export const CHAIRS = '22222222-2222-4222-8222-222222222222';
export const UNKNOWN = '33333333-3333-4333-8333-333333333333';

export const photos = (count) => Array(count).fill('/media/0123456789abcdef0123.jpg');
export const documents = (count) => Array(count).fill('/media/0123456789abcdef0123.pdf');

/** €3,200 through 10 March, and €4,200 from 11 March. */
export const raised = {
  state: 'active',
  currency: 'EUR',
  declaredValue: 420_000,
  timeZone: 'Asia/Tokyo',
  checkInAt: '2027-01-31T15:00:00Z',
  earlierLimits: [{ lastDay: '2027-03-10', limit: 320_000 }],
};

/** And €5,000 from 21 March. */
export const raisedTwice = {
  ...raised,
  declaredValue: 620_000,
  earlierLimits: [...raised.earlierLimits, { lastDay: '2027-03-20', limit: 420_000 }],
};
