import { fetchRatings } from '../../api/account';
import { usePagedQuery } from '../usePagedQuery';

export const useRatings = (userId) =>
  usePagedQuery({
    queryKey: ['ratings', userId],
    fetchPage: (cursor) => fetchRatings(userId, cursor),
  });
