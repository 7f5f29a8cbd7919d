import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { SERVER_URL } from './serverUrl';

/** "Online" means that our server answers. */
export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(isOnline)` on each change. Returns the way to stop. */
export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export const recheckConnection = () => NetInfo.refresh();

export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 2000,
    // A lost connection shows sooner, on the live socket or the next request.
    reachabilityLongTimeout: 120_000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of network to an app in the background.
    if (state === 'active') recheckConnection();
  });

  // In Chromium, NetInfo follows navigator.connection only, and misses these two.
  if (Platform.OS === 'web') {
    window.addEventListener('online', recheckConnection);
    window.addEventListener('offline', recheckConnection);
  }
}
