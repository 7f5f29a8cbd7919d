import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import {
  askToConfirmEmail,
  changeEmail,
  changePassword,
  deleteMe,
  updateMe,
} from '../../api/account';
import { signOut } from '../../services/session';
import { useSession } from '../../stores/session';
import { useMe } from './useMe';

function useChangeOfMe(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    // One at a time, so that replies can't arrive out of order.
    scope: { id: 'me' },
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: ['me'] });
      queryClient.setQueryData(['me'], me);
    },
  });
}

export const useUpdateMe = () => useChangeOfMe({ mutationKey: ['me'], mutationFn: updateMe });

// The variables of these two hold a password.
export const useChangeEmail = () => useChangeOfMe({ mutationFn: changeEmail, gcTime: 0 });
export const useChangePassword = () => useMutation({ mutationFn: changePassword, gcTime: 0 });

export const useAskToConfirmEmail = () => useMutation({ mutationFn: askToConfirmEmail });

/** As they will be once the changes under way are saved. */
export function useNotificationSettings() {
  const underWay = useMutationState({
    filters: { mutationKey: ['me'], status: 'pending' },
    select: ({ state }) => state.variables.notificationSettings,
  });
  return Object.assign({}, useMe().notificationSettings, ...underWay);
}

/** The first switch to a role adds it to the account. Later ones work offline. */
export function useSwitchRole() {
  const { roles } = useMe();
  const update = useUpdateMe();
  return async (role) => {
    if (!roles.includes(role)) await update.mutateAsync({ roles: [...roles, role] });
    useSession.setState({ chosenRole: role });
  };
}

export const useDeleteAccount = () => useMutation({ mutationFn: deleteMe, onSuccess: signOut });
