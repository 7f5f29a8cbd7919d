import { useEffect, useState } from 'react';
import { FieldError } from '../../../components/form';
import { Button, Row, Text } from '../../../components/ui';
import { useUploadStatus } from '../../../hooks/useMedia';
import { useOnline } from '../../../hooks/useOnline';
import { dropMessage, retryMessage } from '../../../services/chat';

// Most messages are confirmed sooner, and a button would only flash.
const SLOW_MS = 1500;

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
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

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
      {(isSlow || !isOnline || upload.status !== 'done') && (
        <Button pill guarded variant="ghost" title="Cancel" onPress={drop} />
      )}
    </Row>
  );
}
