import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Refusal, unavailable } from '../http/refusals';
import { logger } from '../logging/logger';
import { Gazetteer } from './gazetteer';
import { locateNetworkAddress } from './network-location';
import { askNominatim } from './nominatim';

const noPlace = (message) => new Refusal(404, 'not_found', message);

@Injectable()
@Dependencies(ConfigService, Gazetteer)
export class PlacesService {
  constructor(config, gazetteer) {
    this.nominatimUrl = config.get('NOMINATIM_URL');
    this.gazetteer = gazetteer;
  }

  async geocode(address) {
    const place = await (this.nominatimUrl ? this.findAddress(address) : this.findTown(address));
    if (!place) {
      throw noPlace("We can't find that place. Check the spelling, or try a town nearby");
    }
    return place;
  }

  locateCaller(ip) {
    const place = locateNetworkAddress(ip);
    if (!place) throw noPlace("We can't tell where you are. Type an address or a town");
    return place;
  }

  async findTown(address) {
    const town = await this.gazetteer.find(address);
    return town && { lat: town.lat, lon: town.lon, address: town.description, precision: 'town' };
  }

  async findAddress(address) {
    try {
      return await askNominatim(this.nominatimUrl, address);
    } catch (error) {
      logger.error({ err: error }, 'Nominatim gave no usable answer');
      throw unavailable('geocoder_unavailable', "Address search isn't working. Try again shortly");
    }
  }
}
