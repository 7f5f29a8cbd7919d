import { useEffect } from 'react';
import { resumeUploads } from '../services/media/uploads';
import { useOnline } from './useOnline';

/** Offline too, since a photo may still wait to be converted. */
export function useUploadResumer() {
  const isOnline = useOnline();
  useEffect(resumeUploads, [isOnline]);
}
