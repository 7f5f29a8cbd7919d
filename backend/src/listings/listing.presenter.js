import { freeArea, publishBlockers, ratingAverage } from '@storage/rules';
import { presentPublicUser } from '../users/user.presenter';

/** What anyone may see: the town and the snapped point stand in for the address. */
export const presentPublicListing = (listing) => ({
  id: listing.id,
  hostId: listing.hostId,
  title: listing.title,
  description: listing.description,
  type: listing.type,
  town: listing.town,
  address: listing.town,
  lat: listing.publicLat,
  lon: listing.publicLon,
  isExactLocation: false,
  isPinApproximate: listing.isPinApproximate,
  timeZone: listing.timeZone,
  totalAreaM2: listing.totalAreaM2,
  freeAreaM2: listing.totalAreaM2 === null ? null : freeArea(listing),
  pricePerM2Month: listing.pricePerM2Month,
  currency: listing.currency,
  facilities: listing.facilities,
  accessHours: listing.accessHours,
  mediaUrls: listing.mediaUrls,
  state: listing.state,
  ratingAvg: ratingAverage(listing),
  ratingCount: listing.ratingCount,
  createdAt: listing.createdAt,
  host: presentPublicUser(listing.host),
});

export const presentExactListing = (listing) => ({
  ...presentPublicListing(listing),
  address: listing.address,
  lat: listing.lat,
  lon: listing.lon,
  isExactLocation: true,
});

export const presentOwnListing = (listing) => ({
  ...presentExactListing(listing),
  suspended: listing.suspendedAt !== null,
  missing: publishBlockers(listing, listing.host),
});
