import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { MediaViewer, Photo } from '../../../components/media';
import { Text, Touchable } from '../../../components/ui';
import { useMediaKind } from '../../../hooks/useMedia';
import { showTime } from '../../../utils/format';
import { useStyles } from '../ConversationScreen.styles';
import { UnsentStatus } from './UnsentStatus';

function MediaBubble({ source, sender }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isVideo = useMediaKind(source) === 'video';
  const label = `${isVideo ? 'Video' : 'Photo'} from ${sender}`;
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <Photo thumbnail source={source} style={styles.media} />
      </Touchable>
      <MediaViewer
        sources={[source]}
        index={isOpen ? 0 : null}
        label={label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export const MessageBubble = memo(function MessageBubble({ message, isMine, partner }) {
  const styles = useStyles();
  const sender = isMine ? 'you' : partner.displayName;
  const media = message.mediaUrl ?? message.attachmentId;

  return (
    <View style={[styles.message, isMine ? styles.mine : styles.theirs]}>
      {media && <MediaBubble source={media} sender={sender} />}
      {Boolean(message.text) && (
        <View
          role="group"
          aria-label={Platform.select({ web: `From ${sender}` })}
          style={[styles.bubble, isMine ? styles.myBubble : styles.theirBubble]}
        >
          <Text
            selectable
            aria-label={Platform.select({ native: `From ${sender}: ${message.text}` })}
            tone={isMine ? 'onFill' : 'text'}
          >
            {message.text}
          </Text>
        </View>
      )}
      {message.isUnsent ? (
        <UnsentStatus message={message} />
      ) : (
        <Text variant="caption" tone="muted">
          {showTime(message.createdAt)}
        </Text>
      )}
    </View>
  );
});
