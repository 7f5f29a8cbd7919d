import { ITEM_CATEGORIES } from '@storage/rules';

const ICONS = {
  boxes: 'cube-outline',
  furniture: 'bed-outline',
  electronics: 'tv-outline',
  appliances: 'flash-outline',
  clothing: 'shirt-outline',
  sports: 'bicycle-outline',
  documents: 'document-text-outline',
};

// Other clients may store any text as a category.
export const categoryLook = (category) => ({
  value: category,
  label: category.charAt(0).toUpperCase() + category.slice(1),
  icon: Object.hasOwn(ICONS, category) ? ICONS[category] : 'pricetag-outline',
});

export const categoryOptions = (current) =>
  [...new Set([...ITEM_CATEGORIES, current])].map(categoryLook);
