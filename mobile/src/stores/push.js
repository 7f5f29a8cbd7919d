import { randomUUID } from 'expo-crypto';
import { createUserStore } from './persistedStore';

/** `newestId` is null before the first look at the list, and '' if the list was empty. */
export const usePushState = createUserStore('push', () => ({ deviceToken: null, newestId: null }));

export function deviceToken() {
  if (!usePushState.getState().deviceToken) usePushState.setState({ deviceToken: randomUUID() });
  return usePushState.getState().deviceToken;
}
