import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchMessages } from '../../api/chat';
import { watchThread } from '../../services/chat';
import { messagesKey } from '../../services/chat/history';
import { useChatOutbox } from '../../stores/chatOutbox';
import { useMe } from '../account/useMe';
import { usePagedQuery } from '../usePagedQuery';

/** A thread's messages, newest first, kept live while the screen is in front. Unsent ones lead. */
export function useConversation({ id: threadId, isStandIn }) {
  const myId = useMe().id;
  const query = usePagedQuery({
    queryKey: messagesKey(threadId),
    fetchPage: (cursor) => fetchMessages(threadId, cursor),
    enabled: !isStandIn,
  });
  const queued = useChatOutbox(
    useShallow(({ messages }) => messages.filter((message) => message.threadId === threadId)),
  );
  useFocusEffect(
    useCallback(() => (isStandIn ? undefined : watchThread(threadId)), [threadId, isStandIn]),
  );

  const messages = useMemo(() => {
    // The history can hold a message whose acknowledgement is still on its way.
    const mine = query.items.filter(({ senderId }) => senderId === myId);
    const arrived = new Set(mine.map(({ clientId }) => clientId));
    const unsent = queued
      .filter(({ clientId }) => !arrived.has(clientId))
      .map((message) => ({ ...message, senderId: myId, isUnsent: true }));
    return [...unsent.reverse(), ...query.items];
  }, [query.items, queued, myId]);

  return { messages, query };
}
