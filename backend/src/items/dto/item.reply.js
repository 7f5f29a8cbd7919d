import * as is from '../../http/replies';

export const itemFields = {
  id: is.id,
  name: is.text,
  category: is.text,
  quantity: is.count,
  value: { ...is.amount, description: 'Of one unit, in minor units' },
  photoUrls: is.listOf(is.text),
  retrieved: is.flag,
  updatedAt: is.instant,
};

export const Item = is.defineReply('Item', { ...itemFields, bookingId: is.id, ownerId: is.id });

const DeletedItem = is.defineReply('DeletedItem', {
  id: is.id,
  deleted: is.flag,
  updatedAt: is.instant,
});

/** The write that won, which may be an earlier call's. */
export const LatestItem = { oneOf: [Item, DeletedItem] };

export const Revision = is.shape({ revision: is.text });

export const ItemCounts = is.shape({ counts: is.mapOf(is.count) });
