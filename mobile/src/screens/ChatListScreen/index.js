import { EmptyState, PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { useActiveRole } from '../../hooks/account/useMe';
import { useUnread } from '../../hooks/account/useNotifications';
import { useThreads } from '../../hooks/chat/useThreads';
import { openTab } from '../../services/navigationRef';
import { useChatOutbox } from '../../stores/chatOutbox';
import { ThreadRow } from './components/ThreadRow';

const FIRST_STEPS = {
  tenant: {
    message: 'Open a space and tap Message to ask its host.',
    action: { title: 'Find a space', onPress: () => openTab('Explore') },
  },
  host: {
    message: 'When someone asks about your space, it shows here.',
    action: { title: 'See my spaces', onPress: () => openTab('MySpaces') },
  },
};

export function ChatListScreen({ navigation }) {
  const query = useThreads();
  const role = useActiveRole();
  const unreadThreadIds = useUnread().threadIds;
  const outbox = useChatOutbox(({ messages }) => messages);
  // Opening a conversation starts its thread. It is listed once someone has written.
  const threads = query.items
    .map((thread) => ({
      ...thread,
      isUnread: unreadThreadIds.includes(thread.id),
      unsent: outbox.filter(({ threadId }) => threadId === thread.id),
    }))
    .filter(({ lastMessage, unsent }) => lastMessage || unsent.length > 0);

  return (
    <TabScreen title="Chat" scroll={false}>
      <PagedList
        query={query}
        items={threads}
        gap={8}
        empty={
          <EmptyState icon="chatbubbles-outline" title="No messages yet" {...FIRST_STEPS[role]} />
        }
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            onPress={() => navigation.navigate('Conversation', { threadId: item.id })}
          />
        )}
      />
    </TabScreen>
  );
}
