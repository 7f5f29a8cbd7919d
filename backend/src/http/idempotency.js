import { hash } from 'node:crypto';
import { conflict } from './refusals';

const emptied = (value) => (value && typeof value === 'object' ? {} : value);

/** A valid request holds only plain values and lists of them. An unchecked one may nest without end. */
function hashOf(request) {
  const fields = Object.keys(request).sort();
  const values = fields
    .map((field) => request[field])
    .map((value) => (Array.isArray(value) ? value.map(emptied) : emptied(value)));
  return hash('sha256', JSON.stringify([fields, values]));
}

/**
 * Creates once per key. A repeat fails on the key's unique index, or on a rule that the first
 * one used up, so the earlier row is only looked for after a failure.
 */
export async function createOnce({ key, request, create, findEarlier, replay }) {
  if (!key) return create({});
  const requestHash = hashOf(request);
  try {
    return await create({ idempotencyKey: key, requestHash });
  } catch (error) {
    const earlier = await findEarlier();
    if (!earlier) throw error;
    if (earlier.requestHash === requestHash) return replay(earlier);
    throw conflict('idempotency_key_reused', 'This was already sent with other details');
  }
}
