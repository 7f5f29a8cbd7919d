import { http } from './client';

export const fetchBooking = (id) => http.get(`/bookings/${id}`);

export const fetchBookings = ({ role, states, limit, cursor }) =>
  http.get('/bookings', { role, state: states?.join(','), limit, cursor });

export const requestBooking = (request, idempotencyKey) =>
  http.post('/bookings', request, { headers: { 'Idempotency-Key': idempotencyKey } });

/** `action` is a name from a booking's `actions`. Resolves to the changed booking. */
export function sendBookingAction(id, action, body = {}) {
  if (action === 'correct-value') return http.patch(`/bookings/${id}`, body);
  return http.post(`/bookings/${id}/${action === 'rate' ? 'ratings' : action}`, body);
}
