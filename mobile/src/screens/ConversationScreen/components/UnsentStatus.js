import { FieldError } from '../../../components/form';
import { Button, Row, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/useOnline';
import { dropMessage, retryMessage } from '../../../services/chat';
import { useUploadProgress } from '../../../stores/attachments';

export function UnsentStatus({ message: { clientId, attachmentId, problem } }) {
  const isOnline = useOnline();
  const progress = useUploadProgress((all) => all[attachmentId]);

  if (problem) {
    return (
      <>
        <FieldError error={`Not sent. ${problem}`} />
        <Row>
          <Button pill variant="secondary" title="Delete" onPress={() => dropMessage(clientId)} />
          <Button pill variant="secondary" title="Retry" onPress={() => retryMessage(clientId)} />
        </Row>
      </>
    );
  }

  const sending = progress === undefined ? 'Sending…' : `Uploading ${Math.round(progress * 100)}%`;
  return (
    <Row>
      <Text variant="caption" tone="muted">
        {isOnline ? sending : 'Sends when you reconnect'}
      </Text>
      {/* A long upload holds up the messages behind it. */}
      {progress !== undefined && (
        <Button pill variant="ghost" title="Cancel" onPress={() => dropMessage(clientId)} />
      )}
    </Row>
  );
}
