import { supportClient } from './actors';
import { bodyOf, clientFor } from './client';

/** Newest first. */
export const mailTo = async (server, to) =>
  (await bodyOf(supportClient(server).get('/sandbox/mail').query({ to, limit: 100 }))).items;

export const newestLink = async (server, to) =>
  new URL((await mailTo(server, to)).flatMap(({ text }) => text.match(/^http\S+$/m) ?? [])[0]);

export async function confirmEmail({ server, user }, email = user.email) {
  await clientFor(server)
    .get((await newestLink(server, email)).pathname)
    .expect(200);
}

export async function resetTokenOf({ server, user }) {
  await bodyOf(clientFor(server).post('/auth/password-reset', { email: user.email }));
  return (await newestLink(server, user.email)).searchParams.get('token');
}
