import { notify } from '../notifications/notify';

const NOTIFICATION_BY_STATUS = { verified: 'id_verified', failed: 'id_failed' };

/** Sets a user's ID status. Anything but `pending` ends the check and deletes the document. */
export async function recordIdStatus(tx, userId, idStatus, now) {
  const { count } = await tx.user.updateMany({
    where: { id: userId, idStatus: { not: idStatus }, status: { not: 'deleted' } },
    data: { idStatus },
  });
  if (idStatus !== 'pending') await tx.idCheck.deleteMany({ where: { userId } });

  const type = NOTIFICATION_BY_STATUS[idStatus];
  if (type && count > 0) await notify(tx, { userId, type, createdAt: now });
}
