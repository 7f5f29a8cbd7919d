import { Dependencies, Injectable } from '@nestjs/common';
import {
  commonestCurrency,
  CURRENCY_SAMPLE,
  DEFAULT_RADIUS_KM,
  DEFAULT_SORT,
  LISTING_LIMITS,
} from '@storage/rules';
import { DatabaseService } from '../../database/database.service';
import { pageLimit } from '../../http/paging';
import { presentPublicListing } from '../listing.presenter';
import { cellsAround } from './grid';
import { readCursor, START, writeCursor } from './search-cursor';
import { cellsWithSpaces, closest, nextCurrency, pageStatement } from './search-sql';
import { traitsOf } from './traits';

const presentHit = (row) => ({
  ...presentPublicListing(row),
  distanceKm: Math.round(row.distance * 1000) / 1000,
});

@Injectable()
@Dependencies(DatabaseService)
export class SearchService {
  constructor(database) {
    this.database = database;
  }

  async search(query) {
    const { sort = DEFAULT_SORT, cursor } = query;
    const limit = pageLimit(query);
    const { mainCurrency, after = START } = cursor ? readCursor(cursor, sort) : {};
    const search = {
      origin: { lat: query.lat, lon: query.lon },
      radiusKm: query.radiusKm ?? DEFAULT_RADIUS_KM,
      traits: traitsOf(query),
      minArea: query.minArea ?? 0,
      hasMaxPrice: query.maxPrice !== undefined,
      maxPrice: Math.min(query.maxPrice ?? Infinity, LISTING_LIMITS.pricePerM2Month),
      after,
      count: limit + 1,
    };
    const { currency, rows } = await this.find(search, sort, mainCurrency);
    return {
      items: rows.slice(0, limit).map(presentHit),
      nextCursor: rows.length > limit ? writeCursor(sort, currency, rows[limit - 1]) : null,
      currency,
    };
  }

  async find(search, sort, knownCurrency) {
    const isFiltered = search.traits > 0 || search.minArea > 0 || search.hasMaxPrice;
    // Such a page starts with the nearest spaces, which saves asking for them.
    if (sort === 'closest' && !isFiltered && search.count >= CURRENCY_SAMPLE) {
      const rows = await this.run(pageStatement(sort, search));
      return { rows, currency: knownCurrency ?? commonestCurrency(rows) };
    }
    const currency = knownCurrency ?? (await this.localCurrency(search));
    if (!currency) return { rows: [], currency: null };
    if (sort !== 'closest') {
      return { currency, rows: await this.rankByPrice(search, sort, currency) };
    }
    const page = pageStatement(sort, search.hasMaxPrice ? { ...search, currency } : search);
    return { currency, rows: await this.run(page) };
  }

  /** Filters play no part, so that changing one never changes what the max price means. */
  async localCurrency(search) {
    const nearest = closest({ ...search, traits: 0, minArea: 0, count: CURRENCY_SAMPLE });
    return commonestCurrency(await this.run(nearest));
  }

  /** The points that have a space within roughly the default radius. */
  async keepNearSpaces(points) {
    const cellsOf = (point) => cellsAround(point, DEFAULT_RADIUS_KM).map(({ cell }) => cell);
    const rows = await this.run(cellsWithSpaces(points.flatMap(cellsOf)));
    const found = new Set(rows.map(({ cell }) => cell));
    return points.filter((point) => cellsOf(point).some((cell) => found.has(cell)));
  }

  /** Ranks one currency at a time: the main one, then the others by their codes. */
  async rankByPrice(search, sort, mainCurrency) {
    const rows = [];
    let { after } = search;
    let currency = after.currency ?? mainCurrency;
    while (currency) {
      const rest = { ...search, currency, after, count: search.count - rows.length };
      rows.push(...(await this.run(pageStatement(sort, rest))));
      if (rows.length === search.count || search.hasMaxPrice) break;
      const previous = currency === mainCurrency ? '' : currency;
      [{ currency }] = await this.run(nextCurrency(search, previous, mainCurrency));
      after = START;
    }
    return rows;
  }

  run({ text, values }) {
    return this.database.query(text, values);
  }
}
