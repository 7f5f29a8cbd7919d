import { once } from 'node:events';
import { signUp } from '../support/actors';
import { bodyOf } from '../support/client';
import { startServer } from '../support/server';

test('a full disk stops the embedded server with its reason, and loses nothing', async () => {
  const NODE_OPTIONS = `--require ${JSON.stringify(require.resolve('../support/fill-disk'))}`;
  const server = await startServer({ env: { DATABASE_URL: undefined, NODE_OPTIONS } });
  try {
    const client = await signUp(server);
    await bodyOf(client.patch('/me', { displayName: 'Saved' }));
    server.child.kill('SIGUSR2');
    await once(server.child, 'message');

    await expect(client.patch('/me', { displayName: 'Refused' })).rejects.toThrow();
    expect(await server.exited).toBe(1);
    expect(server.logs()).toContain('The disk of DATA_DIR is full');

    await server.start();
    expect((await bodyOf(client.get('/me'))).displayName).toBe('Saved');
  } finally {
    await server.stop();
  }
});
