import { http } from './client';

/** The request config that names a command, so that the server carries it out once. */
export const withKey = (key) => ({ headers: { 'Idempotency-Key': key } });

/** The id of the listing, booking or claim that the command made or changed, or null. */
export const fetchReceipt = async (kind, key) => (await http.get('/receipts', { kind, key })).id;
