import { lazy, Suspense } from 'react';
import { Loading } from '../data';

export const isMapAvailable = true;

// The map library is a megabyte of script, so it loads when a map is first shown.
const BrowserMap = lazy(async () => ({ default: (await import('./BrowserMap')).BrowserMap }));

export function MapSurface(props) {
  return (
    <Suspense fallback={<Loading />}>
      <BrowserMap {...props} />
    </Suspense>
  );
}
