import { http } from './client';

/** The likeliest place, with its `alternatives` and `districts`, or a 404. `near` is optional. */
export const geocode = (address, near) =>
  http.get('/geocode', { q: address, lat: near?.lat, lon: near?.lon });

export const locateByNetwork = () => http.get('/geocode/network');
