import { draftOf, readDraft } from '../src/hooks/listings/listingDraft';

const host = { idStatus: 'none', payoutReady: false };
const fields = {
  type: 'garage',
  title: 'Dry garage',
  description: '',
  address: 'Null Island 1',
  lat: 0,
  lon: 0,
  totalAreaM2: 10.25,
  pricePerM2Month: 12345,
  currency: 'KWD',
  facilities: ['dry'],
  accessHours: [
    { weekday: 1, from: '08:15', to: '12:00' },
    { weekday: 2, from: '08:15', to: '12:00' },
    { weekday: 1, from: '14:00', to: '24:00' },
  ],
  mediaUrls: [],
};
const listing = { ...fields, freeAreaM2: 6.25 };
const read = (changes) =>
  readDraft({ ...draftOf(listing), ...changes }, { listing, mediaUrls: [], host });

describe('a listing draft', () => {
  it('gives an untouched listing back as it was', () => {
    expect(read({})).toEqual({ fields, problems: {} });
  });

  it.each([
    [{ areaText: '3,5' }, 'totalAreaM2', 'Area must be at least 4 m², which bookings take up'],
    [{ areaText: 'big' }, 'totalAreaM2', 'Use digits only, in m²'],
    [{ priceText: '' }, 'pricePerM2Month', 'Set a price'],
    [{ currency: 'JPY' }, 'pricePerM2Month', 'Use no decimals in JPY. For thousands, type 12345'],
    [{ periods: [] }, 'accessHours', 'Add at least one access slot'],
    [{ isPinConfirmed: false }, 'lat', 'Move the pin to your space, or confirm that it is right'],
  ])('names the problem with %j', (changes, field, message) => {
    expect(read(changes).problems).toEqual({ [field]: expect.objectContaining({ message }) });
  });
});
