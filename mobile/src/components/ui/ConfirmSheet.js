import { useState } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

function OpenConfirmSheet({
  title,
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Not now',
  danger = false,
  disabled,
  disabledReason,
  onConfirm,
  onClose,
  children,
}) {
  const [failure, setFailure] = useState(null);

  async function confirm() {
    setFailure(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(error);
    }
  }

  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button
        title={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={confirm}
      />
      <Button title={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {Boolean(message) && <Text tone="neutral">{message}</Text>}
      {children}
    </Sheet>
  );
}

/** Waits for `onConfirm`, then closes. If that fails, it stays open and says why. */
export function ConfirmSheet({ visible, ...props }) {
  return visible ? <OpenConfirmSheet {...props} /> : null;
}
