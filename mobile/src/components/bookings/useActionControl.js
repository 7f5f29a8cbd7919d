import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBookingAction } from '../../hooks/bookings';
import { useOfflineReason } from '../../hooks/useOnline';
import { showToast } from '../../device/toast';
import { showArea } from '../../utils/format';
import { actionLook } from './actionLooks';
import { showNextStep } from './bookingWords';
import { CancelSheet } from './sheets/CancelSheet';
import { DeclaredValueSheet } from './sheets/DeclaredValueSheet';
import { DeclineSheet } from './sheets/DeclineSheet';
import { NoticeSheet } from './sheets/NoticeSheet';
import { PaySheet } from './sheets/PaySheet';
import { RateSheet } from './sheets/RateSheet';

const SHEETS = {
  cancel: CancelSheet,
  'correct-value': DeclaredValueSheet,
  decline: DeclineSheet,
  notice: NoticeSheet,
  pay: PaySheet,
  rate: RateSheet,
};
const CHECK_KINDS = { 'check-in': 'in', 'check-out': 'out' };

function reportAcceptance(booking) {
  if (booking.state !== 'accepted') return showToast(showNextStep(booking), { tone: 'warning' });
  const message = `The first month is paid. ${showArea(booking.listing.freeAreaM2)} is still free.`;
  return showToast('Booking confirmed', { message });
}

/** What a button for `action` needs: its look, why it is unavailable, its press and its sheet. */
export function useActionControl(booking, action) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const offlineReason = useOfflineReason();
  const { mutateAsync: accept } = useBookingAction(booking.id, 'accept');
  const [isOpen, setIsOpen] = useState(false);
  const kind = CHECK_KINDS[action];
  const Sheet = SHEETS[action];

  function onPress() {
    if (kind) return navigation.navigate('Check', { bookingId: booking.id, kind });
    return Sheet ? setIsOpen(true) : accept().then(reportAcceptance);
  }

  return {
    ...actionLook(booking, action),
    // Cellars have no signal, so photos for a check can be taken offline and sent later.
    reason: booking.blockedActions[action]?.message ?? (kind ? undefined : offlineReason),
    onPress,
    // A sheet steps aside for a screen that it opens, and is back afterwards.
    sheet: isOpen && isFocused && <Sheet booking={booking} onClose={() => setIsOpen(false)} />,
  };
}
