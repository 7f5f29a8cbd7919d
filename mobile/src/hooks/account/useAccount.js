import { useMutation, useQueryClient } from '@tanstack/react-query';
import { deleteMe, updateMe } from '../../api/account';
import { signOut } from '../../services/session';
import { useSession } from '../../stores/session';
import { useMe } from './useMe';

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    // One at a time, so that replies can't arrive out of order.
    scope: { id: 'me' },
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: ['me'] });
      queryClient.setQueryData(['me'], me);
    },
  });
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
