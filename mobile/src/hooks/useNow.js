import { useEffect, useMemo, useState } from 'react';
import { useServerClock } from '../stores/serverClock';

const TICK_MS = 30_000;

/** The server's time as a Date, renewed at each tick and when the server's clock jumps. */
export function useNow() {
  const offsetMs = useServerClock((state) => state.offsetMs);
  const [deviceMs, setDeviceMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => new Date(deviceMs + offsetMs), [deviceMs, offsetMs]);
}
