import { LIVE_LIMITS, LIVE_TOPICS } from '@storage/rules';
import { queryClient } from '../api/queryClient';
import { openSocket } from '../api/socket';
import { isOnline, onOnlineChange, recheckConnection } from '../device/connectivity';
import { backoffMs } from '../utils/backoff';

const SILENCE_MS = LIVE_LIMITS.beatSeconds * 1500;
// One step on the server is often several changes.
const GATHER_MS = 100;

/** topic → the first word of each query key that it makes stale. */
const STALE_BY_TOPIC = {
  account: ['me', 'cards', 'ratings', 'booking', 'bookings', 'payouts', 'listing', 'listings'],
  bookings: [
    'booking',
    'bookings',
    'claim',
    'claims',
    'claimFacts',
    'payouts',
    'listing',
    'listings',
    'notifications',
    'receipt',
  ],
  items: ['items', 'claimFacts'],
  listings: ['listing', 'listings', 'booking', 'bookings', 'receipt'],
  notifications: ['notifications', 'booking'],
  threads: ['threads'],
};

const listeners = new Set();

/** Calls `listener(staleNames)` after each change on the server. Returns the way to stop. */
export function onServerChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function reload(topics) {
  const stale = topics.flatMap((topic) => STALE_BY_TOPIC[topic] ?? []);
  // Search results are not the user's own, and must not move while they are read.
  const predicate = ({ queryKey: [name, kind] }) => stale.includes(name) && kind !== 'search';
  // A first load is never restarted, though it may have been read before the change.
  for (const { state, promise, queryKey } of queryClient.getQueryCache().findAll({ predicate })) {
    if (state.data !== undefined || state.fetchStatus !== 'fetching') continue;
    promise.then(
      () => queryClient.invalidateQueries({ queryKey, exact: true }),
      () => {},
    );
  }
  queryClient.invalidateQueries({ predicate });
  listeners.forEach((listener) => listener(stale));
}

/** Holds the one socket on which the server says what changed. Returns the way to stop. */
export function followServerChanges() {
  const changed = new Set();
  let socket, timer, gathering;
  let failures = 0;

  function close() {
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
  }

  function reconnectLater() {
    close();
    failures += 1;
    timer = setTimeout(connect, backoffMs(failures));
    recheckConnection();
  }

  function expectFrame() {
    clearTimeout(timer);
    timer = setTimeout(reconnectLater, SILENCE_MS);
  }

  function receive({ event, data }) {
    expectFrame();
    if (event === 'ready') failures = 0;
    const topics = { ready: LIVE_TOPICS, changed: [data.topic] }[event];
    if (!topics) return;
    topics.forEach((topic) => changed.add(topic));
    gathering ??= setTimeout(() => {
      gathering = undefined;
      reload([...changed]);
      changed.clear();
    }, GATHER_MS);
  }

  function connect() {
    close();
    if (!isOnline()) return;
    socket = openSocket('/live', { onFrame: receive, onLost: reconnectLater });
    expectFrame();
  }

  const stopWatching = onOnlineChange(connect);
  connect();
  return () => {
    stopWatching();
    clearTimeout(gathering);
    close();
  };
}
