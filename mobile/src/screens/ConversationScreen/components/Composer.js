import { messageChecks } from '@storage/rules';
import { Platform, TextInput } from 'react-native';
import { FieldError } from '../../../components/form';
import { IconButton, Row } from '../../../components/ui';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { queueMessage } from '../../../services/chat';
import { setDraft, useChatOutbox } from '../../../stores/chatOutbox';
import { useTheme } from '../../../theme';
import { useStyles } from '../ConversationScreen.styles';

const FILES_AT_ONCE = 10;

export function Composer({ thread }) {
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const draft = useChatOutbox(({ drafts }) => drafts[thread.id] ?? '');
  const standIn = thread.isStandIn ? thread : undefined;
  const queue = (content) => queueMessage(thread.id, { ...content, standIn });
  const picker = useFilePicker({
    key: 'chat',
    allowVideo: true,
    limit: FILES_AT_ONCE,
    onAdd: (ids) => ids.forEach((attachmentId) => queue({ attachmentId })),
  });
  const text = draft.trim();
  const textProblem = text && messageChecks.text(text);

  function type(typed) {
    picker.setProblem(undefined);
    setDraft(thread.id, typed);
  }

  function send() {
    queue({ text });
    type('');
  }

  return (
    <>
      <FieldError error={textProblem || picker.problem} />
      <Row gap={0} align="flex-end" style={styles.composer}>
        <IconButton
          icon="camera-outline"
          label="Take photo"
          onPress={() => void picker.pick({ source: 'camera' })}
        />
        <IconButton
          icon="images-outline"
          label="Send a photo or video"
          onPress={() => void picker.pick({ source: 'library' })}
        />
        <TextInput
          multiline
          rows={Platform.select({ web: 1 })}
          aria-label="Write a message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          keyboardAppearance={themeName}
          value={draft}
          onChangeText={type}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!text || Boolean(textProblem)}
          onPress={send}
        />
      </Row>
    </>
  );
}
