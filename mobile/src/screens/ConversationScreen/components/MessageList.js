import { isSameDay } from 'date-fns/isSameDay';
import { FlatList, View } from 'react-native';
import { EmptyState, Loading, QueryPlaceholder, StaleBanner } from '../../../components/data';
import { Text } from '../../../components/ui';
import { useConversation } from '../../../hooks/chat/useConversation';
import { useOnline } from '../../../hooks/useOnline';
import { showDay } from '../../../utils/format';
import { useStyles } from '../ConversationScreen.styles';
import { MessageBubble } from './MessageBubble';

const NOT_SAVED = {
  tone: 'warning',
  icon: 'cloud-offline-outline',
  title: "You're offline",
  message: 'You can still write. It is sent, and earlier messages load, when you reconnect.',
};

// The same before and after sending, so that a bubble stays in place.
const keyOf = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const opensDay = (message, earlier) =>
  !message.isUnsent && !(earlier && isSameDay(message.createdAt, earlier.createdAt));

export function MessageList({ thread, threadQuery, partner }) {
  const styles = useStyles();
  const isOnline = useOnline();
  const { messages, query } = useConversation(thread);

  if (messages.length === 0) {
    if (!query.data && !isOnline) return <EmptyState {...NOT_SAVED} />;
    if (!query.data) return <QueryPlaceholder query={thread.isStandIn ? threadQuery : query} />;
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="No messages yet"
        message={`Write to ${partner.displayName}, or send a photo or video.`}
      />
    );
  }

  function loadOlder() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  const renderMessage = ({ item, index }) => (
    <View>
      {opensDay(item, messages[index + 1]) && (
        <Text center variant="caption" tone="muted" style={styles.day}>
          {showDay(item.createdAt)}
        </Text>
      )}
      <MessageBubble message={item} isMine={item.senderId !== partner.id} partner={partner} />
    </View>
  );

  return (
    <>
      <StaleBanner query={query} style={styles.banner} />
      <FlatList
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={messages}
        keyExtractor={keyOf}
        renderItem={renderMessage}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadOlder}
        ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
        contentContainerStyle={styles.list}
      />
    </>
  );
}
