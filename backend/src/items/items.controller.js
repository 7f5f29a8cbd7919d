import { Bind, Controller, Delete, Dependencies, Get, Patch, Put } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, ValidBody, ValidQuery } from '../http/input';
import { PageQuery } from '../http/paging';
import { Described, pageOf } from '../http/replies';
import { ItemChangeDto, ItemDeletionDto, ItemDto } from './dto/item.dto';
import { Item, ItemCounts, LatestItem, Revision } from './dto/item.reply';
import { InventoryService } from './inventory.service';
import { ItemEditsService } from './item-edits.service';

@ApiTags('Items')
@Controller()
@Dependencies(InventoryService, ItemEditsService)
export class ItemsController {
  constructor(inventory, edits) {
    this.inventory = inventory;
    this.edits = edits;
  }

  @Get('items')
  @Described('List all your items', pageOf(Item))
  @Bind(CurrentUser(), ValidQuery(PageQuery))
  listOwn(user, query) {
    return this.inventory.listOwn(user, query);
  }

  @Get('items/counts')
  @Described('How many items you have listed, by booking id', ItemCounts)
  @Bind(CurrentUser())
  countByBooking(user) {
    return this.inventory.countByBooking(user);
  }

  @Get('bookings/:id/items')
  @Described("List a booking's inventory", pageOf(Item))
  @Bind(CurrentUser(), IdParam(), ValidQuery(PageQuery))
  listOfBooking(user, bookingId, query) {
    return this.inventory.listOfBooking(user, bookingId, query);
  }

  @Get('bookings/:id/items/revision')
  @Described('A value that changes whenever the inventory does', Revision)
  @Bind(CurrentUser(), IdParam())
  revision(user, bookingId) {
    return this.inventory.revision(user, bookingId);
  }

  @Put('items/:id')
  @Described('Add or change an item. The latest updatedAt wins', LatestItem)
  @Bind(CurrentUser(), IdParam(), ValidBody(ItemDto))
  save(user, id, item) {
    return this.edits.save(user, id, item);
  }

  @Patch('items/:id')
  @Described('Change some fields. For each, the latest updatedAt wins. Revives nothing', LatestItem)
  @Bind(CurrentUser(), IdParam(), ValidBody(ItemChangeDto))
  change(user, id, changes) {
    return this.edits.change(user, id, changes);
  }

  @Delete('items/:id')
  @Described('Delete an item. The latest updatedAt wins', LatestItem)
  @Bind(CurrentUser(), IdParam(), ValidQuery(ItemDeletionDto))
  delete(user, id, { updatedAt }) {
    return this.edits.delete(user, id, updatedAt);
  }
}
