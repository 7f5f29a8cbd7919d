import { ITEM_CATEGORIES, itemChecks } from '@storage/rules';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { amountAsText, readAmount } from '../../utils/format';

const BLANK = {
  name: '',
  category: ITEM_CATEGORIES[0],
  quantity: '1',
  value: '',
  photoUrls: [],
  retrieved: false,
};

const toValues = ({ name, category, quantity, value, photoUrls, retrieved }, currency) => ({
  name,
  category,
  quantity: String(quantity),
  value: amountAsText(value, currency),
  photoUrls,
  retrieved,
});

/** Anything but digits stays text, for the check to refuse. */
function readQuantity(text) {
  const digits = text.replace(/\s/g, '');
  if (!digits) return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : text;
}

const checksFor = (currency) => ({
  name: itemChecks.name,
  quantity: (text) => itemChecks.quantity(readQuantity(text)),
  value(text) {
    const { value, problem } = readAmount(text, currency);
    return problem ?? itemChecks.value(value);
  },
});

/** The form holds text as typed. `fields` is the item that it describes. */
export function useItemForm(item, currency) {
  const [initial] = useState(() => (item ? toValues(item, currency) : BLANK));
  const form = useForm(checksFor(currency), initial);
  const { values } = form;
  return {
    ...form,
    fields: {
      ...values,
      name: values.name.trim(),
      quantity: readQuantity(values.quantity),
      value: readAmount(values.value, currency).value,
    },
    addedPhotos: values.photoUrls.filter((each) => !initial.photoUrls.includes(each)),
  };
}
