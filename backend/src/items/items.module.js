import { Module } from '@nestjs/common';
import { InventoryService } from './inventory.service';
import { ItemEditsService } from './item-edits.service';
import { ItemsController } from './items.controller';

@Module({ controllers: [ItemsController], providers: [InventoryService, ItemEditsService] })
export class ItemsModule {}
