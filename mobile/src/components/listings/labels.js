import { FACILITIES, isPhotoUrl, SPACE_TYPES } from '@storage/rules';
import { showMoney, showNumber } from '../../utils/format';

export const SPACE_TYPE_LOOKS = {
  basement: { label: 'Basement', icon: 'layers-outline' },
  garage: { label: 'Garage', icon: 'car-outline' },
  bedroom: { label: 'Bedroom', icon: 'bed-outline' },
  office: { label: 'Office', icon: 'briefcase-outline' },
  warehouse: { label: 'Warehouse', icon: 'business-outline' },
  other: { label: 'Other', icon: 'cube-outline' },
};

const FACILITY_LOOKS = {
  lock: { label: 'Lockable', icon: 'lock-closed-outline' },
  cctv: { label: 'CCTV', icon: 'videocam-outline' },
  dry: { label: 'Dry', icon: 'umbrella-outline' },
  heated: { label: 'Heated', icon: 'thermometer-outline' },
  ground_floor: { label: 'Ground floor', icon: 'walk-outline' },
  vehicle_access: { label: 'Vehicle access', icon: 'car-outline' },
};

export const SPACE_TYPE_OPTIONS = SPACE_TYPES.map((value) => ({
  value,
  ...SPACE_TYPE_LOOKS[value],
}));

export const FACILITY_OPTIONS = FACILITIES.map((value) => ({ value, ...FACILITY_LOOKS[value] }));

export const facilitiesOf = ({ facilities }) =>
  FACILITY_OPTIONS.filter(({ value }) => facilities.includes(value));

/** Monday first. `weekday` counts from Sunday, as in an access slot. */
export const WEEK = [
  { weekday: 1, name: 'Monday', short: 'Mon' },
  { weekday: 2, name: 'Tuesday', short: 'Tue' },
  { weekday: 3, name: 'Wednesday', short: 'Wed' },
  { weekday: 4, name: 'Thursday', short: 'Thu' },
  { weekday: 5, name: 'Friday', short: 'Fri' },
  { weekday: 6, name: 'Saturday', short: 'Sat' },
  { weekday: 0, name: 'Sunday', short: 'Sun' },
];

export const PRICE_UNIT = 'per m² a month';

export const showPrice = ({ pricePerM2Month, currency }) => showMoney(pricePerM2Month, currency);

export function showDistance(km) {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  return metres < 1000 ? `${metres} m` : `${showNumber(km)} km`;
}

export const coverPhotoOf = ({ mediaUrls }) => mediaUrls.find(isPhotoUrl);
