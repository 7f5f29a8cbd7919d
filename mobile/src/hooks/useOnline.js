import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '../device/connectivity';

export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

/** A Button's `disabledReason` while offline, and nothing otherwise. */
export const useOfflineReason = () =>
  useOnline() ? undefined : "You're offline. Reconnect to continue.";
