// The end of a booking's id is random, and short enough to read out to support.
import { problem, required } from './checks.js';

const TYPED = /^(?:BK)?([0-9A-F]{8})$/;

export const bookingReference = (id) => `BK-${id.slice(-8).toUpperCase()}`;

/** The end of the id that a typed reference names, whatever its case, spaces and dashes. */
export const idEndingOf = (typed) =>
  TYPED.exec(
    typed
      .toUpperCase()
      .replace(/[\s#\u2010-\u2015-]/g, '')
      .replace(/O/g, '0'),
  )?.[1].toLowerCase();

export const bookingReferenceCheck = required('Reference', { type: 'string' }, (value) =>
  typeof value === 'string' && idEndingOf(value)
    ? undefined
    : problem('invalid', 'A booking reference looks like BK-1A2B3C4D'),
);
