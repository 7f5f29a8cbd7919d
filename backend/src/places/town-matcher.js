// Finds the town in a typed address. Any run of words may be a town's name, and streets are often
// named after towns, so each reading is judged by how well it explains the words around it.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { keysOfTown, toWords } from './place-words';
import { Territories } from './territories';

const TOWNS_PER_TURN = 500;
const MAX_NAME_WORDS = 7;
// Thousands of small places are called "Street", "Park" or the like. Without a comma, a postcode or
// a region to mark it, a name must be this well known: at the end of the text, and anywhere in it.
const KNOWN_POPULATION = 15_000;
const FAMOUS_POPULATION = 200_000;

// Here a number before a name is a house number. Elsewhere it is the town's postcode.
const POSTCODE_FOLLOWS_TOWN = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'ZA', 'IN'];
// The data often lacks the river in a German name.
const RIVER = / (am|an der|ob der|im) \p{L}+/iu;

const hasDigit = (word) => /\d/.test(word.text);
const join = (words) => words.map(({ text }) => text).join(' ');

/** Each word knows its comma-separated part of the address. */
const splitAddress = (address) =>
  address
    .split(/[,;\n]| [-–] /)
    .map(toWords)
    .filter((words) => words.length > 0)
    .flatMap((words, part) => words.map((text) => ({ text, part })));

/** The words that spell any of `keys`. */
const wordsSpelling = (words, keys) =>
  keys.flatMap((key) => {
    const length = key.split(' ').length;
    const start = words.findIndex((_, at) => join(words.slice(at, at + length)) === key);
    return start < 0 ? [] : words.slice(start, start + length);
  });

/**
 * Some write the country or region first. There it must be a whole part of what precedes the town,
 * since "5 Virginia Road" names no state.
 */
const leadingWordsSpelling = (words, keys) =>
  words.filter(({ part }) => keys.includes(join(words.filter((word) => word.part === part))));

const compareScores = (a, b) => a.map((value, at) => value - b[at]).find(Boolean) ?? 0;

export class TownMatcher {
  /** Indexing takes about a second, so it leaves turns for other requests. */
  static async of(table) {
    // Most names belong to one town, and a bare index is far smaller than an array of one.
    const indexesByKey = new Map();
    const countries = new Set();
    for (let index = 0; index < table.size; index += 1) {
      if (index % TOWNS_PER_TURN === 0) await letOthersRun();
      const town = table.at(index);
      countries.add(town.country);
      for (const key of keysOfTown(town)) {
        const known = indexesByKey.get(key);
        indexesByKey.set(key, known === undefined ? index : [known, index].flat());
      }
    }
    return new TownMatcher(table, indexesByKey, new Territories(countries));
  }

  constructor(table, indexesByKey, territories) {
    this.table = table;
    this.indexesByKey = indexesByKey;
    this.territories = territories;
  }

  find(address) {
    return this.findAsTyped(address) ?? this.findAsTyped(address.replace(RIVER, ''));
  }

  findAsTyped(address) {
    const words = splitAddress(address);
    let best;
    for (const { town, start, end } of this.readings(words)) {
      const score = this.score(town, words, start, end);
      if (score && (!best || compareScores(score, best.score) > 0)) best = { town, score };
    }
    return best && { ...best.town, description: this.territories.describe(best.town) };
  }

  *readings(words) {
    for (let start = 0; start < words.length; start += 1) {
      const last = Math.min(words.length, start + MAX_NAME_WORDS);
      for (let end = start + 1; end <= last; end += 1) {
        const indexes = this.indexesByKey.get(join(words.slice(start, end))) ?? [];
        for (const index of [indexes].flat()) yield { town: this.table.at(index), start, end };
      }
    }
  }

  /** As in "01099 Neustadt, Dresden", where the first name is only a district. */
  namesTownElsewhere(words, { country, region }) {
    const towns = [...this.readings(words)]
      .map(({ town }) => town)
      .filter(({ population }) => population >= KNOWN_POPULATION);
    return (
      towns.length > 0 && !towns.some((town) => town.country === country && town.region === region)
    );
  }

  /** Criteria, the weightiest first. Undefined when the words are probably not this town. */
  score(town, words, start, end) {
    const { part } = words[start];
    const following = words.slice(end);
    // "…, Italy" is not Italy in Texas.
    const isLastOfParts = part > 0 && following.length === 0;
    if (isLastOfParts && this.territories.isOtherCountry(join(words.slice(start, end)), town)) {
      return undefined;
    }
    const naming = (keys) => [
      ...wordsSpelling(following, keys),
      ...leadingWordsSpelling(words.slice(0, start), keys),
    ];
    const country = naming(this.territories.countryKeys(town));
    const region = naming(this.territories.regionKeys(town));
    const territories = Math.sign(country.length) + Math.sign(region.length);
    const isCountryOrNumber = (word) => hasDigit(word) || country.includes(word);
    const isExplained = (word) => isCountryOrNumber(word) || region.includes(word);

    const inPart = (word) => word.part === part;
    const neighbours = [...words.slice(0, start), ...following].filter(inPart);
    const fillsPart = neighbours.every(isExplained);
    const endsText = following.every(isExplained);
    const isInStreetLine =
      part === 0 &&
      (!fillsPart || neighbours.some(hasDigit)) &&
      !following.every((word) => inPart(word) || isCountryOrNumber(word));
    const followsPostcode = start > 0 && /\d{4}/.test(words[start - 1].text);
    // As in "00186 Roma RM" or "08221 Terrassa, Barcelona", where a province follows the town.
    const isPostalTown =
      followsPostcode &&
      part > 0 &&
      inPart(words[start - 1]) &&
      !POSTCODE_FOLLOWS_TOWN.includes(town.country) &&
      (fillsPart || following.slice(1).every(isExplained)) &&
      !this.namesTownElsewhere(
        following.filter((word) => !inPart(word) && !isExplained(word)),
        town,
      );

    const isPlausible =
      isPostalTown ||
      (fillsPart && !isInStreetLine) ||
      (endsText && (territories > 0 || followsPostcode || town.population >= KNOWN_POPULATION)) ||
      (!isInStreetLine && town.population >= FAMOUS_POPULATION);
    if (!isPlausible) return undefined;
    const explainsText = territories > 0 && (endsText || isPostalTown);
    return [
      !isInStreetLine,
      explainsText,
      isPostalTown ? end - start : 0,
      fillsPart,
      fillsPart || endsText,
      fillsPart ? 0 : end - start,
      territories,
      town.population,
    ];
  }
}
