import { FACILITIES, listingChecks, SPACE_TYPES } from '@storage/rules';
import * as is from '../../http/replies';
import { PublicUser } from '../../users/dto/user.reply';

// A draft may lack anything, hence the nulls.
const listingFields = {
  id: is.id,
  hostId: is.id,
  title: is.orNull(is.text),
  description: is.text,
  type: is.orNull(is.oneOf(SPACE_TYPES)),
  town: is.orNull(is.text),
  address: is.orNull(is.text),
  lat: is.orNull(is.number),
  lon: is.orNull(is.number),
  isExactLocation: { ...is.flag, description: 'If not, the town and a snapped point stand in' },
  isPinApproximate: { ...is.flag, description: 'The point is only somewhere near the space' },
  timeZone: is.orNull(is.text),
  totalAreaM2: is.orNull(is.number),
  freeAreaM2: is.orNull(is.number),
  pricePerM2Month: is.orNull(is.amount),
  currency: is.orNull(is.text),
  facilities: is.listOf(is.oneOf(FACILITIES)),
  accessHours: listingChecks.accessHours.schema,
  mediaUrls: is.listOf(is.text),
  state: is.oneOf(['draft', 'active', 'paused', 'deleted']),
  ratingAvg: is.number,
  ratingCount: is.count,
  createdAt: is.instant,
  host: PublicUser,
};

export const Listing = is.defineReply('Listing', listingFields, {
  distanceKm: { ...is.number, description: 'In a search' },
  suspended: { ...is.flag, description: 'For the host and support' },
  missing: {
    ...is.listOf(is.shape({ field: is.text, code: is.text, message: is.text })),
    description: 'For the host and support: what stands in the way of publishing',
  },
});

export const SearchResults = is.pageOf(Listing, {
  currency: {
    ...is.orNull(is.text),
    description: 'The commonest among the nearest spaces, and so that of maxPrice',
  },
});
