import { FACILITIES, SPACE_TYPES } from '@storage/rules';

// Stored rows depend on these positions: add types and facilities only at the end of their lists.
const FIRST_FACILITY_BIT = 12;

/** A listing has a filter's type and facilities when it has all of the filter's bits. */
export const traitsOf = ({ type, facilities = [] }) =>
  facilities.reduce(
    (bits, facility) => bits | (1 << (FIRST_FACILITY_BIT + FACILITIES.indexOf(facility))),
    type ? 1 << SPACE_TYPES.indexOf(type) : 0,
  );
