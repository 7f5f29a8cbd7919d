import { http } from './client';

export const fetchClaim = (id) => http.get(`/claims/${id}`);

export const fetchClaims = ({ bookingId, role, limit, cursor }) =>
  http.get('/claims', { bookingId, role, limit, cursor });

export const postClaim = (bookingId, claim, idempotencyKey) =>
  http.post(`/bookings/${bookingId}/claims`, claim, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });

export const postEvidence = (id, evidence) => http.post(`/claims/${id}/evidence`, evidence);

export const postWithdrawal = (id) => http.post(`/claims/${id}/withdraw`, {});
