import { Bind, Controller, Dependencies, Get, Ip } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { ValidQuery } from '../http/input';
import { Described } from '../http/replies';
import { GeocodeQueryDto } from './dto/geocode.dto';
import { Place } from './dto/place.reply';
import { PlacesService } from './places.service';

@ApiTags('Places')
@Controller('geocode')
@Dependencies(PlacesService)
export class PlacesController {
  constructor(places) {
    this.places = places;
  }

  @Get()
  @Described('Find the point of a typed address', Place)
  @Bind(ValidQuery(GeocodeQueryDto))
  geocode({ q }) {
    return this.places.geocode(q.trim());
  }

  @Get('network')
  @Described("Guess the caller's town from their network address", Place)
  @Bind(Ip())
  locateCaller(ip) {
    return this.places.locateCaller(ip);
  }
}
