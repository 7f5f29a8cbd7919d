import { http } from './client';

export const searchListings = ({ facilities, ...search }, cursor) =>
  http.get('/listings', { ...search, facilities: facilities?.join(',') || undefined, cursor });

export const fetchListing = (id) => http.get(`/listings/${id}`);
export const fetchOwnListings = (cursor) => http.get('/listings/mine', { cursor });

export const createListing = (fields, idempotencyKey) =>
  http.post('/listings', fields, { headers: { 'Idempotency-Key': idempotencyKey } });
export const editListing = (id, changes) => http.patch(`/listings/${id}`, changes);
export const publishListing = (id) => http.post(`/listings/${id}/publish`);
export const pauseListing = (id) => http.post(`/listings/${id}/pause`);
export const deleteListing = (id) => http.delete(`/listings/${id}`);
