import { ITEM_CATEGORIES, itemChecks } from '@storage/rules';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { changeItem, saveItem } from '../../services/inventory';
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

const toFields = (values, currency) => ({
  ...values,
  name: values.name.trim(),
  quantity: readQuantity(values.quantity),
  value: readAmount(values.value, currency).value,
});

/** The form holds text as typed. `fields` is the item that it describes. */
export function useItemForm(item, { id: bookingId, currency }) {
  const [initial] = useState(() => (item ? toValues(item, currency) : BLANK));
  const form = useForm(checksFor(currency), initial);
  const { values } = form;
  const fields = toFields(values, currency);

  /** Writes what was touched, and what the server had refused of it. */
  function save() {
    const isOnServer = item && (!item.problem || item.changed);
    if (!isOnServer) return saveItem({ ...item, ...fields, bookingId });
    const refused = item.problem ? item.changed : [];
    const changes = Object.entries(fields).filter(
      ([name, value]) => refused.includes(name) || !isEqual(value, item[name]),
    );
    const photosBefore = item.problem ? item.photosBefore : item.photoUrls;
    return changeItem({ ...item, photosBefore }, Object.fromEntries(changes));
  }

  return {
    ...form,
    fields,
    save,
    addedPhotos: values.photoUrls.filter((each) => !initial.photoUrls.includes(each)),
  };
}
