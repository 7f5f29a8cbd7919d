import { findProblems, hasProblems, pointChecks } from '@storage/rules';

// The app gives up after 15 s, so it still gets our own answer.
const TIMEOUT_MS = 8000;
// Nominatim ranks streets from 26 and houses at 30. Only a house needs no adjusting of the pin.
const HOUSE_RANK = 28;

/** The best match on the operator's Nominatim server, or undefined. Throws if it can't answer. */
export async function askNominatim(baseUrl, address) {
  const url = new URL(`${baseUrl.replace(/\/+$/, '')}/search`);
  url.search = new URLSearchParams({ q: address, format: 'jsonv2', limit: 1 });
  const response = await fetch(url, {
    headers: { 'User-Agent': 'storage-marketplace' },
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);
  const [match] = await response.json();
  if (!match) return undefined;
  const point = { lat: parseFloat(match.lat), lon: parseFloat(match.lon) };
  if (hasProblems(findProblems(pointChecks, point))) throw new Error('Nominatim sent no point');
  const precision = match.place_rank >= HOUSE_RANK ? 'address' : 'town';
  return { ...point, address: match.display_name, precision };
}
