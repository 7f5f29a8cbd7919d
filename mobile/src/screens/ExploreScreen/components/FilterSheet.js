import { searchChecks } from '@storage/rules';
import { useState } from 'react';
import { ChipGroup, MoneyField, TextField } from '../../../components/form';
import {
  FACILITY_OPTIONS,
  PRICE_UNIT,
  SPACE_TYPE_OPTIONS,
} from '../../../components/listings/labels';
import { Button, Fill, Row, Sheet } from '../../../components/ui';
import { DEFAULT_CURRENCY } from '../../../services/drafts/listingDrafts';
import { NO_FILTERS } from '../../../stores/exploreSearch';
import { amountAsText, areaAsText, readAmount, readArea } from '../../../utils/format';

export function FilterSheet({ search, currency: localCurrency, onApply, onClose }) {
  const { maxPrice, minArea } = search;
  const currency = maxPrice?.currency ?? localCurrency ?? DEFAULT_CURRENCY;
  const [priceText, setPriceText] = useState(
    maxPrice ? amountAsText(maxPrice.amount, currency) : '',
  );
  const [areaText, setAreaText] = useState(minArea ? areaAsText(minArea) : '');
  const [type, setType] = useState(search.type);
  const [facilities, setFacilities] = useState(search.facilities);

  const price = readAmount(priceText, currency);
  const area = readArea(areaText);
  const priceProblem = price.problem ?? searchChecks.maxPrice(price.value);
  const areaProblem = area.problem ?? searchChecks.minArea(area.value);

  const apply = () =>
    onApply({
      maxPrice: price.value === undefined ? null : { amount: price.value, currency },
      minArea: area.value ?? null,
      type,
      facilities,
    });

  const footer = (
    <Row>
      <Button title="Clear all" variant="secondary" onPress={() => onApply(NO_FILTERS)} />
      <Fill>
        <Button
          title="Show spaces"
          disabled={Boolean(priceProblem ?? areaProblem)}
          onPress={apply}
        />
      </Fill>
    </Row>
  );

  return (
    <Sheet visible title="Filters" footer={footer} onClose={onClose}>
      <MoneyField
        label="Max price"
        counter={PRICE_UNIT}
        placeholder="Any"
        currency={currency}
        value={priceText}
        error={priceProblem}
        onChangeText={setPriceText}
      />
      <TextField
        label="Min free area"
        placeholder="Any"
        inputMode="decimal"
        suffix="m²"
        value={areaText}
        error={areaProblem}
        onChangeText={setAreaText}
      />
      <ChipGroup
        clearable
        label="Type of space"
        options={SPACE_TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      <ChipGroup
        multiple
        label="Facilities"
        options={FACILITY_OPTIONS}
        value={facilities}
        onChange={setFacilities}
      />
    </Sheet>
  );
}
