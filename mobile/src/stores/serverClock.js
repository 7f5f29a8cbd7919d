import { createDeviceStore } from './persistedStore';

// Smaller differences are the reply's travel time, and not worth a redraw.
const TOLERANCE_MS = 2000;

export const useServerClock = createDeviceStore('clock', () => ({ offsetMs: 0 }));

/** The server's time, which decides every deadline. The last known offset holds offline. */
export const serverNow = () => new Date(Date.now() + useServerClock.getState().offsetMs);

export function noteServerTime(instant) {
  const offsetMs = Date.parse(instant) - Date.now();
  if (Math.abs(offsetMs - useServerClock.getState().offsetMs) > TOLERANCE_MS) {
    useServerClock.setState({ offsetMs });
  }
}
