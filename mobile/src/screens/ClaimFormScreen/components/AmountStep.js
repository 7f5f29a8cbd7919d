import { FieldError, MoneyField } from '../../../components/form';
import { ClaimFlags } from '../../../components/insurance/ClaimParts';
import { CoverageMeter } from '../../../components/insurance/Meters';
import { Button, Card, Column, Text, ValueRow } from '../../../components/ui';
import { showDate, showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';
import { FitToCoverage } from './FitToCoverage';
import { LineCard } from './LineCard';

function OneAmount({ form, steps }) {
  const styles = useStyles();
  const { booking, draft, lines, edit } = form;
  return (
    <>
      <MoneyField
        label="Amount"
        currency={booking.currency}
        hint="What the things are worth today, or what their repair costs."
        value={draft.amountText}
        error={steps.errors.amount}
        onChangeText={(amountText) => edit({ amountText })}
        onSubmitEditing={steps.next}
        style={styles.amount}
      />
      <FitToCoverage form={form} />
      {lines.length > 0 && (
        <Button
          pill
          variant="secondary"
          title="Give each item its own amount"
          onPress={() => edit({ hasOneAmount: false })}
          style={styles.shortcut}
        />
      )}
    </>
  );
}

// Whatever comes and goes with the total is below the lines, so that typing never moves its field.
function Lines({ form, steps: { errors } }) {
  return (
    <>
      <Text variant="small" tone="muted">
        Each amount starts at the recorded value. Change it to what the thing is worth today, or to
        what its repair costs.
      </Text>
      {form.lines.map((line) => (
        <LineCard key={line.id} line={line} form={form} errors={errors} />
      ))}
      <FieldError error={errors.amount ?? errors.lines} />
    </>
  );
}

function Availability({ form: { booking, coverage, available, claim, flags } }) {
  const money = (amount) => showMoney(amount, booking.currency);
  const isEarlierLimit = available < coverage.remaining;
  return (
    <Card>
      <ValueRow
        strong
        label="Available to claim"
        value={money(available)}
        hint={
          isEarlierLimit &&
          `On ${showDate(claim.incidentDate)} your limit was lower than it is now.`
        }
      />
      {!isEarlierLimit && available < coverage.limit && (
        <CoverageMeter coverage={coverage} currency={booking.currency} />
      )}
      {!isEarlierLimit && claim.amount > 0 && claim.amount <= available && (
        <ValueRow label="Left after this claim" value={money(available - claim.amount)} />
      )}
      <ClaimFlags flags={flags} />
    </Card>
  );
}

export function AmountStep({ form, steps }) {
  const Entry = form.isItemised ? Lines : OneAmount;
  return (
    <Column>
      <Entry form={form} steps={steps} />
      <Availability form={form} />
    </Column>
  );
}
