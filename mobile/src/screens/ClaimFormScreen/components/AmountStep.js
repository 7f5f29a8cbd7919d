import { MoneyField } from '../../../components/form';
import { CoverageMeter } from '../../../components/insurance/CoverageMeter';
import { Button, Card, Column, ValueRow } from '../../../components/ui';
import { showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { ClaimTheMost } from './ClaimTheMost';

export function AmountStep({ form, steps }) {
  const styles = useStyles();
  const { booking, coverage, claim, amountText, itemsValue, edit } = form;
  const money = (amount) => showMoney(amount, booking.currency);
  const isSuggested = itemsValue > 0 && claim.amount === itemsValue;
  const canSuggest = itemsValue > 0 && itemsValue <= coverage.remaining && !isSuggested;
  const advice = form.problems.amount ? '' : ' Change it to match your loss.';

  return (
    <Column gap={16}>
      <MoneyField
        label="Amount"
        currency={booking.currency}
        hint={isSuggested && `The value of the items you picked.${advice}`}
        value={amountText}
        error={steps.errorOf('amount')}
        onChangeText={(text) => edit({ amountText: text })}
        onSubmitEditing={steps.next}
        style={styles.amount}
      />
      <ClaimTheMost form={form} />
      {canSuggest && (
        <Button
          pill
          variant="secondary"
          title={`Use the items' value, ${money(itemsValue)}`}
          onPress={() => edit({ amountText: null })}
          style={styles.shortcut}
        />
      )}
      <Card>
        <ValueRow strong label="Available to claim" value={money(coverage.remaining)} />
        {coverage.remaining < coverage.limit && (
          <CoverageMeter coverage={coverage} currency={booking.currency} />
        )}
        {claim.amount > 0 && claim.amount <= coverage.remaining && (
          <ValueRow
            label="Left after this claim"
            value={money(coverage.remaining - claim.amount)}
          />
        )}
      </Card>
    </Column>
  );
}
