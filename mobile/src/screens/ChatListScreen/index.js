import { EmptyState, PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { useActiveRole } from '../../hooks/account/useMe';
import { useThreads } from '../../hooks/chat/useThreads';
import { openTab } from '../../services/navigationRef';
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
  const { query, threads } = useThreads();
  const role = useActiveRole();
  const open = ({ id, isStandIn, listingId, tenantId }) =>
    navigation.navigate('Conversation', isStandIn ? { listingId, tenantId } : { threadId: id });

  return (
    <TabScreen title="Chat" scroll={false}>
      <PagedList
        query={query}
        items={threads}
        gap={8}
        empty={
          <EmptyState icon="chatbubbles-outline" title="No messages yet" {...FIRST_STEPS[role]} />
        }
        renderItem={({ item }) => <ThreadRow thread={item} onPress={() => open(item)} />}
      />
    </TabScreen>
  );
}
