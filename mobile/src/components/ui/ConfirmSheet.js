import { useRef, useState } from 'react';
import { showError } from '../../device/toast';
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
  const [isUnderWay, setIsUnderWay] = useState(false);
  const isClosed = useRef(false);

  // Once only: by the time of a late answer, another sheet may have taken this one's place.
  function close() {
    if (!isClosed.current) onClose();
    isClosed.current = true;
  }

  async function confirm() {
    setFailure(null);
    setIsUnderWay(true);
    try {
      await onConfirm();
      close();
    } catch (error) {
      if (isClosed.current) showError(error);
      else setFailure(error);
    }
    setIsUnderWay(false);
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
      {/* What is on its way can't be called back, so nothing may offer to. */}
      <Button title={cancelLabel} variant="secondary" disabled={isUnderWay} onPress={close} />
    </>
  );

  return (
    <Sheet visible title={title} onClose={close} footer={footer}>
      {Boolean(message) && <Text tone="neutral">{message}</Text>}
      {children}
    </Sheet>
  );
}

/** Waits for `onConfirm`, then closes. If that fails, it stays open and says why. */
export function ConfirmSheet({ visible, ...props }) {
  return visible ? <OpenConfirmSheet {...props} /> : null;
}
