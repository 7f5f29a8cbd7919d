import { mockDevice } from '../support/device';
import { openAuthSessionAsync } from 'expo-web-browser';
import { obtainGatewayToken, obtainSignInProof } from '../../src/services/browserFlows';

const mockApp = 'storagemarketplace://';
const mockLink = async () => ({ url: 'https://provider.example/page?state=a%2Fb' });

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'secret',
  digestStringAsync: async () => 'hash',
}));
jest.mock('expo-auth-session', () => ({ makeRedirectUri: () => mockApp }));
jest.mock('../../src/api/account', () => ({ startSocialSignIn: () => mockLink() }));
jest.mock('../../src/api/payments', () => ({ fetchSetupPage: () => mockLink() }));

const returnWith = (query) =>
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: mockApp + query });

test("a provider's page hands its answer back through the app's scheme", async () => {
  mockDevice.serverUrl = 'https://storage.example';
  const signIn = () => obtainSignInProof({ id: 'town', name: 'Town ID' });
  returnWith('?token=tok%2F1');
  expect(await obtainGatewayToken('card')).toBe('tok/1');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith((await mockLink()).url, mockApp);

  returnWith('?code=once');
  expect(await signIn()).toEqual({ code: 'once', verifier: 'secret' });
  returnWith('?error=failed');
  await expect(signIn()).rejects.toThrow("Signing in with Town ID didn't work");
  returnWith('?error=cancelled');
  expect(await signIn()).toBeUndefined();
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  expect([await signIn(), await obtainGatewayToken('card')]).toEqual([undefined, null]);
});
