import { ensureDeleted, http } from './client';

export const fetchCards = (cursor) => http.get('/payment-methods', { cursor });
export const saveCard = (token) => http.post('/payment-methods', { token });
export const removeCard = (id) => ensureDeleted(`/payment-methods/${id}`);

export const savePayoutAccount = (token) => http.post('/payout-account', { token });
export const fetchPayouts = (cursor) => http.get('/payouts', { cursor });
export const fetchEarnings = () => http.get('/earnings');
export const fetchDeletionWarning = () => http.get('/me/deletion');

export const fetchSetupPage = (kind, returnUrl) => http.get('/payment-setup', { kind, returnUrl });
