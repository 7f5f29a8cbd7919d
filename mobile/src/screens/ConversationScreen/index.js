import { QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { Text } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { partnerIn, useThread } from '../../hooks/chat/useThreads';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { useStyles } from './ConversationScreen.styles';

export function ConversationScreen({ route }) {
  const styles = useStyles();
  const me = useMe();
  const { query, thread } = useThread(route.params);

  if (!thread) {
    return (
      <Screen title="Conversation">
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const partner = partnerIn(thread, me);
  const obstacle =
    (partner.isDeleted && 'This person has deleted their account.') ||
    (me.status === 'suspended' && "You can't send messages while your account is suspended.");
  const footer = obstacle ? (
    <Text center variant="small" tone="muted">
      {obstacle}
    </Text>
  ) : (
    <Composer thread={thread} />
  );

  return (
    <Screen title={partner.displayName} scroll={false} footer={footer}>
      <Text center variant="caption" tone="muted" numberOfLines={1} style={styles.subject}>
        {thread.listingTitle}
      </Text>
      <MessageList key={thread.id} thread={thread} threadQuery={query} partner={partner} />
    </Screen>
  );
}
