import { useQuery } from '@tanstack/react-query';
import { fetchThread, fetchThreads } from '../../api/chat';
import { findListed, startFromList } from '../../api/findListed';
import { queryClient } from '../../api/queryClient';
import { standInIdOf, startThread } from '../../services/chat';
import { useChatOutbox } from '../../stores/chatOutbox';
import { useMe } from '../account/useMe';
import { useUnread } from '../account/useNotifications';
import { usePagedQuery } from '../usePagedQuery';

const THREADS_KEY = ['threads'];

export const partnerIn = (thread, me) => (thread.tenantId === me.id ? thread.host : thread.tenant);

/** Opening a conversation starts its thread. It is listed once someone has written. */
export function useThreads() {
  const query = usePagedQuery({ queryKey: THREADS_KEY, fetchPage: fetchThreads });
  const unreadIds = useUnread().threadIds;
  const outbox = useChatOutbox(({ messages }) => messages);
  const standIns = new Map(outbox.map(({ threadId, standIn }) => [threadId, standIn]));

  const threads = [...standIns.values(), ...query.items]
    .filter(Boolean)
    .map((thread) => ({
      ...thread,
      isUnread: unreadIds.includes(thread.id),
      unsent: outbox.filter(({ threadId }) => threadId === thread.id),
    }))
    .filter(({ lastMessage, unsent }) => lastMessage || unsent.length > 0);
  return { query, threads };
}

/** As much of a thread as its saved booking or listing tells, which is enough to write to it. */
function standInFor(pair, me) {
  const id = standInIdOf(pair);
  const isOfPair = (booking) => booking && standInIdOf(booking) === id;
  const opened = queryClient.getQueriesData({ queryKey: ['booking'] }).map(([, data]) => data);
  const booking = opened.find(isOfPair) ?? findListed(['bookings'], isOfPair)?.item;
  const listing = booking?.listing ?? queryClient.getQueryData(['listing', pair.listingId]);
  const { tenant = me, host = listing?.host } = booking ?? {};
  return host && { ...pair, id, isStandIn: true, listingTitle: listing.title, tenant, host };
}

/** By its id, or by listing and tenant, which starts it. Offline, the list's copy or a stand-in. */
export function useThread({ threadId, listingId, tenantId }) {
  const me = useMe();
  const pair = { listingId, tenantId: tenantId ?? me.id };
  const key = threadId ?? standInIdOf(pair);
  const query = useQuery({
    queryKey: ['thread', key],
    queryFn: () => (threadId ? fetchThread(threadId) : startThread(pair)),
    ...startFromList(THREADS_KEY, (thread) => [thread.id, standInIdOf(thread)].includes(key)),
  });
  const writtenTo = useChatOutbox(
    ({ messages }) => messages.find((message) => message.threadId === key)?.standIn,
  );
  const mayStart = !threadId && (!query.error || query.error.isTemporary);
  return { query, thread: query.data ?? writtenTo ?? (mayStart && standInFor(pair, me)) };
}
