import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { currencyOf } from './currencies';
import { Gazetteer } from './gazetteer';
import { matchPostcodes } from './postcode-matcher';
import { PostcodeTable } from './postcode-table';
import { TownMatcher } from './town-matcher';
import { radiusKm } from './town-size';

const MAX_DISTRICTS = 100;
// The data often lacks the river in a German name.
const RIVER = / (am|an der|ob der|im) \p{L}+/iu;

const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Finds addresses in the bundled towns and the operator's postcode files. */
@Injectable()
@Dependencies(ConfigService, Gazetteer)
export class LocalGeocoder {
  constructor(config, gazetteer) {
    this.postcodeFiles = config.get('POSTCODE_FILES');
    this.gazetteer = gazetteer;
  }

  /** Read at once, so that a wrong path stops the start and not someone's search. */
  async onModuleInit() {
    this.postcodes = await PostcodeTable.of(this.postcodeFiles);
  }

  /** The matches that fit equally well, largest first. Each has `lat` and `lon`. */
  async find(text) {
    this.indexing ??= TownMatcher.of(this.gazetteer.table);
    this.matcher = await this.indexing;
    const matches = this.findAsTyped(text);
    return matches.length > 0 ? matches : this.findAsTyped(text.replace(RIVER, ''));
  }

  findAsTyped(text) {
    const address = this.matcher.read(text);
    const towns = this.matcher.find(address);
    const areas = matchPostcodes(address, towns, {
      table: this.postcodes,
      townAt: (point, fits) => this.gazetteer.townAt(point, fits),
    });
    return areas.length > 0 ? areas : towns;
  }

  /** Matches as the API gives them. The first lists its districts, if it is a town. */
  present(matches) {
    const places = matches.map((match) => this.presentOne(match));
    const hasTwin = (place) => places.filter(({ address }) => address === place.address).length > 1;
    const [first, ...others] = places.map((place, at) =>
      hasTwin(place) ? this.presentOne(this.withNeighbour(matches[at])) : place,
    );
    const districts = first.precision === 'town' ? this.presentDistricts(matches[0]) : [];
    return [{ ...first, districts }, ...others];
  }

  withNeighbour(town) {
    const city = this.gazetteer.cityNear(town);
    const helps = city && city.name !== town.name;
    return helps ? { ...town, name: `${town.name} near ${city.name}` } : town;
  }

  presentOne(match) {
    const { code, isDistrict, partOf = isDistrict && this.gazetteer.townAround(match) } = match;
    const name = partOf ? `${match.name}, ${partOf.name}` : match.name;
    const kind = partOf || isDistrict ? 'district' : 'town';
    return {
      lat: rounded(match.lat),
      lon: rounded(match.lon),
      address: this.matcher.territories.describe({ ...match, name }),
      name: code?.toUpperCase() ?? match.name,
      precision: code ? 'postcode' : kind,
      radiusKm: match.radiusKm ?? radiusKm(match),
      currency: currencyOf(match.country),
    };
  }

  presentDistricts(town) {
    return this.gazetteer
      .districtsOf(town)
      .sort((a, b) => b.population - a.population)
      .slice(0, MAX_DISTRICTS)
      .sort((a, b) => a.name.localeCompare(b.name))
      .map((district) => this.presentOne({ ...district, partOf: town }));
  }
}
