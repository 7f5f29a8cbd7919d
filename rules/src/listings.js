import { accessSlotCheck } from './access-hours.js';
import { AREA_STEP_M2, MAX_AREA_M2 } from './area.js';
import {
  booleanCheck,
  choiceCheck,
  findProblems,
  isAbsent,
  listCheck,
  numberCheck,
  optional,
  problem,
  textCheck,
} from './checks.js';
import { FACILITIES, SPACE_TYPES } from './enums.js';
import { pointChecks } from './geo.js';
import { isPhotoUrl, mediaUrlCheck } from './media.js';
import { amountCheck, currencyCheck } from './money.js';
import { findCurrencyProblem, findUnpayableProblem } from './payment-limits.js';

export const LISTING_LIMITS = {
  title: 60,
  description: 1000,
  address: 200,
  pricePerM2Month: 1_000_000_000,
  accessSlots: 28,
  photos: 20,
  videos: 5,
};

/** A check that also runs `inspect` on the values that `check` accepts. */
const refine = (check, inspect) =>
  Object.assign((value) => check(value) ?? inspect(value), { schema: check.schema });

const totalAreaCheck = refine(
  numberCheck('Area', { min: AREA_STEP_M2, max: MAX_AREA_M2 }),
  (areaM2) =>
    Math.round(areaM2 * 100) / 100 === areaM2
      ? undefined
      : problem('too_precise', 'Area can have at most two decimals'),
);

const mediaCheck = refine(
  listCheck('Photos and videos', mediaUrlCheck, {
    max: LISTING_LIMITS.photos + LISTING_LIMITS.videos,
  }),
  (urls) => {
    const photos = urls.filter(isPhotoUrl).length;
    if (photos > LISTING_LIMITS.photos) {
      return problem('too_many', `A space can have ${LISTING_LIMITS.photos} photos`);
    }
    if (urls.length - photos > LISTING_LIMITS.videos) {
      return problem('too_many', `A space can have ${LISTING_LIMITS.videos} videos`);
    }
  },
);

export const listingChecks = {
  title: textCheck('Title', { max: LISTING_LIMITS.title }),
  description: optional(textCheck('Description', { min: 0, max: LISTING_LIMITS.description })),
  type: choiceCheck('Type', SPACE_TYPES),
  address: textCheck('Address', { max: LISTING_LIMITS.address }),
  ...pointChecks,
  isPinApproximate: optional(booleanCheck('Approximate pin')),
  totalAreaM2: totalAreaCheck,
  pricePerM2Month: amountCheck('Price', { max: LISTING_LIMITS.pricePerM2Month }),
  currency: currencyCheck,
  facilities: optional(
    listCheck('Facilities', choiceCheck('Facility', FACILITIES), { max: FACILITIES.length }),
  ),
  accessHours: listCheck('Access hours', accessSlotCheck, { max: LISTING_LIMITS.accessSlots }),
  mediaUrls: mediaCheck,
};

const isSet = (field) => (listing) => !isAbsent(listing[field]) && listing[field] !== '';
const hasPoint = (listing) => isSet('lat')(listing) && isSet('lon')(listing);
const hasAccessSlot = ({ accessHours }) => accessHours?.length > 0;
const hasPhoto = ({ mediaUrls }) => mediaUrls?.some(isPhotoUrl);

const HOST_NEEDS = [
  ['idStatus', 'id_not_verified', 'Verify your ID', ({ idStatus }) => idStatus === 'verified'],
  ['payoutReady', 'payout_not_ready', 'Set up your payout account', (host) => host.payoutReady],
];

const LISTING_NEEDS = [
  ['type', 'no_type', 'Choose the type of space', isSet('type')],
  ['title', 'no_title', 'Add a title', isSet('title')],
  ['address', 'no_address', 'Add the address', isSet('address')],
  ['lat', 'no_point', 'Place the space on the map', hasPoint],
  ['totalAreaM2', 'no_area', 'Add the area', isSet('totalAreaM2')],
  ['pricePerM2Month', 'no_price', 'Set a price', isSet('pricePerM2Month')],
  ['currency', 'no_currency', 'Choose a currency', isSet('currency')],
  ['accessHours', 'no_access_hours', 'Add at least one access slot', hasAccessSlot],
  ['mediaUrls', 'no_photo', 'Add at least one photo', hasPhoto],
];

const unmet = (needs, subject) =>
  needs
    .filter(([, , , isMet]) => !isMet(subject))
    .map(([field, code, message]) => ({ field, code, message }));

export const hostBlockers = (host) => unmet(HOST_NEEDS, host);

export const listingBlockers = (listing) => unmet(LISTING_NEEDS, listing);

/** What stands between a listing and Publish, as [{ field, code, message }] in the wizard's order. */
export const publishBlockers = (listing, host) => [
  ...hostBlockers(host),
  ...listingBlockers(listing),
];

const totalBelowTaken = (takenAreaM2) =>
  problem('below_taken', `Area must be at least ${takenAreaM2} m², which bookings take up`);

const TENANTS_LOCKED_OUT = problem(
  'required',
  'Keep at least one access slot, so that tenants can reach their things',
);

export const bookableArea = (areaM2) => Math.floor(areaM2 / AREA_STEP_M2) * AREA_STEP_M2;

const TERMS = ['totalAreaM2', 'pricePerM2Month', 'currency'];

/** Why a gateway with these `limits` could never take a booking, even of the whole space. */
export function findTermsProblems(listing, limits) {
  const currency = isSet('currency')(listing) && findCurrencyProblem(listing.currency, limits);
  if (currency) return { currency };
  const price =
    TERMS.every((field) => isSet(field)(listing)) &&
    findUnpayableProblem(bookableArea(listing.totalAreaM2), listing, limits);
  return price ? { pricePerM2Month: price } : {};
}

/**
 * Checks the fields that `changes` names against the listing as it stands.
 * A draft may lack anything, but a published listing has to stay complete.
 */
export function findListingProblems(changes, { takenAreaM2 = 0, ...listing } = {}, limits) {
  const named = new Set(Object.keys(changes));
  if (named.has('lat') || named.has('lon')) named.add('lat').add('lon');
  const checks = Object.entries(listingChecks).filter(([field]) => named.has(field));
  const problems = findProblems(Object.fromEntries(checks), changes, {
    totalAreaM2: (total) => (total < takenAreaM2 ? totalBelowTaken(takenAreaM2) : undefined),
    // A paused space still has its tenants, and its requests can still be accepted.
    accessHours: () =>
      listing.state === 'paused' && !hasAccessSlot(changes) ? TENANTS_LOCKED_OUT : undefined,
  });
  const sound = Object.entries(changes).filter(([field]) => !problems[field]);
  const changed = { ...listing, ...Object.fromEntries(sound) };
  if (TERMS.some((field) => named.has(field)) && !TERMS.some((field) => problems[field])) {
    Object.assign(problems, findTermsProblems(changed, limits));
  }
  if (listing.state !== 'active') return problems;

  const lacking = listingBlockers(changed);
  for (const { field, message } of lacking) problems[field] = problem('required', message);
  return problems;
}
