import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useChatOutbox, waitingMessages } from '../../stores/chatOutbox';
import { isOnline, onOnlineChange } from '../../device/connectivity';
import { ThreadConnection } from './ThreadConnection';

const shown = create(() => ({ threadId: null }));

/** Keeps a thread live while it is on screen. Returns the way to stop. */
export function watchThread(threadId) {
  shown.setState({ threadId });
  return () => {
    if (shown.getState().threadId === threadId) shown.setState({ threadId: null });
  };
}

export const isThreadShown = (threadId) => shown.getState().threadId === threadId;

// In the background nobody is reading, and a new message should become a notification.
const threadBeingRead = () => focusManager.isFocused() && shown.getState().threadId;

function wantedThreadIds() {
  if (!isOnline()) return new Set();
  const withUnsent = waitingMessages().map(({ threadId }) => threadId);
  return new Set([threadBeingRead(), ...withUnsent].filter(Boolean));
}

/** Holds a socket for the thread on screen and for each with unsent messages, until stopped. */
export function runChatConnections() {
  const connections = new Map();

  function keepOnly(wanted) {
    const isSendOnly = (threadId) => threadId !== threadBeingRead();
    for (const [threadId, connection] of connections) {
      if (wanted.has(threadId) && connection.sendOnly === isSendOnly(threadId)) continue;
      connections.delete(threadId);
      connection.close();
    }
    for (const threadId of wanted) {
      if (!connections.has(threadId)) {
        const sendOnly = isSendOnly(threadId);
        connections.set(threadId, new ThreadConnection(threadId, { sendOnly }));
      }
      connections.get(threadId).sendNext();
    }
  }

  const update = () => keepOnly(wantedThreadIds());
  const subscriptions = [
    shown.subscribe(update),
    useChatOutbox.subscribe(update),
    focusManager.subscribe(update),
    onOnlineChange(update),
  ];
  update();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    keepOnly(new Set());
  };
}
