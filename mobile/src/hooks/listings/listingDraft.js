// A draft is a listing as the wizard's fields hold it: text as typed, and hours as periods.
import { currencyCheck, findListingProblems, isAbsent, publishBlockers } from '@storage/rules';
import { getLocales } from 'expo-localization';
import isEqual from 'fast-deep-equal';
import { amountAsText, areaAsText, readAmount, readArea } from '../../utils/format';

export const WIZARD_STEPS = [
  { name: 'Type and title', fields: ['type', 'title', 'description'] },
  { name: 'Address', fields: ['address', 'lat', 'lon'] },
  { name: 'Area and price', fields: ['totalAreaM2', 'currency', 'pricePerM2Month'] },
  { name: 'Facilities and access', fields: ['facilities', 'accessHours'] },
  { name: 'Photos', fields: ['mediaUrls'] },
];

export const STEP_NAMES = WIZARD_STEPS.map(({ name }) => name);

/** -1 for a field that isn't the listing's. */
export const stepOf = (field) => WIZARD_STEPS.findIndex(({ fields }) => fields.includes(field));

const { currencyCode } = getLocales()[0];
export const DEFAULT_CURRENCY = currencyCheck(currencyCode) ? 'EUR' : currencyCode;

const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], from: '09:00', to: '18:00' };

function periodsOf(slots) {
  const periods = new Map();
  for (const { weekday, from, to } of slots) {
    const weekdays = periods.get(from + to)?.weekdays ?? [];
    periods.set(from + to, { weekdays: [...weekdays, weekday], from, to });
  }
  return [...periods.values()];
}

const slotsOf = ({ weekdays, from, to }) => weekdays.map((weekday) => ({ weekday, from, to }));

export function draftOf(listing = {}) {
  const { lat, lon, totalAreaM2, pricePerM2Month, accessHours } = listing;
  const currency = listing.currency ?? DEFAULT_CURRENCY;
  const pin = isAbsent(lat) ? null : { lat, lon };
  return {
    step: 0,
    type: listing.type ?? null,
    title: listing.title ?? '',
    description: listing.description ?? '',
    address: listing.address ?? '',
    match: null,
    mapCentre: pin,
    pin,
    isPinConfirmed: Boolean(pin),
    areaText: totalAreaM2 ? areaAsText(totalAreaM2) : '',
    priceText: pricePerM2Month ? amountAsText(pricePerM2Month, currency) : '',
    currency,
    facilities: listing.facilities ?? [],
    periods: accessHours?.length ? periodsOf(accessHours) : [OFFICE_HOURS],
    media: listing.mediaUrls ?? [],
  };
}

/** The pin, if there is one, dates from before the address was typed. */
export const awaitsLookup = ({ match, isPinConfirmed }) => !match && !isPinConfirmed;

const withoutBlanks = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => !isAbsent(value)));

const UNCONFIRMED_PIN = { message: 'Move the pin to your space, or confirm that it is right' };

/** The listing's `fields` as the server takes them, and the `problems` that stop a save. */
export function readDraft(draft, { listing, mediaUrls, host }) {
  const area = readArea(draft.areaText);
  const price = readAmount(draft.priceText, draft.currency);
  const fields = withoutBlanks({
    type: draft.type,
    title: draft.title,
    description: draft.description,
    address: draft.address,
    ...draft.pin,
    totalAreaM2: area.value,
    pricePerM2Month: price.value,
    currency: draft.currency,
    facilities: draft.facilities,
    accessHours: draft.periods.flatMap(slotsOf),
    mediaUrls,
  });

  // Photos and the host's own set-up may wait until publishing.
  const blanks = publishBlockers(fields, host)
    .filter(({ field }) => stepOf(field) >= 0 && field !== 'mediaUrls')
    .map((blocker) => [blocker.field, blocker]);
  const takenAreaM2 = Number(((listing?.totalAreaM2 ?? 0) - (listing?.freeAreaM2 ?? 0)).toFixed(2));

  const problems = {
    ...findListingProblems(fields, { takenAreaM2 }),
    ...Object.fromEntries(blanks),
    ...withoutBlanks({ totalAreaM2: area.problem, pricePerM2Month: price.problem }),
    ...(draft.pin && !draft.isPinConfirmed && { lat: UNCONFIRMED_PIN }),
  };
  return { fields, problems };
}

/**
 * The fields of the steps that differ from `listing`, so that a save leaves the other steps alone.
 * A step goes whole, as a price means nothing without its currency.
 */
export function editedFields(fields, listing) {
  const entries = Object.entries(fields);
  const editedSteps = entries
    .filter(([field, value]) => !isEqual(value, listing[field]))
    .map(([field]) => stepOf(field));
  return Object.fromEntries(entries.filter(([field]) => editedSteps.includes(stepOf(field))));
}
