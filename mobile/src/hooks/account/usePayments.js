import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  fetchCards,
  fetchPayouts,
  removeCard,
  saveCard,
  savePayoutAccount,
} from '../../api/payments';
import { usePagedQuery } from '../usePagedQuery';

export const useCards = () => usePagedQuery({ queryKey: ['cards'], fetchPage: fetchCards });
export const usePayouts = () => usePagedQuery({ queryKey: ['payouts'], fetchPage: fetchPayouts });

function usePaymentChange(mutationFn) {
  const queryClient = useQueryClient();
  const refresh = (name) => queryClient.invalidateQueries({ queryKey: [name] });
  return useMutation({ mutationFn, onSuccess: () => Promise.all(['me', 'cards'].map(refresh)) });
}

export const useSaveCard = () => usePaymentChange(saveCard);
export const useRemoveCard = () => usePaymentChange(removeCard);
export const useSavePayoutAccount = () => usePaymentChange(savePayoutAccount);
