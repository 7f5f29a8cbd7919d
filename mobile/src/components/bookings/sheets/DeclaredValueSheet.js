import { validateDeclaredValue } from '@storage/rules';
import { useState } from 'react';
import { showToast } from '../../../device/toast';
import { useNow } from '../../../hooks/useNow';
import { amountAsText, deviceLocale, readAmount } from '../../../utils/format';
import { MoneyField } from '../../form';
import { CoverageBar } from '../../insurance/CoverageBar';
import { describeNewValue } from '../../insurance/coverageWords';
import { ActionSheet } from './ActionSheet';

export function DeclaredValueSheet({ booking, onClose }) {
  const { currency, checkInAt } = booking;
  const now = useNow();
  const [text, setText] = useState(amountAsText(booking.declaredValue, currency));
  const { value: declaredValue } = readAmount(text, currency);
  const context = { booking, locale: deviceLocale };
  const problem = validateDeclaredValue({ declaredValue }, context).declaredValue;

  function announce(changed) {
    const { title, message } = describeNewValue(changed, now);
    showToast(title, { message });
  }

  return (
    <ActionSheet
      booking={booking}
      action="correct-value"
      body={{ declaredValue }}
      title="Declared value"
      message="It sets how much is insured, and doesn't change your rent. After check-in it can only rise, and the host is told."
      confirmLabel={checkInAt ? 'Raise value' : 'Save value'}
      disabled={Boolean(problem) || declaredValue === booking.declaredValue}
      onDone={announce}
      onClose={onClose}
    >
      <MoneyField
        label="What your things are worth"
        hint="Today, and not what they cost new."
        currency={currency}
        value={text}
        error={problem}
        onChangeText={setText}
      />
      <CoverageBar
        booking={booking}
        declaredValue={problem ? undefined : declaredValue}
        currency={currency}
      />
    </ActionSheet>
  );
}
