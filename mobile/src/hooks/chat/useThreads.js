import { useQuery } from '@tanstack/react-query';
import { fetchThread, fetchThreads, openThread } from '../../api/chat';
import { startFromList } from '../../api/findListed';
import { useMe } from '../account/useMe';
import { usePagedQuery } from '../usePagedQuery';

const THREADS_KEY = ['threads'];

export const partnerIn = (thread, me) => (thread.tenantId === me.id ? thread.host : thread.tenant);

export function useThreads() {
  return usePagedQuery({
    queryKey: THREADS_KEY,
    fetchPage: fetchThreads,
  });
}

/** By its id, or by listing and tenant, which starts it. The list's copy serves offline. */
export function useThread({ threadId, listingId, tenantId }) {
  const me = useMe();
  const isWanted = (thread) =>
    threadId
      ? thread.id === threadId
      : thread.listingId === listingId && thread.tenantId === (tenantId ?? me.id);

  return useQuery({
    queryKey: ['thread', { threadId, listingId, tenantId }],
    queryFn: () => (threadId ? fetchThread(threadId) : openThread({ listingId, tenantId })),
    ...startFromList(THREADS_KEY, isWanted),
  });
}
