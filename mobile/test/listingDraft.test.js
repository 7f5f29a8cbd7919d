import { applyLookup, pinAtDevice, pinStatus } from '../src/hooks/listings/draftPin';
import { draftOf, editedFields, readDraft } from '../src/hooks/listings/listingDraft';

const fields = {
  type: 'garage',
  title: 'Dry garage',
  description: '',
  address: 'Null Island 1',
  lat: 0,
  lon: 0,
  isPinApproximate: false,
  totalAreaM2: 10.25,
  pricePerM2Month: 12345,
  currency: 'KWD',
  facilities: ['dry'],
  accessHours: [
    { weekday: 1, from: '08:15', to: '12:00' },
    { weekday: 1, from: '14:00', to: '24:00' },
    { weekday: 2, from: '08:15', to: '12:00' },
  ],
  mediaUrls: [],
};
const listing = { ...fields, freeAreaM2: 6.25 };
const read = (changes) => readDraft(draftOf(listing, changes), { listing, mediaUrls: [] });
const unknownAddress = { address: 'Xq', lookup: { address: 'Xq', places: [], chosen: 0 } };

describe('a listing draft', () => {
  it('gives an untouched listing back as it was', () => {
    expect(read({})).toEqual({ fields, problems: {} });
  });

  it.each([
    [{}, []],
    [{ title: 'Loft' }, ['title']],
    [{ areaText: '11' }, ['totalAreaM2']],
    [{ priceText: '9' }, ['pricePerM2Month', 'currency']],
  ])('writes only what %j has touched', (changes, written) => {
    expect(Object.keys(editedFields(read(changes).fields, listing))).toEqual(written);
  });

  it.each([
    [{ areaText: '3,5' }, 'totalAreaM2', 'Area must be at least 4 m², which bookings take up'],
    [{ areaText: 'big' }, 'totalAreaM2', 'Use digits only, in m²'],
    [{ priceText: '' }, 'pricePerM2Month', 'Set a price'],
    [{ currency: 'JPY' }, 'pricePerM2Month', 'Use no decimals in JPY. For thousands, type 12345'],
    [{ periods: [] }, 'accessHours', 'Add at least one access slot'],
    [
      { periods: [{ weekdays: [], from: '10:00', to: '16:00' }] },
      'accessHours',
      'Choose at least one day, or remove these hours',
    ],
    [
      { ...unknownAddress, isPinConfirmed: false },
      'lat',
      'Move the pin to your space, or confirm that it is right',
    ],
  ])('names the problem with %j', (changes, field, message) => {
    expect(read(changes).problems).toEqual({ [field]: expect.objectContaining({ message }) });
  });
});

describe("a draft's pin", () => {
  const berlin = { lat: 52.52, lon: 13.41, precision: 'town', radiusKm: 25, currency: 'EUR' };
  const potsdam = { ...berlin, lat: 52.4, lon: 13.06, radiusKm: 7 };
  const london = { lat: 51.51, lon: -0.13, precision: 'town', radiusKm: 34, currency: 'GBP' };
  const outskirts = { lat: 52.45, lon: 13.63 };
  const address = 'Seestraße 22a';
  const after = (draft, places, asked = address) => ({
    ...draft,
    ...applyLookup(draft, asked, places),
  });
  const atDevice = (accuracyMetres) =>
    draftOf(undefined, { address, ...pinAtDevice({ ...outskirts, accuracyMetres }) });

  it.each([
    [[berlin], 'set'],
    [[london, berlin], 'set'],
    [[potsdam], 'unconfirmed'],
    [[london], 'elsewhere'],
  ])('stays where the host put it, and is judged against the address (%#)', (places, status) => {
    const draft = after(atDevice(10), places);
    expect(draft).toMatchObject({ pin: outskirts, isPinApproximate: false });
    expect(pinStatus(draft)).toBe(status);
  });

  it.each([
    [100, false],
    [101, true],
    [null, true],
  ])('from a fix good to %s m is approximate: %s', (metres, isApproximate) => {
    expect(atDevice(metres).isPinApproximate).toBe(isApproximate);
  });

  it("takes a town's centre as approximate, and never the answer to older text", () => {
    const blank = draftOf(undefined, { address });
    expect(after(blank, [berlin])).toMatchObject({ pin: { lat: 52.52 }, isPinApproximate: true });
    expect(after(blank, [london], 'Seestraße 22')).toEqual(blank);
  });
});
