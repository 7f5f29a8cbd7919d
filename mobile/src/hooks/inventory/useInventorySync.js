import { useEffect } from 'react';
import { discardSentPhotos, startInventorySync } from '../../services/inventory';
import { useOnline } from '../useOnline';

export function useInventorySync() {
  const isOnline = useOnline();
  useEffect(discardSentPhotos, []);
  useEffect(() => {
    if (isOnline) startInventorySync();
  }, [isOnline]);
}
