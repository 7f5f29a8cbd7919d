import { sendBookingAction } from '../../api/bookings';
import { queryClient } from '../../api/queryClient';
import { useCommand } from '../useCommand';
import { actionKey, noteDraftSent } from './arrivedDrafts';
import { bookingQuery, showBooking } from './bookingCache';

const reload = (id) =>
  Promise.all([
    queryClient.invalidateQueries(bookingQuery(id)),
    queryClient.invalidateQueries({ queryKey: ['bookings'] }),
  ]);

/** A command for one of a booking's `actions`. It takes the body and gives the new booking. */
export const useBookingAction = (id, action) =>
  useCommand({
    mutationKey: actionKey(action),
    send(body, key) {
      noteDraftSent(id, action, key);
      return sendBookingAction(id, action, body, key);
    },
    onSuccess: showBooking,
    // The booking is no longer as it was shown.
    onError: (error) => error.status === 409 && reload(id),
  });

/** Takes `{ declaredValue }`. */
export const useCorrectDeclaredValue = (id) => useBookingAction(id, 'correct-value');
