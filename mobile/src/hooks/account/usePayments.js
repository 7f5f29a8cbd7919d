import { useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchCards,
  fetchDeletionWarning,
  fetchEarnings,
  fetchPayouts,
  removeCard,
  saveCard,
  savePayoutAccount,
} from '../../api/payments';
import { queryClient } from '../../api/queryClient';
import { usePagedQuery } from '../usePagedQuery';

export const useCards = () => usePagedQuery({ queryKey: ['cards'], fetchPage: fetchCards });
export const usePayouts = () =>
  usePagedQuery({ queryKey: ['payouts', 'list'], fetchPage: fetchPayouts });

export const useEarnings = (options) =>
  useQuery({ queryKey: ['payouts', 'summary'], queryFn: fetchEarnings, ...options });

/** Never a saved copy: what can't be undone is decided on the sums as they are now. */
export const useDeletionWarning = () =>
  useQuery({
    queryKey: ['payouts', 'open-sums'],
    queryFn: fetchDeletionWarning,
    gcTime: 0,
    meta: { persist: false },
  });

const refresh = (name) => queryClient.invalidateQueries({ queryKey: [name] });

export const refetchEarnings = () => refresh('payouts');

// A new card or account also moves the next try of all that is owed.
const CHANGED_QUERIES = ['me', 'cards', 'payouts', 'bookings'];

const usePaymentChange = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => Promise.all(CHANGED_QUERIES.map(refresh)) });

export const useSaveCard = () => usePaymentChange(saveCard);
export const useRemoveCard = () => usePaymentChange(removeCard);
export const useSavePayoutAccount = () => usePaymentChange(savePayoutAccount);
