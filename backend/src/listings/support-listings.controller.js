import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { ListingFilterDto, ListingSuspensionDto } from './dto/listing.dto';
import { Listing } from './dto/listing.reply';
import { SupportListingsService } from './support-listings.service';

@ApiTags('Support')
@SupportOnly()
@Controller('support/listings')
@Dependencies(SupportListingsService)
export class SupportListingsController {
  constructor(listings) {
    this.listings = listings;
  }

  @Get()
  @Described('Find listings', pageOf(Listing))
  @Bind(ValidQuery(ListingFilterDto))
  list(query) {
    return this.listings.list(query);
  }

  @Post(':id/suspend')
  @Described('Take a listing down for good', Listing)
  @HttpCode(200)
  @Bind(IdParam(), ValidBody(ListingSuspensionDto))
  suspend(id, { agent }) {
    return this.listings.suspend(id, agent);
  }
}
