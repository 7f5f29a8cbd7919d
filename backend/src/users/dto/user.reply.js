import { ID_STATUSES, ROLES, SETTABLE_USER_STATUSES } from '@storage/rules';
import * as is from '../../http/replies';

const publicFields = {
  id: is.id,
  displayName: is.text,
  photoUrl: is.orNull(is.text),
  idStatus: is.oneOf(ID_STATUSES),
  isDeleted: is.flag,
  ratingAvg: is.number,
  ratingCount: is.count,
};

const supportFields = {
  ...publicFields,
  email: is.orNull(is.text),
  roles: is.listOf(is.oneOf(ROLES)),
  payoutReady: is.flag,
  status: is.oneOf([...SETTABLE_USER_STATUSES, 'deleted']),
  createdAt: is.instant,
};

export const PublicUser = is.defineReply('PublicUser', publicFields);

export const UserForSupport = is.defineReply('UserForSupport', supportFields);

export const User = is.defineReply('User', {
  ...supportFields,
  authId: is.text,
  emailConfirmed: is.flag,
  hasPassword: is.flag,
  paymentCustomerId: is.orNull(is.text),
  payoutAccountId: is.orNull(is.text),
  hasCard: is.flag,
  notificationSettings: is.mapOf(is.flag),
});

export const Session = is.defineReply('Session', {
  accessToken: is.text,
  refreshToken: is.text,
  user: User,
});

export const Rating = is.defineReply(
  'Rating',
  {
    id: is.id,
    bookingId: is.id,
    fromUserId: is.id,
    toUserId: is.id,
    stars: is.count,
    comment: is.text,
    createdAt: is.instant,
  },
  { from: PublicUser },
);
