import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { fetchMe } from '../../api/account';
import { useSession } from '../../stores/session';

export const MeContext = createContext(null);

export const useMeQuery = (options) => useQuery({ queryKey: ['me'], queryFn: fetchMe, ...options });

/** The signed-in user. Always present under the signed-in navigator. */
export const useMe = () => useContext(MeContext);

export function useActiveRole() {
  const { roles } = useMe();
  const chosenRole = useSession((state) => state.chosenRole);
  return roles.includes(chosenRole) ? chosenRole : roles[0];
}
