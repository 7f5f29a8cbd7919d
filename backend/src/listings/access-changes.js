import { isDeepStrictEqual } from 'node:util';
import { mergeAccessHours, OPEN_STATES, RUNNING_STATES } from '@storage/rules';
import { notify } from '../notifications/notify';

// What a tenant relies on to reach their things, by the notification that tells of a change.
const ACCESS_FACTS = {
  // A tenant who has only made a request can't see the address.
  address_changed: { factOf: ({ address, lat, lon }) => [address, lat, lon], told: RUNNING_STATES },
  access_hours_changed: {
    factOf: ({ accessHours }) => mergeAccessHours(accessHours),
    told: OPEN_STATES,
  },
};

export async function notifyOfAccessChanges(tx, before, after, createdAt) {
  const types = Object.entries(ACCESS_FACTS)
    .filter(([, { factOf }]) => !isDeepStrictEqual(factOf(before), factOf(after)))
    .map(([type]) => type);
  if (types.length === 0) return;

  const bookings = await tx.booking.findMany({
    where: {
      listingId: after.id,
      state: { in: OPEN_STATES },
      tenant: { status: { not: 'deleted' } },
    },
    select: { id: true, tenantId: true, state: true },
  });
  await notify(
    tx,
    ...bookings.flatMap(({ id: bookingId, tenantId: userId, state }) =>
      types
        .filter((type) => ACCESS_FACTS[type].told.includes(state))
        .map((type) => ({ userId, type, subject: after.title, bookingId, createdAt })),
    ),
  );
}
