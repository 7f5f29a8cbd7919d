import { markRead } from './markRead';
import { useSession } from '../../stores/session';
import { isThreadShown } from '../chat';
import { navigationRef, openTab } from '../navigationRef';

const ACCESS_CHANGES = ['address_changed', 'access_hours_changed'];

function openMySpaces() {
  useSession.setState({ chosenRole: 'host' });
  // The host's tabs exist only after the next render.
  requestAnimationFrame(() => openTab('MySpaces'));
}

function subjectOf({ type, claimId, threadId, bookingId }) {
  if (type === 'email_changed') return ['Email'];
  if (type === 'payout_failed' || type === 'payout_account_changed') return ['PayoutAccount'];
  if (type.startsWith('id_')) return ['Verification'];
  if (claimId) return ['ClaimDetail', { claimId }];
  if (threadId) return ['Conversation', { threadId }];
  if (ACCESS_CHANGES.includes(type)) return ['BookingDetail', { bookingId, accessFirst: true }];
  if (bookingId) return ['BookingDetail', { bookingId }];
  return ['Notifications'];
}

export function openNotification(notification) {
  if (!notification.readAt) markRead([notification.id]);
  if (notification.type === 'listing_suspended') openMySpaces();
  else navigationRef.navigate(...subjectOf(notification));
}

/** No alert is needed while the conversation or claim that it is about is on screen. */
export function isAlreadyOnScreen({ threadId, claimId }) {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'ClaimDetail') return route.params.claimId === claimId;
  return Boolean(threadId) && isThreadShown(threadId);
}
