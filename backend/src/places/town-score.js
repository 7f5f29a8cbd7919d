// Any run of words may be a town's name, and streets are often named after towns, so each reading
// is judged by how well it explains the words around it. A reading is a run with its `town`.
import { hasDigit } from './typed-address';

// Thousands of small places are called "Street", "Park" or the like. Without a comma, a postcode or
// a region to mark it, a name must be this well known: at the end of the text, and anywhere in it.
const KNOWN_POPULATION = 15_000;
const FAMOUS_POPULATION = 200_000;

export const isSameRegion = (a, b) => a.country === b.country && a.region === b.region;

export const compareScores = (a, b) => a.map((value, at) => value - b[at]).find(Boolean) ?? 0;

const knownTownsIn = (words, readings) =>
  readings
    .filter((reading) => reading.town.population >= KNOWN_POPULATION)
    .filter((reading) => reading.words.every((word) => words.includes(word)))
    .map(({ town }) => town);

/** A named country, region or postcode is never overridden, however big the town. */
function isRuledOut(reading, evidence, address, readings) {
  const { town, key, part } = reading;
  const { territories } = address;
  const following = address.after(reading);
  // In "Motril, Granada" the country's name is that of the province's capital.
  const isNeighbour = ({ words }) =>
    knownTownsIn(words, readings).some((other) => isSameRegion(other, town));
  // "…, Italy" is not Italy in Texas, nor "…, Vermont" the suburb of Melbourne.
  const isCountry = following.length === 0 && territories.isOtherCountry(key, town);
  const isRegion =
    town.population < FAMOUS_POPULATION &&
    evidence.postcodes.length === 0 &&
    following.every((word) => evidence.country.includes(word)) &&
    territories.isOtherRegion(key, town);
  return (
    (part > 0 && (isCountry || isRegion)) ||
    evidence.hasForeignPostcode ||
    !evidence.foreignTerritories.every(isNeighbour)
  );
}

/** Criteria, the weightiest first. Undefined when the words are probably not this town. */
export function scoreReading(reading, address, readings) {
  const { town, part, start, words } = reading;
  const evidence = address.evidenceFor(town, reading);
  if (isRuledOut(reading, evidence, address, readings)) return undefined;

  const { country, region, postcodes } = evidence;
  const territories = Math.sign(country.length) + Math.sign(region.length);
  const isPostcode = (word) => postcodes.some((postcode) => postcode.words.includes(word));
  const isCountryOrNumber = (word) => hasDigit(word) || isPostcode(word) || country.includes(word);
  const isExplained = (word) => isCountryOrNumber(word) || region.includes(word);

  const following = address.after(reading);
  const inLaterParts = following.filter((word) => word.part !== part);
  const neighbours = address.around(reading);
  const fillsPart = neighbours.every(isExplained);
  const endsText = following.every(isExplained);
  const followsPostcode = postcodes.some(({ end }) => end === start);

  // As in "01099 Neustadt, Dresden", where the first name is only a district.
  function isBeforeTownElsewhere() {
    const unexplained = inLaterParts.filter((word) => !isExplained(word));
    const towns = knownTownsIn(unexplained, readings);
    return towns.length > 0 && !towns.some((other) => isSameRegion(other, town));
  }
  // As in "00186 Roma RM" or "08221 Terrassa, Barcelona", where a province follows the town.
  const isPostalTown =
    postcodes.some(({ end, countries }) => end === start && countries.includes(town.country)) &&
    (fillsPart || (part > 0 && following.slice(1).every(isExplained))) &&
    !isBeforeTownElsewhere();
  const isInStreetLine =
    part === 0 &&
    !(fillsPart && (isPostalTown || postcodes.some((postcode) => postcode.start > start))) &&
    (!fillsPart || neighbours.some(hasDigit)) &&
    !inLaterParts.every(isCountryOrNumber);

  const isKnown = town.population >= KNOWN_POPULATION;
  const isPlausible =
    isPostalTown ||
    (fillsPart && !isInStreetLine) ||
    (endsText && (territories > 0 || followsPostcode || isKnown)) ||
    (!isInStreetLine && town.population >= FAMOUS_POPULATION);
  if (!isPlausible) return undefined;
  return [
    !isInStreetLine,
    territories > 0 && (endsText || isPostalTown),
    isPostalTown ? words.length : 0,
    fillsPart,
    fillsPart || endsText,
    fillsPart ? 0 : words.length,
    territories,
    // In "5 High Street, Kingston, Portsmouth" the town comes last.
    part > 1 && endsText && isKnown,
  ];
}
