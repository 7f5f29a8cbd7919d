import { NOTIFICATION_TONES, NOTIFICATION_TOPICS, NOTIFICATION_TYPES } from '@storage/rules';
import * as is from '../../http/replies';

export const Notification = is.defineReply('Notification', {
  id: is.id,
  type: is.oneOf(Object.keys(NOTIFICATION_TYPES)),
  topic: is.oneOf(NOTIFICATION_TOPICS),
  title: is.text,
  tone: is.oneOf(NOTIFICATION_TONES),
  subject: is.orNull(is.text),
  personName: is.orNull(is.text),
  amount: is.orNull(is.amount),
  currency: is.orNull(is.text),
  bookingId: is.orNull(is.id),
  claimId: is.orNull(is.id),
  threadId: is.orNull(is.id),
  readAt: is.orNull(is.instant),
  createdAt: is.instant,
});

export const Unread = is.shape({ count: is.count, threadIds: is.listOf(is.id) });

export const MarkedRead = is.shape({ count: is.count });

export const Device = is.shape({ token: is.text, platform: is.text });
