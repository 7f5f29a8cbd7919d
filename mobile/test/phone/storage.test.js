import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistOptions, queryClient } from '../../src/api/queryClient';
import { beginSession, restoreSession } from '../../src/services/session';
import { loadTokens } from '../../src/device/tokens';
import { useSession } from '../../src/stores/session';

const { buster, persister } = persistOptions;

afterEach(() => queryClient.clear());

test("cached data beyond Android's 2 MB row is kept, and takes no room from drafts", async () => {
  const cache = { buster, timestamp: 1, clientState: 'x'.repeat(3 * 2 ** 20) };
  await persister.persistClient(cache);
  expect((await persister.restoreClient()).clientState).toHaveLength(3 * 2 ** 20);
  expect(await AsyncStorage.getAllKeys()).not.toContain('storage.queries');

  await persister.removeClient();
  expect(await persister.restoreClient()).toBeUndefined();
});

test('tokens stay in the keychain, and a new install does not sign in with them', async () => {
  await beginSession({ user: { id: 'tess' }, accessToken: 'secret-1', refreshToken: 'secret-2' });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(stored)).not.toContain('secret');

  useSession.setState(useSession.getInitialState());
  await restoreSession();
  expect(useSession.getState().isSignedIn).toBe(false);
  expect(await loadTokens()).toBeNull();
});
