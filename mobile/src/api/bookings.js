import { http } from './client';
import { withKey } from './receipts';

export const fetchBooking = (id) => http.get(`/bookings/${id}`);

export const fetchBookings = ({ role, states, limit, cursor }) =>
  http.get('/bookings', { role, state: states?.join(','), limit, cursor });

export const fetchCheckEvent = (id, eventId) => http.get(`/bookings/${id}/check-events/${eventId}`);

export const requestBooking = (request, key) => http.post('/bookings', request, withKey(key));

const answering = (answer) => (proposalId) => ['post', `/proposals/${proposalId}/${answer}`];

/** Any other action is posted to its own name. */
const ROUTES = {
  'correct-value': () => ['patch', ''],
  rate: () => ['post', '/ratings'],
  propose: () => ['post', '/proposals'],
  'accept-proposal': answering('accept'),
  'decline-proposal': answering('decline'),
  'withdraw-proposal': answering('withdraw'),
};

/** `action` is a name from a booking's `actions`. Resolves to the changed booking. */
export function sendBookingAction(id, action, { proposalId, ...body } = {}, key) {
  const [method, path] = ROUTES[action]?.(proposalId) ?? ['post', `/${action}`];
  return http[method](`/bookings/${id}${path}`, body, withKey(key));
}
