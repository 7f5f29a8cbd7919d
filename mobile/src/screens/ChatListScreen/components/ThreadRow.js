import { isPhotoUrl } from '@storage/rules';
import { isSameDay } from 'date-fns/isSameDay';
import { Avatar, Badge, Card, Fill, Row, Text } from '../../../components/ui';
import { useMe } from '../../../hooks/account/useMe';
import { partnerIn } from '../../../hooks/chat/useThreads';
import { serverNow } from '../../../stores/serverClock';
import { showCount, showDay, showTime } from '../../../utils/format';
import { useStyles } from '../ChatListScreen.styles';

const showWhen = (instant) => (isSameDay(instant, serverNow()) ? showTime : showDay)(instant);

function preview({ lastMessage, unsent }, me) {
  if (unsent.length > 0) return showCount(unsent.length, 'unsent message');
  const { text, mediaUrl, senderId } = lastMessage;
  const content = text ?? (isPhotoUrl(mediaUrl) ? 'Photo' : 'Video');
  return senderId === me.id ? `You: ${content}` : content;
}

export function ThreadRow({ thread, onPress }) {
  const styles = useStyles();
  const me = useMe();
  const partner = partnerIn(thread, me);
  return (
    <Card onPress={onPress} style={styles.row}>
      <Avatar user={partner} size={48} />
      <Fill>
        <Row spread>
          <Text variant="strong" numberOfLines={1}>
            {partner.displayName}
          </Text>
          {thread.lastMessageAt && (
            <Text variant="caption" tone="muted" style={styles.time}>
              {showWhen(thread.lastMessageAt)}
            </Text>
          )}
        </Row>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {thread.listingTitle}
        </Text>
        <Row spread>
          <Text variant="small" tone={thread.unsent.length ? 'warning' : 'muted'} numberOfLines={1}>
            {preview(thread, me)}
          </Text>
          {thread.isUnread && <Badge label="New" tone="accent" />}
        </Row>
      </Fill>
    </Card>
  );
}
