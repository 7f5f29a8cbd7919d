import { NOTIFICATION_TOPICS, ratingAverage } from '@storage/rules';

/** What `presentOwnUser` needs beside the user's row. */
export const WITH_CARD = { include: { cards: { select: { id: true }, take: 1 } } };

/** What any signed-in user may know of another. */
export const presentPublicUser = (user) => ({
  id: user.id,
  displayName: user.displayName,
  photoUrl: user.photoUrl,
  idStatus: user.idStatus,
  isDeleted: user.status === 'deleted',
  ratingAvg: ratingAverage(user),
  ratingCount: user.ratingCount,
});

export const presentUserForSupport = (user) => ({
  ...presentPublicUser(user),
  email: user.email,
  roles: user.roles,
  payoutReady: user.payoutReady,
  status: user.status,
  createdAt: user.createdAt,
});

export const presentOwnUser = (user) => ({
  ...presentUserForSupport(user),
  authId: user.authId,
  emailConfirmed: user.emailConfirmed,
  hasPassword: Boolean(user.passwordHash),
  paymentCustomerId: user.paymentCustomerId,
  payoutAccountId: user.payoutAccountId,
  hasCard: user.cards.length > 0,
  notificationSettings: Object.fromEntries(
    NOTIFICATION_TOPICS.map((topic) => [topic, user.notificationSettings[topic] ?? true]),
  ),
});

export const presentRating = ({ fromUser, ...rating }) => ({
  ...rating,
  from: presentPublicUser(fromUser),
});
