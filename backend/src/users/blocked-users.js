export const BLOCKED_CHANNEL = 'user_blocked';

/** Every server process hears this when the transaction commits, and checks the user's sockets. */
export const announceBlocked = (tx, userId) =>
  tx.$executeRaw`SELECT pg_notify(${BLOCKED_CHANNEL}, ${userId})`;
