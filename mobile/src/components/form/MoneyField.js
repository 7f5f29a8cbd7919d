import { readAmount, showMoney } from '../../utils/format';
import { TextField } from './TextField';

/** Holds the text as typed, and says how it was read. `readAmount` gives the number. */
export function MoneyField({ value, currency, error, hint, ...props }) {
  const { value: amount, problem } = readAmount(value, currency);
  const reading = amount !== undefined && `Read as ${showMoney(amount, currency)}`;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      value={value}
      suffix={currency}
      error={problem ?? error}
      hint={[reading, hint].filter(Boolean).join('\n')}
      {...props}
    />
  );
}
