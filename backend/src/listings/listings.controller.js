import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { ListingChangesDto, ListingSearchDto } from './dto/listing.dto';
import { Listing, SearchResults } from './dto/listing.reply';
import { ListingsService } from './listings.service';
import { SearchService } from './search/search.service';

@ApiTags('Listings')
@Controller('listings')
@Dependencies(ListingsService, SearchService)
export class ListingsController {
  constructor(listings, searches) {
    this.listings = listings;
    this.searches = searches;
  }

  @Get()
  @Described('Find spaces around a point', SearchResults)
  @Bind(ValidQuery(ListingSearchDto))
  search(query) {
    return this.searches.search(query);
  }

  @Get('mine')
  @Described('List your own spaces', pageOf(Listing))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  listOwn(user, query) {
    return this.listings.listOwn(user, query);
  }

  @Post()
  @Described('Create a draft', Listing)
  @Bind(Sender(), ValidBody(ListingChangesDto))
  create(sender, fields) {
    return this.listings.create(sender, fields);
  }

  @Get(':id')
  @Described('A space', Listing)
  @Bind(CurrentUser(), IdParam())
  get(user, id) {
    return this.listings.get(user, id);
  }

  @Patch(':id')
  @Described('Change your space', Listing)
  @Bind(CurrentUser(), IdParam(), ValidBody(ListingChangesDto))
  edit(user, id, changes) {
    return this.listings.edit(user, id, changes);
  }

  @Delete(':id')
  @Described('Delete your space, and decline its requests', Listing)
  @Bind(CurrentUser(), IdParam())
  delete(user, id) {
    return this.listings.delete(user, id);
  }

  @Post(':id/publish')
  @Described('Publish your space', Listing)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  publish(user, id) {
    return this.listings.publish(user, id);
  }

  @Post(':id/pause')
  @Described('Hide your space from search', Listing)
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  pause(user, id) {
    return this.listings.pause(user, id);
  }
}
