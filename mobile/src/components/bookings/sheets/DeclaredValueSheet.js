import { declaredValueCheck } from '@storage/rules';
import { useState } from 'react';
import { showToast } from '../../../device/toast';
import { amountAsText, readAmount } from '../../../utils/format';
import { MoneyField } from '../../form';
import { CoverageBar } from '../../insurance/CoverageBar';
import { ActionSheet } from './ActionSheet';

export function DeclaredValueSheet({ booking, onClose }) {
  const { currency } = booking;
  const [text, setText] = useState(amountAsText(booking.declaredValue, currency));
  const { value: declaredValue } = readAmount(text, currency);
  const problem = declaredValueCheck(declaredValue);

  return (
    <ActionSheet
      booking={booking}
      action="correct-value"
      body={{ declaredValue }}
      title="Declared value"
      message="It sets how much is insured, and doesn't change your rent. It is fixed at check-in."
      confirmLabel="Save value"
      disabled={Boolean(problem)}
      onDone={() => showToast('Declared value corrected')}
      onClose={onClose}
    >
      <MoneyField
        label="What your things are worth"
        currency={currency}
        value={text}
        error={problem}
        onChangeText={setText}
      />
      <CoverageBar declaredValue={problem ? undefined : declaredValue} currency={currency} />
    </ActionSheet>
  );
}
