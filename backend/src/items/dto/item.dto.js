import { itemChecks, itemFieldChecks, optional } from '@storage/rules';
import { defineDto } from '../../http/input';

/** Unlike `optional`, this refuses null. */
const ifPresent = (check) =>
  Object.assign((value) => (value === undefined ? undefined : check(value ?? '')), {
    schema: check.schema,
    isOptional: true,
  });

const changeChecks = Object.entries(itemFieldChecks).map(([name, it]) => [name, ifPresent(it)]);

export const ItemDto = defineDto('Item', itemChecks, { checkedByService: true });

export const ItemChangeDto = defineDto(
  'ItemChange',
  { ...Object.fromEntries(changeChecks), updatedAt: itemChecks.updatedAt },
  { checkedByService: true },
);

export const ItemDeletionDto = defineDto('ItemDeletion', {
  updatedAt: optional(itemChecks.updatedAt),
});
