import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module';
import { EarlierPins } from './earlier-pins';
import { ListingsController } from './listings.controller';
import { ListingsService } from './listings.service';
import { SearchService } from './search/search.service';
import { SupportListingsController } from './support-listings.controller';
import { SupportListingsService } from './support-listings.service';

@Module({
  imports: [PlacesModule],
  controllers: [ListingsController, SupportListingsController],
  providers: [ListingsService, SearchService, SupportListingsService, EarlierPins],
  exports: [ListingsService, SearchService],
})
export class ListingsModule {}
