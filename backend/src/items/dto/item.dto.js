import { itemChecks, optional } from '@storage/rules';
import { defineDto } from '../../http/input';

export const ItemDto = defineDto('Item', itemChecks, { checkedByService: true });

export const ItemDeletionDto = defineDto('ItemDeletion', {
  updatedAt: optional(itemChecks.updatedAt),
});
