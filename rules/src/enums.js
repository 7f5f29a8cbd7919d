export const ROLES = ['tenant', 'host'];
export const otherSide = (role) => (role === 'tenant' ? 'host' : 'tenant');

export const ID_STATUSES = ['none', 'pending', 'verified', 'failed'];
/** What support can set. Only its owner deletes an account. */
export const SETTABLE_USER_STATUSES = ['active', 'suspended'];

export const SPACE_TYPES = ['basement', 'garage', 'bedroom', 'office', 'warehouse', 'other'];
export const FACILITIES = ['lock', 'cctv', 'dry', 'heated', 'ground_floor', 'vehicle_access'];
export const LISTING_SORTS = ['cheapest', 'closest', 'best_value'];

/** States in which a booking takes up area and reveals the listing's address. */
export const RUNNING_STATES = ['accepted', 'active', 'ending'];
export const OPEN_STATES = ['requested', ...RUNNING_STATES];
export const NEVER_STORED_STATES = ['declined', 'cancelled', 'expired'];
export const CLOSED_STATES = ['ended', ...NEVER_STORED_STATES];
export const BOOKING_STATES = [...OPEN_STATES, ...CLOSED_STATES];

export const UNDECIDED_CLAIM_STATUSES = ['open', 'reviewing'];
export const CLAIM_STATUSES = [...UNDECIDED_CLAIM_STATUSES, 'approved', 'rejected'];
export const CLAIM_CAUSES = ['theft', 'water', 'fire', 'damage', 'other'];
