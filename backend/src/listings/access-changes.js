import { isDeepStrictEqual } from 'node:util';
import { OPEN_STATES } from '@storage/rules';
import { notify } from '../notifications/notify';

// What a tenant relies on to reach their things, by the notification that tells of a change.
const ACCESS_FACTS = {
  address_changed: ({ address, lat, lon }) => [address, lat, lon],
  access_hours_changed: ({ accessHours }) =>
    new Set(accessHours.map(({ weekday, from, to }) => `${weekday} ${from} ${to}`)),
};

export async function notifyOfAccessChanges(tx, before, after, createdAt) {
  const types = Object.entries(ACCESS_FACTS)
    .filter(([, factOf]) => !isDeepStrictEqual(factOf(before), factOf(after)))
    .map(([type]) => type);
  if (types.length === 0) return;

  const bookings = await tx.booking.findMany({
    where: {
      listingId: after.id,
      state: { in: OPEN_STATES },
      tenant: { status: { not: 'deleted' } },
    },
    select: { id: true, tenantId: true },
  });
  await notify(
    tx,
    ...bookings.flatMap(({ id: bookingId, tenantId: userId }) =>
      types.map((type) => ({ userId, type, subject: after.title, bookingId, createdAt })),
    ),
  );
}
