import { setImmediate as letOthersRun } from 'node:timers/promises';
import { distanceKm } from '@storage/rules';
import { keysOfTown } from './place-words';
import { Territories } from './territories';
import { compareScores, isSameRegion, scoreReading } from './town-score';
import { extentKm, radiusKm } from './town-size';
import { TypedAddress } from './typed-address';

const TOWNS_PER_TURN = 500;
const SUBURBS_KM = 5;
// Here a province has its capital's name, as in "Marbella, Málaga".
const PROVINCE_KM = { ES: 100, IT: 60 };

const byScore = (a, b) => compareScores(b.score, a.score) || b.town.population - a.town.population;

/** Whether `inner` names a smaller place in or by the town of `outer`, and not a street. */
function isWithin(inner, outer, address) {
  const [place, town] = [inner.town, outer.town];
  const provinceKm = (isSameRegion(place, town) && PROVINCE_KM[town.country]) || 0;
  if (
    (inner.start < outer.end && outer.start < inner.end) ||
    place.country !== town.country ||
    place.population >= town.population ||
    distanceKm(place, town) > Math.max(radiusKm(town) + SUBURBS_KM, provinceKm)
  ) {
    return false;
  }
  // "Mecklenburg-Vorpommern" names the region, and not the village of Mecklenburg.
  if (address.evidenceFor(town, outer).region.includes(inner.words[0])) return false;
  const known = [inner, outer].flatMap((run) => {
    const { country, region, postcodes } = address.evidenceFor(town, run);
    return [...run.words, ...country, ...region, ...postcodes.flatMap(({ words }) => words)];
  });
  const runsIntoTown = inner.end === outer.start && inner.part === outer.part;
  return runsIntoTown || address.around(inner).every((word) => known.includes(word));
}

/** The reading with the smallest place that the address names within its town, if there is one. */
function narrow(outer, readings, address) {
  const [place] = readings
    .filter((inner) => isWithin(inner, outer, address))
    .sort((a, b) => b.words.length - a.words.length || a.town.population - b.town.population)
    .map(({ town }) => town);
  if (!place) return [];
  const isInside =
    isSameRegion(place, outer.town) &&
    distanceKm(place, outer.town) < extentKm(outer.town.population);
  return {
    ...outer,
    place: isInside || place.isDistrict ? { ...place, partOf: outer.town } : place,
  };
}

/** Finds the towns that a typed address may mean. */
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

  read(text) {
    return new TypedAddress(text, this.territories);
  }

  /**
   * The places that fit a TypedAddress equally well, largest first. Each is the most specific one
   * named, and has `partOf` if the address also names the town around it.
   */
  find(address) {
    // A name that is typed more than twice counts where it stands last, which bounds the work.
    const isRepeated = (run, at) =>
      address.runs.slice(at + 1).filter(({ key }) => key === run.key).length > 1;
    const readings = address.runs.flatMap((run, at) => {
      const indexes = this.indexesByKey.get(run.key);
      if (indexes === undefined || isRepeated(run, at) || address.isStreetName(run)) return [];
      return [indexes].flat().map((index) => ({ ...run, town: this.table.at(index) }));
    });
    const plausible = readings
      .map((reading) => ({ ...reading, score: scoreReading(reading, address, readings) }))
      .filter(({ score }) => score)
      .sort(byScore);
    // Two names that lie together confirm each other.
    const narrowed = plausible.flatMap((reading) => narrow(reading, readings, address));
    const ranked = narrowed.length > 0 ? narrowed : plausible;
    const [best] = ranked;
    return ranked
      .filter(({ start, score }) => start === best.start && compareScores(score, best.score) === 0)
      .map(({ place, town }) => place ?? town);
  }
}
