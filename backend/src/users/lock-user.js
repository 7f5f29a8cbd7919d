import { conflict, notFound } from '../http/refusals';

/** Changes to one account take turns. → the user as they are once it is ours, or null. */
export async function lockUser(tx, id) {
  const [user] = await tx.$queryRaw`SELECT * FROM "User" WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  return user ?? null;
}

export async function lockUserForSupport(tx, id) {
  const user = await lockUser(tx, id);
  if (!user) throw notFound('User');
  if (user.status === 'deleted') throw conflict('user_deleted', 'This account was deleted');
  return user;
}
