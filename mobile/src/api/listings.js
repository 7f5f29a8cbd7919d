import { ensureDeleted, http } from './client';
import { withKey } from './receipts';

export const searchListings = ({ facilities, ...search }, cursor) =>
  http.get('/listings', { ...search, facilities: facilities?.join(',') || undefined, cursor });

export const fetchListing = (id) => http.get(`/listings/${id}`);
export const fetchOwnListings = (cursor) => http.get('/listings/mine', { cursor });

export const createListing = (fields, key) => http.post('/listings', fields, withKey(key));
export const editListing = (id, changes) => http.patch(`/listings/${id}`, changes);
export const publishListing = (id) => http.post(`/listings/${id}/publish`);
export const pauseListing = (id) => http.post(`/listings/${id}/pause`);
export const deleteListing = (id) => ensureDeleted(`/listings/${id}`);
