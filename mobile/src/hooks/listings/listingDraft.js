// A draft is a listing as the wizard's fields hold it: text as typed, and hours as periods.
import { findListingProblems, isAbsent, listingBlockers, mergeAccessHours } from '@storage/rules';
import isEqual from 'fast-deep-equal';
import { DEFAULT_CURRENCY } from '../../services/drafts/listingDrafts';
import { amountAsText, areaAsText, readAmount, readArea } from '../../utils/format';
import { pinStatus } from './draftPin';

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

// Each means nothing without the others of its group.
const WRITTEN_TOGETHER = [
  ['lat', 'lon', 'isPinApproximate'],
  ['pricePerM2Month', 'currency'],
];

// What a draft notes beside the listing's own fields.
const NOTES = ['step', 'lookup', 'mapCentre', 'isPinConfirmed', 'isPinFromLookup', 'commandKey'];

export const holdsEdits = (changes = {}) =>
  Object.keys(changes).some((field) => !NOTES.includes(field));

const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], from: '09:00', to: '18:00' };

function periodsOf(slots) {
  const periods = new Map();
  for (const { weekday, from, to } of mergeAccessHours(slots)) {
    const weekdays = periods.get(from + to)?.weekdays ?? [];
    periods.set(from + to, { weekdays: [...weekdays, weekday], from, to });
  }
  return [...periods.values()];
}

const slotsOf = ({ weekdays, from, to }) => weekdays.map((weekday) => ({ weekday, from, to }));

export function draftOf(listing = {}, changes = {}) {
  const { lat, lon, totalAreaM2, pricePerM2Month, accessHours } = listing;
  const currency =
    listing.currency ?? changes.lookup?.places[changes.lookup.chosen]?.currency ?? DEFAULT_CURRENCY;
  const pin = isAbsent(lat) ? null : { lat, lon };
  return {
    step: 0,
    type: listing.type ?? null,
    title: listing.title ?? '',
    description: listing.description ?? '',
    address: listing.address ?? '',
    lookup: null,
    mapCentre: pin,
    pin,
    isPinApproximate: listing.isPinApproximate ?? false,
    isPinFromLookup: false,
    isPinConfirmed: Boolean(pin),
    areaText: totalAreaM2 ? areaAsText(totalAreaM2) : '',
    priceText: pricePerM2Month ? amountAsText(pricePerM2Month, currency) : '',
    currency,
    facilities: listing.facilities ?? [],
    periods: accessHours?.length ? periodsOf(accessHours) : [OFFICE_HOURS],
    media: listing.mediaUrls ?? [],
    ...changes,
  };
}

const withoutBlanks = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => !isAbsent(value)));

const PIN_PROBLEMS = {
  unchecked: { message: 'Find the address to check the pin' },
  elsewhere: { message: 'Move the pin to the address, or correct the address' },
  unconfirmed: { message: 'Move the pin to your space, or confirm that it is right' },
};

export const NO_DAY = { message: 'Choose at least one day, or remove these hours' };

/** The listing's `fields` as the server takes them, and the `problems` that stop a save. */
export function readDraft(draft, { listing, mediaUrls, paymentLimits }) {
  const area = readArea(draft.areaText);
  const price = readAmount(draft.priceText, draft.currency);
  const slots = draft.periods.flatMap(slotsOf);
  const fields = withoutBlanks({
    type: draft.type,
    title: draft.title,
    description: draft.description,
    address: draft.address,
    ...(draft.pin && { ...draft.pin, isPinApproximate: draft.isPinApproximate }),
    totalAreaM2: area.value,
    pricePerM2Month: price.value,
    currency: draft.currency,
    facilities: draft.facilities,
    accessHours: mergeAccessHours(slots),
    mediaUrls,
  });

  // Photos may wait until publishing.
  const blanks = listingBlockers(fields)
    .filter(({ field }) => field !== 'mediaUrls')
    .map((blocker) => [blocker.field, blocker]);
  const takenAreaM2 = Number(((listing?.totalAreaM2 ?? 0) - (listing?.freeAreaM2 ?? 0)).toFixed(2));

  const problems = {
    ...findListingProblems({ ...fields, accessHours: slots }, { takenAreaM2 }, paymentLimits),
    ...Object.fromEntries(blanks),
    ...withoutBlanks({
      totalAreaM2: area.problem,
      pricePerM2Month: price.problem,
      lat: PIN_PROBLEMS[pinStatus(draft, listing)],
    }),
    ...(draft.periods.some(({ weekdays }) => weekdays.length === 0) && { accessHours: NO_DAY }),
  };
  return { fields, problems };
}

/** Only what the host has changed, so that a save keeps what another device has written. */
export function editedFields(fields, listing) {
  const saved = {
    isPinApproximate: false,
    ...listing,
    accessHours: mergeAccessHours(listing.accessHours),
  };
  const edited = Object.keys(fields)
    .filter((field) => !isEqual(fields[field], saved[field]))
    .flatMap((field) => WRITTEN_TOGETHER.find((group) => group.includes(field)) ?? field);
  return Object.fromEntries(edited.map((field) => [field, fields[field]]));
}
