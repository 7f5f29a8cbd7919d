import {
  AREA_STEP_M2,
  bookableArea,
  currencyChoices,
  FEE_PERCENT,
  isPayableCurrency,
  priceBooking,
} from '@storage/rules';
import { MoneyField, SelectField, TextField } from '../../../components/form';
import { PRICE_UNIT } from '../../../components/listings/labels';
import { Card, Divider, ValueRow } from '../../../components/ui';
import { useConfig } from '../../../hooks/account/useConfig';
import { showArea, showMoney } from '../../../utils/format';

const currencyOptions = (current, limits) =>
  currencyChoices(current)
    .filter(({ code }) => code === current || isPayableCurrency(code, limits))
    .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

function EarningsPreview({ fields: { totalAreaM2, pricePerM2Month, currency } }) {
  const bookableM2 = bookableArea(totalAreaM2);
  const { monthlyPrice, feeAmount, hostPayout } = priceBooking(bookableM2, pricePerM2Month);
  const show = (amount) => showMoney(amount, currency);
  return (
    <Card>
      <ValueRow label={`With ${showArea(bookableM2)} booked`} value={show(monthlyPrice)} />
      <ValueRow label={`Service fee (${FEE_PERCENT}%)`} value={`−${show(feeAmount)}`} />
      <Divider />
      <ValueRow strong tone="success" label="You get each month" value={show(hostPayout)} />
    </Card>
  );
}

export function PriceStep({ draft, fields, problems, errors, change }) {
  const { paymentLimits } = useConfig();
  return (
    <>
      <TextField
        label="Total area"
        inputMode="decimal"
        suffix="m²"
        hint={`Tenants book part or all of it, in steps of ${showArea(AREA_STEP_M2)}.`}
        value={draft.areaText}
        error={errors.totalAreaM2}
        onChangeText={(areaText) => change({ areaText })}
      />
      <SelectField
        label="Currency"
        options={currencyOptions(draft.currency, paymentLimits)}
        value={draft.currency}
        error={errors.currency}
        onChange={(currency) => change({ currency })}
      />
      <MoneyField
        label="Price"
        counter={PRICE_UNIT}
        currency={draft.currency}
        value={draft.priceText}
        error={errors.pricePerM2Month}
        onChangeText={(priceText) => change({ priceText, currency: draft.currency })}
      />
      {!problems.totalAreaM2 && !problems.pricePerM2Month && <EarningsPreview fields={fields} />}
    </>
  );
}
