import { NOTIFICATION_TYPES } from '@storage/rules';

/**
 * SQL for the notifications of `select`, newest first. The person is the other side of the booking
 * or thread. Their name is never copied, so it goes when their account does.
 */
export const withPersonAndCurrency = (select) => `
  SELECT n.*, b.currency, person."displayName" AS "personName" FROM (${select}) n
  LEFT JOIN "Booking" b ON b.id = n."bookingId"
  LEFT JOIN "Thread" t ON t.id = n."threadId"
  LEFT JOIN "User" person ON person.id =
    coalesce(nullif(coalesce(b."tenantId", t."tenantId"), n."userId"), b."hostId", t."hostId")
  ORDER BY n.id DESC`;

export const presentNotification = ({ userId, mailDueAt, amount, ...notification }) => ({
  ...notification,
  ...NOTIFICATION_TYPES[notification.type],
  amount: amount === null ? null : Number(amount),
});
