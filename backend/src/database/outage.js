// Socket errors, PostgreSQL's classes for connections and shutdowns, and Prisma's for the same.
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.|53300|P100[128]|P1017|P2028)$/;
// These come with no code, or with one that has other meanings too.
const OUTAGE_MESSAGE =
  /connection terminated|terminating connection|not queryable|when trying to connect|database system is|not currently accepting/i;

/** Whether the database was out of reach, so that the same request may work in a moment. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error?.code) || OUTAGE_MESSAGE.test(error?.message);
