import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Screens stay mounted under the stack and in other tabs, so coming back must reload them. */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, refetch, isEnabled]);
}
