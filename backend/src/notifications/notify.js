// Every notification is made here, and is written in the transaction that causes it.
import { mailDelayMs, NOTIFICATION_TYPES, toIso, toMs } from '@storage/rules';
import { v7 as newId } from 'uuid';

/** For the booking engine, which saves the row in its own statement. */
export function notificationRow(fields) {
  if (!NOTIFICATION_TYPES[fields.type]) throw new Error(`No notification is ${fields.type}`);
  const delayMs = mailDelayMs(fields.type);
  const mailDueAt = delayMs === null ? null : toIso(toMs(fields.createdAt) + delayMs);
  return { id: newId(), ...fields, mailDueAt: fields.mailDueAt ?? mailDueAt };
}

export async function notify(tx, ...notifications) {
  await tx.notification.createMany({ data: notifications.map(notificationRow) });
  const userIds = notifications.map(({ userId }) => userId);
  await tx.$executeRaw`SELECT announce('notifications', id) FROM unnest(${userIds}::uuid[]) id`;
}

/** Takes the place of the thread's unread one, so that it alerts again but puts off no mail. */
export async function notifyOfMessage(tx, fields) {
  const where = { userId: fields.userId, threadId: fields.threadId, readAt: null };
  const unread = await tx.notification.findFirst({ where, select: { mailDueAt: true } });
  if (unread) await tx.notification.deleteMany({ where });
  await notify(tx, { ...fields, ...unread, type: 'message_received' });
}
