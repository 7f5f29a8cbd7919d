import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module';
import { PlacesModule } from '../places/places.module';
import { GeocodingController } from './geocoding.controller';
import { GeocodingService } from './geocoding.service';

@Module({
  imports: [PlacesModule, ListingsModule],
  controllers: [GeocodingController],
  providers: [GeocodingService],
})
export class GeocodingModule {}
