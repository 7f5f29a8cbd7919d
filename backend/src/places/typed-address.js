import { fitsCountry, fitsRegion, POSTCODE_FOLLOWS_TOWN, readPostcode } from './postcode-forms';
import { toWords } from './place-words';

const MAX_NAME_WORDS = 7;
const FLAT = /^(apartment|apt|block|box|building|flat|floor|room|ste|suite|unit)$/;
const STREET_BEFORE_NAME =
  /(^| )(av|avenida|calle|corso|piazza|rua|rue|via|viale)( d[eiou]| del)?$/;
const STREET_AFTER_NAME =
  /^(ave|avenue|blvd|boulevard|close|dr|drive|lane|ln|rd|road|st|street|terrace|way)( \d\w*)?$/;

export const hasDigit = (word) => /\d/.test(word.text);
const join = (words) => words.map(({ text }) => text).join(' ');

/** Each word knows its comma-separated part of the address. */
const splitAddress = (text) =>
  text
    .split(/[,;\n]| [-–] /)
    .map(toWords)
    .filter((words) => words.length > 0)
    .flatMap((words, part) => words.map((text) => ({ text, part })));

function* runsOf(allWords) {
  for (let start = 0; start < allWords.length; start += 1) {
    const last = Math.min(allWords.length, start + MAX_NAME_WORDS);
    for (let end = start + 1; end <= last; end += 1) {
      const words = allWords.slice(start, end);
      yield { start, end, words, key: join(words), part: words[0].part };
    }
  }
}

/** An address as runs of words, any of which may be a town, a postcode, a region or a country. */
export class TypedAddress {
  constructor(text, territories) {
    this.territories = territories;
    this.words = splitAddress(text);
    this.runs = [...runsOf(this.words)];
    const inOnePart = this.runs.filter(({ part, words }) => words.at(-1).part === part);
    this.postcodes = inOnePart
      .filter(({ start }) => !FLAT.test(this.words[start - 1]?.text))
      .flatMap((run) => readPostcode(run.key).map((postcode) => ({ ...run, ...postcode })));

    // "Virginia Road" names no state: only a postcode or a country may follow in the same part.
    const named = inOnePart.filter(({ key }) => territories.isTelling(key));
    const known = new Set([...named, ...this.postcodes].flatMap(({ words }) => words));
    this.namedTerritories = named.filter((run) =>
      this.after(run).every((word) => word.part !== run.part || known.has(word)),
    );
  }

  after({ end }) {
    return this.words.slice(end);
  }

  /** The other words of the run's part. */
  around({ part, words }) {
    return this.words.filter((word) => word.part === part && !words.includes(word));
  }

  /** As in "Via Roma 5" or "12 London Road". */
  isStreetName({ start, end, part }) {
    const inPart = (words) => join(words.filter((word) => word.part === part));
    return (
      STREET_BEFORE_NAME.test(inPart(this.words.slice(0, start))) ||
      STREET_AFTER_NAME.test(inPart(this.words.slice(end)))
    );
  }

  /** Some write the country or region first, where it must be all that precedes or a whole part. */
  wordsNaming(keys, run) {
    const leads = (other) =>
      other.end <= run.start &&
      this.around(other).every((word) => this.words.indexOf(word) >= run.start);
    return this.runs
      .filter((other) => keys.includes(other.key) && (other.start >= run.end || leads(other)))
      .flatMap(({ words }) => words);
  }

  /** What the rest of the address says for and against `run` being a place in `town`'s region. */
  evidenceFor(town, run) {
    const country = this.wordsNaming(this.territories.countryKeys(town), run);
    const region = this.wordsNaming(this.territories.regionKeys(town), run);
    const isOwn = (word) => country.includes(word) || region.includes(word);

    // After a street's name, a number is the house's.
    const isOpening = ({ start, part }) =>
      this.words[start - 1]?.part !== part || hasDigit(this.words[start - 1]);
    const precedes = ({ end, part }) =>
      end === run.start && part === run.part && !POSTCODE_FOLLOWS_TOWN.includes(town.country);
    const follows = ({ start }) =>
      start >= run.end && this.words.slice(run.end, start).every(isOwn);
    const beside = this.postcodes.filter(
      (postcode) => postcode.isUnmistakable || precedes(postcode) || follows(postcode),
    );
    const postcodes = beside.filter(
      (postcode) =>
        fitsCountry(postcode, town) && (region.length > 0 || fitsRegion(postcode, town)),
    );
    const isCertain = (postcode) =>
      postcode.isUnmistakable || follows(postcode) || isOpening(postcode);
    const isUnmistakable = (postcode) => postcode.isUnmistakable;
    return {
      country,
      region,
      postcodes,
      hasForeignPostcode: beside.some(isUnmistakable)
        ? !postcodes.some(isUnmistakable)
        : postcodes.length === 0 && beside.some(isCertain),
      foreignTerritories: this.namedTerritories.filter(
        ({ start, words }) => start >= run.end && !words.every(isOwn),
      ),
    };
  }
}
