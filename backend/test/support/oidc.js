import { fork } from 'node:child_process';
import { once } from 'node:events';

export const CLIENT_ID = 'storage-app';

export async function startOidcProvider(id) {
  const child = fork(require.resolve('./oidc-provider'), { execArgv: [] });
  const [issuer] = await once(child, 'message');
  return {
    setting: { id, name: `${id} ID`, issuer, clientId: CLIENT_ID },
    async idToken(claims) {
      child.send({ sub: 'ana', aud: CLIENT_ID, ...claims });
      return (await once(child, 'message'))[0];
    },
    stop: () => child.kill() && once(child, 'exit'),
  };
}
