import { MAX_PHOTOS_PER_ITEM, totalValue } from '@storage/rules';
import { useState } from 'react';
import { MediaField, MoneyField, SelectField, TextField } from '../../../components/form';
import { categoryOptions } from '../../../components/inventory/categories';
import { Fill, MenuCard, Row, SwitchRow } from '../../../components/ui';
import { showMoney } from '../../../utils/format';

function valueHint({ fields, isValid }, currency) {
  if (!isValid || fields.quantity === 1)
    return 'What one of them is worth today, not its price new.';
  return `All ${fields.quantity} together: ${showMoney(totalValue([fields]), currency)}`;
}

export function ItemFields({ form, currency, isNew }) {
  const { values, set, textProps } = form;
  const [categories] = useState(() => categoryOptions(values.category));
  return (
    <>
      <TextField label="Name" placeholder="Winter clothes" {...textProps('name')} />
      <Row align="flex-start" gap={12}>
        <Fill style={{ flex: 3 }}>
          <SelectField
            label="Category"
            options={categories}
            value={values.category}
            onChange={(category) => set('category', category)}
          />
        </Fill>
        <Fill style={{ flex: 2 }}>
          <TextField label="Quantity" inputMode="numeric" {...textProps('quantity')} />
        </Fill>
      </Row>
      <MoneyField
        label="Value per unit"
        currency={currency}
        hint={valueHint(form, currency)}
        {...textProps('value')}
      />
      <MediaField
        optional
        label="Photos"
        max={MAX_PHOTOS_PER_ITEM}
        value={values.photoUrls}
        onChange={(photoUrls) => set('photoUrls', photoUrls)}
      />
      {!isNew && (
        <MenuCard>
          <SwitchRow
            icon="exit-outline"
            title="Retrieved"
            subtitle="You have taken it out of storage"
            value={values.retrieved}
            onChange={(retrieved) => set('retrieved', retrieved)}
          />
        </MenuCard>
      )}
    </>
  );
}
