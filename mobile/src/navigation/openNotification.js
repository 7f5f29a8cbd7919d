import { useSession } from '../stores/session';
import { navigationRef, openTab } from './navigationRef';

function openMySpaces() {
  useSession.setState({ chosenRole: 'host' });
  // The host's tabs exist only after the next render.
  requestAnimationFrame(() => openTab('MySpaces'));
}

function subjectOf({ type, claimId, threadId, bookingId }) {
  if (type === 'payout_failed') return ['PayoutAccount'];
  if (type.startsWith('id_')) return ['Verification'];
  if (claimId) return ['ClaimDetail', { claimId }];
  if (threadId) return ['Conversation', { threadId }];
  if (bookingId) return ['BookingDetail', { bookingId }];
  return ['Notifications'];
}

export function openNotification(notification) {
  if (notification.type === 'listing_suspended') openMySpaces();
  else navigationRef.navigate(...subjectOf(notification));
}

/** No alert is needed while the conversation or claim that it is about is on screen. */
export function isAlreadyOnScreen({ threadId, claimId }) {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'ClaimDetail') return route.params.claimId === claimId;
  if (!threadId || route?.name !== 'Conversation') return false;
  return (route.params.threadId ?? threadId) === threadId;
}
