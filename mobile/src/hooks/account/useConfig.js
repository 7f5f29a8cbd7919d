import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../../api/account';

const UNKNOWN = { sandbox: false, socialProviders: [], operator: {}, demo: null };

export const useConfigQuery = () => useQuery({ queryKey: ['config'], queryFn: fetchConfig });

export function useConfig() {
  // Many parts read this. The root's own query keeps it fresh.
  const { data } = useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: Infinity });
  return data ?? UNKNOWN;
}
