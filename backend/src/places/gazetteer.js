import { Injectable } from '@nestjs/common';
import { distanceKm, KM_PER_DEGREE } from '@storage/rules';
import { TownMatcher } from './town-matcher';
import { TownTable } from './town-table';

// The data has only a town's centre. This guess is 0.6 km for 1,000 people, 16 km for 3 million.
const extentKm = (population) => 0.04 * Math.max(population, 1000) ** 0.4;

// Remoteness runs from 0 at a town's centre to 1 at its edge, and then adds 1 for each kilometre.
const remotenessAt = (km, extent) => (km < extent ? km / extent : 1 + km - extent);
const kmAt = (remoteness, extent) =>
  remoteness < 1 ? remoteness * extent : extent + remoteness - 1;

/** The bundled towns, loaded on first use. */
@Injectable()
export class Gazetteer {
  get table() {
    return (this.loadedTable ??= new TownTable());
  }

  async find(address) {
    this.matcher ??= TownMatcher.of(this.table);
    return (await this.matcher).find(address);
  }

  /** The least remote town. The nearest centre would cost a city its outer districts. */
  townAt(point) {
    const { size, lats, lons, populations, isTown } = this.table;
    this.extents ??= Float32Array.from(populations, extentKm);
    let best = { remoteness: Infinity };
    for (let index = 0; index < size; index += 1) {
      const kmToBeat = kmAt(best.remoteness, this.extents[index]);
      if (!isTown[index] || Math.abs(lats[index] - point.lat) * KM_PER_DEGREE > kmToBeat) continue;
      const km = distanceKm(point, { lat: lats[index], lon: lons[index] });
      if (km < kmToBeat) best = { index, remoteness: remotenessAt(km, this.extents[index]) };
    }
    return this.table.at(best.index);
  }
}
