import { distanceKm } from '@storage/rules';
import { toKey } from './place-words';
import { fitsCountry, POSTCODE_FOLLOWS_TOWN } from './postcode-forms';
import { radiusKm } from './town-size';
import { hasDigit } from './typed-address';

// A village's post often goes by the next town's name.
const POSTAL_TOWN_KM = 10;

/** The areas of the whole code if the files have it, or else those of its first half. */
const areasOf = (postcode, table) =>
  postcode.codes
    .map((code) => table.find(code).filter((area) => fitsCountry(postcode, area)))
    .find((areas) => areas.length > 0) ?? [];

/**
 * The postcode areas that a TypedAddress may mean, given the `towns` that it may mean. A number
 * counts as a postcode only where the rest of the address bears that out.
 */
export function matchPostcodes(address, towns, { table, townAt }) {
  function confirm(area, postcode) {
    const reachKm = (town) => radiusKm(town) + area.radiusKm + POSTAL_TOWN_KM;
    const town = towns.find(
      (each) => each.country === area.country && distanceKm(each, area) < reachKm(each),
    );
    const typedName = area.names.find((name) =>
      address.runs.some(({ key }) => key === toKey(name)),
    );
    const nearest = townAt(area, ({ country }) => country === area.country);
    const place = { ...area, region: (town ?? nearest)?.region ?? '' };
    const { country, region, foreignTerritories } = address.evidenceFor(place, postcode);
    const isLast = address.after(postcode).every((word) => [...country, ...region].includes(word));

    const isHouseNumber = POSTCODE_FOLLOWS_TOWN.includes(area.country) && !isLast;
    const before = address.words[postcode.start - 1];
    const standsAlone = postcode.part > 0 || (isLast && (!before || hasDigit(before)));
    const { territories, namedTerritories } = address;
    const ownKeys = [...territories.countryKeys(place), ...territories.regionKeys(place)];
    const named = namedTerritories.find(({ end }) => end === postcode.start);
    const followsOtherTerritory = named && !ownKeys.includes(named.key);
    const isBorneOut =
      town || typedName || (towns.length === 0 && standsAlone && !followsOtherTerritory);
    const fits = !isHouseNumber && isBorneOut && foreignTerritories.length === 0;
    if (!postcode.isUnmistakable && !fits) return [];

    const onlyName = new Set(area.names).size === 1 ? area.names[0] : undefined;
    const name = town?.name ?? typedName ?? onlyName ?? nearest?.name;
    return { ...place, name: [area.code.toUpperCase(), name].filter(Boolean).join(', ') };
  }

  const longestFirst = address.postcodes.toSorted(
    (a, b) => b.text.length - a.text.length || b.start - a.start,
  );
  for (const postcode of longestFirst) {
    const sameWords = longestFirst.filter(({ words }) => words === postcode.words);
    const places = sameWords.flatMap((each) =>
      areasOf(each, table).flatMap((area) => confirm(area, each)),
    );
    if (places.length > 0) return [...new Map(places.map((each) => [each.country, each])).values()];
  }
  return [];
}
