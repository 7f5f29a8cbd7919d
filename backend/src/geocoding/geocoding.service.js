import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { distanceKm, findProblems, pointChecks } from '@storage/rules';
import { assertNoProblems, Refusal } from '../http/refusals';
import { SearchService } from '../listings/search/search.service';
import { LocalGeocoder } from '../places/local-geocoder';
import { toKey } from '../places/place-words';
import { readPostcode } from '../places/postcode-forms';
import { locateNetworkAddress } from './network-location';
import { Nominatim } from './nominatim';

const MAX_ALTERNATIVES = 9;
const NEAR_USER_KM = 100;

const noPlace = (message) => new Refusal(404, 'not_found', message);

const whyNotFound = (text) =>
  readPostcode(toKey(text)).length > 0
    ? "We can't find that postcode on its own. Add the town"
    : "We can't find that place. Check the town's spelling, or try a town nearby";

@Injectable()
@Dependencies(ConfigService, LocalGeocoder, SearchService)
export class GeocodingService {
  constructor(config, localGeocoder, searches) {
    const nominatimUrl = config.get('NOMINATIM_URL');
    this.geocoder = nominatimUrl ? new Nominatim(nominatimUrl) : localGeocoder;
    this.searches = searches;
  }

  async geocode({ q, ...user }) {
    if (Object.keys(user).length > 0) assertNoProblems(findProblems(pointChecks, user));
    const matches = await this.geocoder.find(q.trim());
    if (matches.length === 0) throw noPlace(whyNotFound(q));
    const likeliest = (await this.rank(matches, user)).slice(0, 1 + MAX_ALTERNATIVES);
    const [place, ...alternatives] = this.geocoder.present(likeliest);
    return { districts: [], ...place, alternatives };
  }

  /** Those near the user come first, then those near spaces. Otherwise the order stays. */
  async rank(matches, user) {
    if (matches.length === 1) return matches;
    const nearUser = matches.filter((match) => distanceKm(match, user) < NEAR_USER_KM);
    const nearSpaces = await this.searches.keepNearSpaces(matches);
    const nearBoth = nearUser.filter((match) => nearSpaces.includes(match));
    return [...new Set([...nearBoth, ...nearUser, ...nearSpaces, ...matches])];
  }

  locateCaller(ip) {
    const place = locateNetworkAddress(ip);
    if (!place) throw noPlace("We can't tell where you are. Type an address or a town");
    return place;
  }
}
