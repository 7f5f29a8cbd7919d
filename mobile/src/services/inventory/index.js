export {
  applyAgain,
  changeItem,
  copyItems,
  deleteItem,
  discardSentPhotos,
  dismissRefusedEdit,
  saveItem,
} from './edits';
export { flushInventory, startInventorySync } from './sync';
