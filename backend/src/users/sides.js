// Bookings, claims and threads each have a `tenantId` and a `hostId`.
import { notFound } from '../http/refusals';

/** A Prisma filter for the user's rows. Without a role, on either side. */
export const whereSide = (userId, role) =>
  role ? { [`${role}Id`]: userId } : { OR: [{ tenantId: userId }, { hostId: userId }] };

/** A row is hidden from everyone but its two sides and support. `what` names it in the 404. */
export function roleIn(row, user, what) {
  if (row?.tenantId === user.id) return 'tenant';
  if (row?.hostId === user.id) return 'host';
  if (row && user.isSupport) return 'support';
  throw notFound(what);
}
