import { freeArea } from '@storage/rules';
import { showArea } from '../../utils/format';
import { ValueRow } from '../ui';

/** For a host who has yet to answer. */
export function FreeAreaRow({ booking: { listing, areaM2 } }) {
  const left = freeArea({ totalAreaM2: listing.freeAreaM2, takenAreaM2: areaM2 });
  return left < 0 ? (
    <ValueRow label="Free now" value={showArea(listing.freeAreaM2)} tone="danger" />
  ) : (
    <ValueRow label="Free after accepting" value={showArea(left)} />
  );
}
