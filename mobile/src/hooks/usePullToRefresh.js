import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { isOnline } from '../device/connectivity';
import { useTheme } from '../theme';

/** A list's `refreshControl`. It spins for the user's own pull, not for background reloads. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setIsRefreshing(true);
    // Offline, a query waits for the connection, and the spinner would never stop.
    await (isOnline() && onRefresh());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accentFill]}
    />
  );
}
