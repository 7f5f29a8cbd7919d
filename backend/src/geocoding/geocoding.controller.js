import { Bind, Controller, Dependencies, Get, Ip } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { ValidQuery } from '../http/input';
import { Described } from '../http/replies';
import { GeocodeQueryDto } from './dto/geocode.dto';
import { FoundPlace, NetworkPlace } from './dto/place.reply';
import { GeocodingService } from './geocoding.service';

@ApiTags('Places')
@Controller('geocode')
@Dependencies(GeocodingService)
export class GeocodingController {
  constructor(geocoding) {
    this.geocoding = geocoding;
  }

  @Get()
  @Described('Find the point of a typed address, near lat and lon if several fit', FoundPlace)
  @Bind(ValidQuery(GeocodeQueryDto))
  geocode(query) {
    return this.geocoding.geocode(query);
  }

  @Get('network')
  @Described("Guess the caller's town from their network address", NetworkPlace)
  @Bind(Ip())
  locateCaller(ip) {
    return this.geocoding.locateCaller(ip);
  }
}
