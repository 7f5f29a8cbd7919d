import { booleanCheck, idCheck, instantCheck, numberCheck, optional, textCheck } from './checks.js';
import { photosCheck } from './media.js';
import { amountCheck } from './money.js';

export const MAX_ITEMS_PER_BOOKING = 2000;
export const MAX_PHOTOS_PER_ITEM = 10;

/** What the app offers. The API takes any short text, as the spec does. */
export const ITEM_CATEGORIES = [
  'boxes',
  'furniture',
  'electronics',
  'appliances',
  'clothing',
  'sports',
  'documents',
  'other',
];

/** What an edit can change. Each field has its own last write. */
export const itemFieldChecks = {
  name: textCheck('Name', { max: 80 }),
  category: textCheck('Category', { max: 40 }),
  quantity: numberCheck('Quantity', { min: 1, max: 9000, whole: true }),
  value: amountCheck('Value', { allowZero: true }),
  photoUrls: optional(photosCheck({ max: MAX_PHOTOS_PER_ITEM })),
  retrieved: optional(booleanCheck('Retrieved')),
};

export const ITEM_FIELDS = Object.keys(itemFieldChecks);

export const itemChecks = {
  bookingId: idCheck('Booking'),
  ...itemFieldChecks,
  updatedAt: instantCheck('Time of the edit'),
};

export const itemsInStorage = (items) => items.filter((item) => !item.retrieved);

/** An item's value is per unit. */
export const totalValue = (items) =>
  items.reduce((sum, item) => sum + item.quantity * item.value, 0);

export const inventoryValue = (items) => totalValue(itemsInStorage(items));
