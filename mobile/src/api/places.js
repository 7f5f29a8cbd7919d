import { http } from './client';

/** Both give `{ lat, lon, address, precision }`, or a 404. */
export const geocode = (address) => http.get('/geocode', { q: address });
export const locateByNetwork = () => http.get('/geocode/network');
