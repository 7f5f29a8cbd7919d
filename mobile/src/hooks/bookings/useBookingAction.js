import { useMutation } from '@tanstack/react-query';
import { fetchBooking, sendBookingAction } from '../../api/bookings';
import { showBooking } from './bookingCache';

const isSubmittedIn = (booking, state) =>
  booking.role === 'tenant' && booking.state === state && Boolean(booking.submittedAt);

/** Whether the booking is already as the action would leave it. */
const IS_DONE = {
  accept: (booking) => Boolean(booking.hostAcceptedAt),
  decline: (booking) => booking.state === 'declined',
  cancel: (booking) => booking.state === 'cancelled',
  pay: (booking) => booking.payments.every(({ status }) => status !== 'failed'),
  'correct-value': (booking, { declaredValue }) => booking.declaredValue === declaredValue,
  'check-in': (booking) => Boolean(booking.checkInAt) || isSubmittedIn(booking, 'accepted'),
  'check-out': (booking) => Boolean(booking.checkOutAt) || isSubmittedIn(booking, 'ending'),
  'send-back': (booking) => Boolean(booking.sentBackAt) && !booking.submittedAt,
  notice: (booking, { endDate }) => booking.state === 'ending' && booking.endDate === endDate,
  rate: (booking) => booking.blockedActions.rate?.code === 'already_rated',
};

/** After a lost reply, or a refusal of a repeat, the booking itself tells what happened. */
async function recover(error, { id, action, body }) {
  if (!error.isTemporary && error.status !== 409) throw error;
  const booking = await fetchBooking(id).catch(() => Promise.reject(error));
  if (IS_DONE[action](booking, body)) return booking;
  await showBooking(booking);
  throw error;
}

/** A mutation for one of a booking's `actions`. It takes the body and gives the new booking. */
export function useBookingAction(id, action) {
  return useMutation({
    mutationFn: (body) =>
      sendBookingAction(id, action, body).catch((error) => recover(error, { id, action, body })),
    onSuccess: showBooking,
  });
}

/** Takes `{ declaredValue }`. */
export const useCorrectDeclaredValue = (id) => useBookingAction(id, 'correct-value');
