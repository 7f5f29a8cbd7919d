import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useTheme } from '../../theme';
import { Notice } from '../ui';
import { EmptyState } from './EmptyState';

const retryAction = (query) => ({ title: 'Try again', onPress: () => query.refetch() });

export const isGone = (query) => query.error?.status === 404;

export function Loading() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.accent}
      style={{ flexGrow: 1, padding: 32 }}
    />
  );
}

/** Stands in for a query that has no data to show. `gone` words the empty state of a 404. */
export function QueryPlaceholder({ query, gone }) {
  const isOnline = useOnline();
  if (isGone(query)) {
    return (
      <EmptyState
        tone="neutral"
        icon="eye-off-outline"
        title="This is no longer available"
        message="It was deleted or taken down."
        {...gone}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-offline-outline"
        title="You're offline"
        message="This isn't saved on your device yet. It loads when you reconnect."
      />
    );
  }
  if (!query.isError) return <Loading />;
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title="This didn't load"
      message={query.error.message}
      action={retryAction(query)}
    />
  );
}

/** Says so when the data on screen is the saved copy. */
export function StaleBanner({ query, style }) {
  if (!useOnline()) {
    const message = "You're offline. This is the saved copy.";
    return <Notice tone="warning" icon="cloud-offline" message={message} style={style} />;
  }
  if (!query.isError) return null;
  const message = "Couldn't refresh. This is the saved copy.";
  return <Notice tone="warning" message={message} action={retryAction(query)} style={style} />;
}

export function QueryView({ query, gone, children }) {
  useRefetchOnFocus(query);
  if (query.data === undefined || isGone(query))
    return <QueryPlaceholder query={query} gone={gone} />;
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}
