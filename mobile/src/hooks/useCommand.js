import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import { fetchReceipt } from '../api/receipts';

/** Sends once more after a lost reply. The server answers a repeat as it answered the first. */
async function sendUntilAnswered(send) {
  try {
    return await send();
  } catch (first) {
    if (!first.mayHaveArrived) throw first;
    // "Too fast" answers the repeat, and says nothing of the first.
    return send().catch((second) => Promise.reject(second.isTemporary ? first : second));
  }
}

/**
 * A mutation that the server carries out once, however often it is sent.
 * - `send(input, key)` makes the call.
 * - `keyOf(input)` gives the key that a saved draft holds. Without it, an input keeps a key of its
 *   own until it is answered.
 * - `onEarlier(id, input)` stands in for the reply when the draft had arrived before it was edited.
 * Other options are those of `useMutation`. An error's `mayHaveArrived` means "not known yet".
 */
export function useCommand({ send, keyOf, onEarlier, ...options }) {
  const unanswered = useRef(null);

  function ownKeyOf(input) {
    const isRepeat = unanswered.current && isEqual(unanswered.current.input, input);
    if (!isRepeat) unanswered.current = { input, key: randomUUID() };
    return unanswered.current.key;
  }

  async function mutationFn(input) {
    const key = (keyOf ?? ownKeyOf)(input);
    try {
      const reply = await sendUntilAnswered(() => send(input, key));
      unanswered.current = null;
      return reply;
    } catch (error) {
      if (!error.isTemporary) unanswered.current = null;
      if (error.earlierId && onEarlier) return onEarlier(error.earlierId, input);
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn });
}

/**
 * The id of what the command with this key made or changed, once it is known to have arrived.
 * It asks at once, so also after a restart, and again whenever the server reports a change.
 */
export function useReceipt({ kind, key, enabled = true }) {
  const isAsking = enabled && Boolean(key);
  const { data } = useQuery({ ...receiptQuery(kind, key), enabled: isAsking });
  return (isAsking && data) || undefined;
}

export const receiptQuery = (kind, key) => ({
  queryKey: ['receipt', kind, key],
  queryFn: () => fetchReceipt(kind, key),
  meta: { persist: false },
});
