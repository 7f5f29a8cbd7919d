import { useMutation } from '@tanstack/react-query';
import { logIn, logInWithProvider, register } from '../../api/account';
import { obtainIdToken } from '../../services/browserFlows';
import { beginSession } from '../../services/session';

export const useSignIn = () =>
  useMutation({
    mutationFn: async ({ isNew, email, password }) => {
      const credentials = { email: email.trim(), password };
      await beginSession(await (isNew ? register(credentials) : logIn(credentials)));
    },
    // The variables hold a password.
    gcTime: 0,
  });

export const useSocialSignIn = () =>
  useMutation({
    mutationFn: async (provider) => {
      const idToken = await obtainIdToken(provider);
      if (idToken) await beginSession(await logInWithProvider({ provider: provider.id, idToken }));
    },
  });
