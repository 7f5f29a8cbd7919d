// Every notification is made here, and is written in the transaction that causes it.
import { NOTIFICATION_TYPES } from '@storage/rules';
import { v7 as newId } from 'uuid';

/** For the booking engine, which saves the row in its own statement. */
export function notificationRow(fields) {
  if (!NOTIFICATION_TYPES[fields.type]) throw new Error(`No notification is ${fields.type}`);
  return { id: newId(), ...fields };
}

export async function notify(tx, ...notifications) {
  await tx.notification.createMany({ data: notifications.map(notificationRow) });
  const userIds = notifications.map(({ userId }) => userId);
  await tx.$executeRaw`SELECT announce('notifications', id) FROM unnest(${userIds}::uuid[]) id`;
}
