import { http } from './client';
import { withKey } from './receipts';

export const fetchClaim = (id) => http.get(`/claims/${id}`);

export const fetchClaims = ({ bookingId, role, limit, cursor }) =>
  http.get('/claims', { bookingId, role, limit, cursor });

/** The items and earlier claims that the rules check a new claim against. */
export const fetchClaimFacts = (bookingId) => http.get(`/bookings/${bookingId}/claim-facts`);

export const claimFactsQuery = (bookingId) => ({
  queryKey: ['claimFacts', bookingId],
  queryFn: () => fetchClaimFacts(bookingId),
});

export const postClaim = (bookingId, claim, key) =>
  http.post(`/bookings/${bookingId}/claims`, claim, withKey(key));

/** `action` is a name from a claim's `actions`. Resolves to the changed claim. */
export const postClaimAction = (id, action, body, key) =>
  http.post(`/claims/${id}/${action}`, body, withKey(key));

// Each resolves to a whole HTML page.
export const fetchStatement = (id) => http.get(`/bookings/${id}/documents/statement`);
export const fetchProofOfCover = (id) => http.get(`/bookings/${id}/documents/cover`);
export const fetchClaimFile = (id) => http.get(`/claims/${id}/document`);
