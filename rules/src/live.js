/** What a `changed` frame on the `/live` socket can name. */
export const LIVE_TOPICS = ['account', 'bookings', 'items', 'listings', 'notifications', 'threads'];

export const LIVE_LIMITS = { socketsPerUser: 20, frameBytes: 4096, beatSeconds: 30 };
