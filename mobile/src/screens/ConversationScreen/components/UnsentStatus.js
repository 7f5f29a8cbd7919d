import { FieldError } from '../../../components/form';
import { Button, Row, Text } from '../../../components/ui';
import { useUploadStatus } from '../../../hooks/useMedia';
import { useOnline } from '../../../hooks/useOnline';
import { dropMessage, retryMessage } from '../../../services/chat';

function describeWait({ status, progress }, isOnline) {
  if (status === 'preparing') return 'Preparing…';
  if (!isOnline) return 'Sends when you reconnect';
  return status === 'uploading' ? `Uploading ${Math.round(progress * 100)}%` : 'Sending…';
}

export function UnsentStatus({ message: { clientId, attachmentId, problem } }) {
  const isOnline = useOnline();
  const upload = useUploadStatus(attachmentId);
  const isUnusable = upload.status === 'unusable';
  const drop = () => dropMessage(clientId);

  if (problem || isUnusable) {
    return (
      <>
        <FieldError error={`Not sent. ${upload.message ?? problem}`} />
        <Row>
          <Button pill guarded variant="secondary" title="Delete" onPress={drop} />
          {!isUnusable && (
            <Button pill variant="secondary" title="Retry" onPress={() => retryMessage(clientId)} />
          )}
        </Row>
      </>
    );
  }

  return (
    <Row>
      <Text variant="caption" tone="muted">
        {describeWait(upload, isOnline)}
      </Text>
      <Button pill guarded variant="ghost" title="Cancel" onPress={drop} />
    </Row>
  );
}
