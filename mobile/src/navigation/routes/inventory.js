import { useInventorySync } from '../../hooks/inventory/useInventory';
import { InventoryScreen } from '../../screens/InventoryScreen';
import { ItemFormScreen } from '../../screens/ItemFormScreen';

// Loaded at once, so that it is on the device before the tenant reaches a cellar with no signal.
export const tabs = [{ name: 'Inventory', component: InventoryScreen, lazy: false }];

export const screens = [{ name: 'ItemForm', component: ItemFormScreen, modal: true }];

export const effects = [useInventorySync];
