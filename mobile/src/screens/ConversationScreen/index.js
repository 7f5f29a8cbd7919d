import { QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { Button, Notice, Row, Text } from '../../components/ui';
import { useMe } from '../../hooks/account/useMe';
import { partnerIn, useThread } from '../../hooks/chat/useThreads';
import { copyText } from '../../services/documents';
import { setDraft, useChatOutbox } from '../../stores/chatOutbox';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { useStyles } from './ConversationScreen.styles';

/** Stands where the message box was, and keeps what had been typed into it in view. */
function CannotWrite({ threadId, reason }) {
  const draft = useChatOutbox(({ drafts }) => drafts[threadId]?.trim());
  const discard = () => setDraft(threadId, '');
  return (
    <>
      {Boolean(draft) && (
        <Notice tone="neutral" icon="document-text" title="Not sent">
          <Text selectable variant="small" numberOfLines={6}>
            {draft}
          </Text>
          <Row wrap>
            <Button pill variant="secondary" title="Copy text" onPress={() => copyText(draft)} />
            <Button pill guarded variant="secondary" title="Discard" onPress={discard} />
          </Row>
        </Notice>
      )}
      <Text center variant="small" tone="muted">
        {reason}
      </Text>
    </>
  );
}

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
    <CannotWrite threadId={thread.id} reason={obstacle} />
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
