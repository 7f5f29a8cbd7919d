import { logOut } from '../api/account';
import { onUserGone } from '../api/client';
import { persistOptions, queryClient } from '../api/queryClient';
import { emptyUserStores, storesRestored } from '../stores/persistedStore';
import { useSession } from '../stores/session';
import { forgetAllMedia } from './media';
import { onOnlineChange } from '../device/connectivity';
import { hideToast } from '../device/toast';
import { currentTokens, dropTokens, loadTokens, saveTokens } from '../device/tokens';

export async function restoreSession() {
  // A keychain that can't be read, as after a restore from backup, means signing in again.
  const [tokens] = await Promise.all([loadTokens().catch(() => null), storesRestored()]);
  // The iOS keychain outlives the app, and browser tabs share storage, so the tokens may be another's.
  const { userId } = useSession.getState();
  const isLeftOver = tokens && (!userId || (tokens.userId ?? userId) !== userId);
  if (isLeftOver) await dropTokens();
  useSession.setState({ isSignedIn: Boolean(currentTokens()) });
}

async function eraseUserData() {
  useSession.setState({ userId: null, chosenRole: null });
  emptyUserStores();
  // A change that waits its turn would go out in the next user's name.
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
  await Promise.all([persistOptions.persister.removeClient(), forgetAllMedia()]);
}

/** Drafts left by an expired session are kept for the same user, and only for them. */
export async function beginSession({ user, ...tokens }) {
  if (useSession.getState().userId !== user.id) await eraseUserData();
  await saveTokens(tokens, user.id);
  queryClient.setQueryData(['me'], user);
  useSession.setState({ isSignedIn: true, userId: user.id });
}

/** Offline, the token waits in memory only: whoever uses the device next must not find it. */
function endOnServer(refreshToken) {
  logOut(refreshToken).catch(({ isTemporary }) => {
    if (!isTemporary) return;
    const stopWaiting = onOnlineChange((isOnline) => {
      if (!isOnline) return;
      stopWaiting();
      endOnServer(refreshToken);
    });
  });
}

export async function signOut() {
  const tokens = currentTokens();
  // An alert may name the user's space or claim.
  hideToast();
  useSession.setState({ isSignedIn: false });
  await dropTokens();
  await eraseUserData();
  if (tokens) endOnServer(tokens.refreshToken);
}

onUserGone(signOut);
