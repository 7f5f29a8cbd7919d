import {
  amountToText,
  areaToText,
  formatDate,
  formatInstant,
  formatMoney,
  fromPickerDate,
  parseAmount,
  parseArea,
  toMs,
} from '@storage/rules';
import { lightFormat } from 'date-fns/lightFormat';
import { getLocales } from 'expo-localization';

export const deviceLocale = getLocales()[0].languageTag;

const numberFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });
const areaFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 2 });

export const showMoney = (amount, currency) => formatMoney(amount, currency, deviceLocale);
export const showNumber = (number) => numberFormat.format(number);
export const showArea = (areaM2) => `${areaFormat.format(areaM2)}\u00a0m²`;
export const showCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

// Dates sit in English sentences, some from the server, so all read "6 Jan 2027" on any phone.
export const showDate = formatDate;
export const showZone = (timeZone) => timeZone.replaceAll('_', ' ');

// Instants show in the device's time zone.
export const showDay = (instant) => formatDate(fromPickerDate(toMs(instant)));
export const showTime = (instant) => lightFormat(toMs(instant), 'HH:mm');
export const showMoment = (instant) => formatInstant(instant);

// Typed text gives { value } or { problem }, and {} while the field is blank.
export const readAmount = (text, currency) =>
  text.trim() ? parseAmount(text, currency, deviceLocale) : {};
export const readArea = (text) => (text.trim() ? parseArea(text, deviceLocale) : {});

/** The text to put in a money field so that it reads back as `amount`. */
export const amountAsText = (amount, currency) => amountToText(amount, currency, deviceLocale);

export const areaAsText = (areaM2) => areaToText(areaM2, deviceLocale);
