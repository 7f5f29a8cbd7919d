// Items that were listed for a request which came to nothing.
import { OPEN_STATES } from '@storage/rules';
import { showToast } from '../../device/toast';
import { useInventory, useInventoryBookings } from '../../hooks/inventory/useInventory';
import { copyItems } from '../../services/inventory';
import { showCount, showMoney } from '../../utils/format';
import { Notice } from '../ui';

/** A button's props, while `from` lists something that `to` lacks. */
function useCopyAction(from, to, onCopied) {
  const source = useInventory(from?.id);
  const target = useInventory(to?.id);
  const present = new Set(target.items.map(({ name }) => name));
  const items = source.items.filter(({ name }) => !present.has(name));
  if (!target.query.data || items.length === 0) return undefined;

  function copy() {
    // The same number would be another sum in another currency.
    const keepsValues = from.currency === to.currency;
    copyItems(keepsValues ? items : items.map((item) => ({ ...item, value: 0 })), to.id);
    const warning = `This space uses ${to.currency}, so each value is ${showMoney(0, to.currency)} until you enter it.`;
    showToast(
      `${showCount(items.length, 'item')} copied`,
      keepsValues ? {} : { message: warning, tone: 'warning' },
    );
    onCopied?.(to.id);
  }
  return { icon: 'copy-outline', title: `Copy ${showCount(items.length, 'item')}`, onPress: copy };
}

/** Above the list of the request itself. */
export function LeftoverNotice({ booking, onCopied }) {
  const next = useInventoryBookings().bookings.find(({ state }) => OPEN_STATES.includes(state));
  const action = useCopyAction(booking, next, onCopied);
  const advice = action
    ? `You can copy it to your booking at ${next.listing.title}.`
    : 'You can copy it to your next booking.';
  return (
    <Notice
      title={`This request ${booking.state === 'expired' ? 'has' : 'was'} ${booking.state}`}
      message={`Your list is kept. ${advice}`}
      action={action}
    />
  );
}

/** For a booking that lists nothing yet. */
export function LeftoverOffer({ booking }) {
  const [from] = useInventoryBookings().withLeftovers;
  const action = useCopyAction(from, booking);
  if (!action || !OPEN_STATES.includes(booking.state)) return null;
  return <Notice message={`You made a list for ${from.listing.title}.`} action={action} />;
}
