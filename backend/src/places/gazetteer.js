import { Injectable } from '@nestjs/common';
import { distanceKm, KM_PER_DEGREE } from '@storage/rules';
import { isSameRegion } from './town-score';
import { extentKm, radiusKm } from './town-size';
import { TownTable } from './town-table';

const LARGE_TOWN_POPULATION = 15_000;
const CITY_POPULATION = 100_000;
const SAME_POINT_KM = 0.001;

// Remoteness runs from 0 at a town's centre to 1 at its edge, and then adds 1 for each kilometre.
const remotenessAt = (km, extent) => (km < extent ? km / extent : 1 + km - extent);
const kmAt = (remoteness, extent) =>
  remoteness < 1 ? remoteness * extent : extent + remoteness - 1;

let loadedTable;

/** The bundled towns by where they lie, loaded on first use. */
@Injectable()
export class Gazetteer {
  get table() {
    return (loadedTable ??= new TownTable());
  }

  /** The least remote town that `fits`. The nearest centre would cost a city its outer districts. */
  townAt(point, fits = () => true) {
    const { size, lats, lons, extents, isTown } = this.table;
    let best = { remoteness: Infinity };
    for (let index = 0; index < size; index += 1) {
      const kmToBeat = kmAt(best.remoteness, extents[index]);
      if (!isTown[index] || Math.abs(lats[index] - point.lat) * KM_PER_DEGREE > kmToBeat) continue;
      const km = distanceKm(point, { lat: lats[index], lon: lons[index] });
      if (km < kmToBeat && fits(this.table.outlineAt(index))) {
        best = { index, remoteness: remotenessAt(km, extents[index]) };
      }
    }
    return best.index === undefined ? undefined : this.table.at(best.index);
  }

  townAround(district) {
    const isLarger = ({ country, population }) =>
      country === district.country && population > Math.max(district.population, CITY_POPULATION);
    const [city] = this.within(district, 50)
      .filter((town) => !town.isDistrict && isLarger(town))
      .filter((town) => distanceKm(town, district) <= radiusKm(town))
      .sort((a, b) => b.population - a.population);
    return city;
  }

  cityNear(place) {
    return this.townAt(
      place,
      ({ country, population }) => country === place.country && population >= CITY_POPULATION,
    );
  }

  /** The data marks many districts as towns of their own, so those well inside count too. */
  districtsOf(town) {
    if (town.population < CITY_POPULATION) return [];
    return this.within(town, radiusKm(town))
      .filter((place) => isSameRegion(place, town) && place.population < town.population)
      .filter((place) => place.isDistrict || distanceKm(place, town) < extentKm(town.population));
  }

  /** Such a point comes from a look-up that found only the town. */
  isCentreOfLargeTown(point) {
    const places = this.within(point, SAME_POINT_KM);
    return places.some(({ population }) => population >= LARGE_TOWN_POPULATION);
  }

  within(point, km) {
    const { size, lats, lons } = this.table;
    const places = [];
    for (let index = 0; index < size; index += 1) {
      if (Math.abs(lats[index] - point.lat) * KM_PER_DEGREE > km) continue;
      const isNear = distanceKm(point, { lat: lats[index], lon: lons[index] }) <= km;
      if (isNear) places.push(this.table.at(index));
    }
    return places;
  }
}
