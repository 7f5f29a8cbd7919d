import { queryClient } from '../../api/queryClient';

export const messagesKey = (threadId) => ['messages', threadId];

/** Reloads from the newest message down, so that no gap is left however many were missed. */
export async function catchUp(threadId) {
  const queryKey = messagesKey(threadId);
  // A first load is not restarted by invalidating, and may have been answered too early.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function withMessage(history, message) {
  if (history.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return history;
  const [newest, ...older] = history.pages;
  const items = [message, ...newest.items].sort((a, b) => (a.id < b.id ? 1 : -1));
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

export function addToHistory(message) {
  const queryKey = messagesKey(message.threadId);
  queryClient.setQueryData(queryKey, (history) => history && withMessage(history, message));
  // A read that is under way would put back a history without this message.
  if (queryClient.isFetching({ queryKey }) > 0) catchUp(message.threadId);
}
