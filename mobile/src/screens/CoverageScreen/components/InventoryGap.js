import { CoverageGap } from '../../../components/insurance/CoverageGap';
import { useInventory } from '../../../hooks/inventory/useInventory';

export function InventoryGap({ booking }) {
  const { items } = useInventory(booking.id);
  return <CoverageGap booking={booking} items={items} />;
}
