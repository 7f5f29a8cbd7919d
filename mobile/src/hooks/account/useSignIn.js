import { useMutation } from '@tanstack/react-query';
import { askForReset, finishSocialSignIn, logIn, register } from '../../api/account';
import { obtainSignInProof } from '../../services/browserFlows';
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
      const proof = await obtainSignInProof(provider);
      if (proof) await beginSession(await finishSocialSignIn(proof));
    },
  });

export const useAskForReset = () => useMutation({ mutationFn: askForReset });
