import { deviceLocale } from './format';

const collator = new Intl.Collator(deviceLocale, { numeric: true });

/** One order for items on every screen, with "Box 2" before "Box 10". */
export const byName = (a, b) => collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);
