import { createDeviceStore } from './persistedStore';

/** `userId` outlives an expired session: it says whose drafts and cached data the device holds. */
export const useSession = createDeviceStore(
  'session',
  () => ({ isSignedIn: false, userId: null, chosenRole: null }),
  { partialize: ({ userId, chosenRole }) => ({ userId, chosenRole }) },
);
