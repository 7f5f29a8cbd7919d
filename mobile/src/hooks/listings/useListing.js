import { useQuery } from '@tanstack/react-query';
import { startFromList } from '../../api/findListed';
import { fetchListing } from '../../api/listings';

export const useListing = (id) =>
  useQuery({
    queryKey: ['listing', id],
    queryFn: () => fetchListing(id),
    enabled: Boolean(id),
    ...startFromList(['listings'], (listing) => listing.id === id),
  });
