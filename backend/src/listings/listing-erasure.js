const PERSONAL_DATA = {
  description: '',
  address: null,
  lat: null,
  lon: null,
  publicLat: null,
  publicLon: null,
  cell: null,
  strip: null,
  accessHours: [],
  mediaUrls: [],
};

/** For account deletion. Title and town stay, since they name the other side's past bookings. */
export const deleteListingsOf = (tx, hostId) =>
  tx.listing.updateMany({ where: { hostId }, data: { ...PERSONAL_DATA, state: 'deleted' } });
