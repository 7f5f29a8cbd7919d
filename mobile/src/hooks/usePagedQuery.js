import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** An infinite query over a `{ items, nextCursor }` route, with the pages joined as `items`. */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
