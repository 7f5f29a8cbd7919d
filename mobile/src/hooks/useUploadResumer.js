import { useEffect } from 'react';
import { resumeUploads } from '../services/media/uploads';
import { useOnline } from './useOnline';

export function useUploadResumer() {
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) resumeUploads();
  }, [isOnline]);
}
