/** SQL for support's queue. A check with no recorded time counts from the account's start. */
export const VERIFICATION_QUEUE = {
  id_check: `
    SELECT u.id, coalesce(c."sentAt", u."createdAt") AS since
    FROM "User" u LEFT JOIN "IdCheck" c ON c."userId" = u.id WHERE u."idStatus" = 'pending'`,
};
