import { View } from 'react-native';
import { ChipGroup, FieldError, MoneyField, TextField } from '../../../components/form';
import { ClaimFlags, ThingRow } from '../../../components/insurance/ClaimParts';
import { Card, IconButton, Row } from '../../../components/ui';
import { showMoney } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';

const LOSS_OPTIONS = [
  { value: 'lost', label: 'Lost or ruined' },
  { value: 'repair', label: 'Repairable' },
];

export function LineCard({ line, form: { booking, editLine, removeLine }, errors }) {
  const styles = useStyles();
  const { id, item, name, path, quantity, loss } = line;
  const edit = (changes) => editLine(id, changes);
  const isCountable = item?.quantity !== 1 || quantity !== 1;
  const amountLabel = loss === 'repair' ? 'Repair cost' : 'Amount';

  return (
    <Card label={name} style={styles.item}>
      <ThingRow
        photo={line.checkInPhotoUrls[0]}
        name={name}
        detail={
          item &&
          `Recorded: ${showMoney(item.value, booking.currency)}${item.quantity > 1 ? ' each' : ''}`
        }
      >
        <IconButton
          guarded
          icon="close"
          tone="muted"
          label={`Remove ${name}`}
          onPress={() => removeLine(id)}
        />
      </ThingRow>
      <FieldError error={errors[`${path}.itemId`]} />
      <ChipGroup
        hideLabel
        label={`What happened to ${name}`}
        options={LOSS_OPTIONS}
        value={loss}
        onChange={(chosen) => edit({ loss: chosen })}
      />
      <Row wrap gap={12} align="flex-start">
        {isCountable && (
          <View style={styles.quantityField}>
            <TextField
              label="How many"
              aria-label={`How many: ${name}`}
              inputMode="numeric"
              selectTextOnFocus
              suffix={item && `of ${item.quantity}`}
              value={line.quantityText}
              error={errors[`${path}.quantity`]}
              onChangeText={(quantityText) => edit({ quantityText })}
            />
          </View>
        )}
        <View style={styles.amountField}>
          <MoneyField
            label={quantity > 1 ? `${amountLabel} for all ${quantity}` : amountLabel}
            aria-label={`${amountLabel}: ${name}`}
            currency={booking.currency}
            selectTextOnFocus
            value={line.amountText}
            error={errors[`${path}.amount`]}
            onChangeText={(amountText) => edit({ amountText })}
          />
        </View>
      </Row>
      <ClaimFlags flags={line.flags} />
    </Card>
  );
}
