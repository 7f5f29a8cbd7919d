// One stay in Berlin: 4 m² at €12, to 16 June. It is Wednesday 3 March, at 13:00 there.
export const now = Date.parse('2027-03-03T12:00:00Z');

const paid = (period) => ({ id: `p${period}`, period, status: 'paid', amount: 4800, failures: 0 });

/** In since 16 January, with two months paid. */
export const active = (fields) => ({
  state: 'active',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  areaM2: 4,
  pricePerM2Month: 1200,
  startDate: '2027-01-16',
  endDate: '2027-06-16',
  acceptedAt: '2027-01-10T12:00:00.000Z',
  checkInAt: '2027-01-16T12:00:00.000Z',
  submittedAt: null,
  sentBackAt: null,
  sendBacks: 0,
  visitAt: null,
  proposal: null,
  proposalsMade: 0,
  terms: [{ areaM2: 4, effectiveAt: '2027-01-10T12:00:00.000Z' }],
  listing: { totalAreaM2: 6, takenAreaM2: 5 },
  tenant: { id: 't', status: 'active', idStatus: 'verified' },
  host: { id: 'h', status: 'active', idStatus: 'verified' },
  payments: [paid(0), paid(1)],
  transfers: [],
  ratings: [],
  ...fields,
});

/** Starts on 10 March. */
export const accepted = (fields) =>
  active({
    state: 'accepted',
    startDate: '2027-03-10',
    checkInAt: null,
    payments: [paid(0)],
    ...fields,
  });
