export { deleteItem, discardSentPhotos, dismissRefusedEdit, saveItem } from './edits';
export { flushInventory, startInventorySync } from './sync';
