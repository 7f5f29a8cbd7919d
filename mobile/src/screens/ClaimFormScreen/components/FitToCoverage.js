import { useState } from 'react';
import { ChipGroup } from '../../../components/form';
import { Button, Column, ConfirmSheet, Divider, ValueRow } from '../../../components/ui';
import { shrinkToFit } from '../../../hooks/claims';
import { amountAsText, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';

const EVERY_LINE = 'all';
const LINES_OFFERED = 3;

function TrimSheet({ form: { booking, lines, claim, available, editLine }, onClose }) {
  const [chosen, setChosen] = useState(EVERY_LINE);
  const money = (amount) => showMoney(amount, booking.currency);
  const excess = claim.amount - available;
  const largest = lines
    .filter(({ amount }) => amount > excess)
    .sort((a, b) => b.amount - a.amount)
    .slice(0, LINES_OFFERED);
  const single = largest.find(({ id }) => id === chosen);
  const trimmed = single ? [single] : lines;
  const amounts = single
    ? [single.amount - excess]
    : shrinkToFit(
        lines.map(({ amount }) => amount),
        available,
      );

  const trim = () =>
    trimmed.forEach(({ id }, index) =>
      editLine(id, { amountText: amountAsText(amounts[index], booking.currency) }),
    );

  return (
    <ConfirmSheet
      visible
      title={`Take off ${money(excess)}`}
      message={`Your lines add up to ${money(claim.amount)}, and you can claim up to ${money(available)}.`}
      confirmLabel="Use these amounts"
      cancelLabel="Change them myself"
      onConfirm={trim}
      onClose={onClose}
    >
      <ChipGroup
        label="Take it from"
        options={[
          { value: EVERY_LINE, label: 'Every line' },
          ...largest.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={single?.id ?? EVERY_LINE}
        onChange={setChosen}
      />
      <Column gap={8}>
        {trimmed.map(({ id, name, amount }, index) => (
          <ValueRow key={id} label={name} value={`${money(amount)} → ${money(amounts[index])}`} />
        ))}
        <Divider />
        <ValueRow strong label="New total" value={money(available)} />
      </Column>
    </ConfirmSheet>
  );
}

export const canBeFitted = ({ problems, available, isItemised, lines }) =>
  problems.amount?.code === 'above_coverage' &&
  (isItemised
    ? available >= lines.length && lines.every(({ amount }) => amount > 0)
    : available > 0);

/** The only way in which a claim above the coverage gets lowered for the tenant. */
export function FitToCoverage({ form, isMainAction }) {
  const styles = useStyles();
  const [isTrimming, setIsTrimming] = useState(false);
  const { booking, available, isItemised, edit } = form;
  if (!canBeFitted(form)) return null;

  const most = showMoney(available, booking.currency);
  const action = isItemised
    ? { title: `Trim to ${most}`, onPress: () => setIsTrimming(true) }
    : {
        title: `Claim ${most} instead`,
        onPress: () => edit({ amountText: amountAsText(available, booking.currency) }),
      };
  const look = isMainAction
    ? { style: styles.mainAction }
    : { pill: true, variant: 'secondary', style: styles.shortcut };
  return (
    <>
      <Button {...look} {...action} />
      {isTrimming && <TrimSheet form={form} onClose={() => setIsTrimming(false)} />}
    </>
  );
}
