import { useRef, useState } from 'react';
import { showError } from '../device/toast';

/** While an async `onPress` runs, further presses are ignored. A rejection shows as a toast. */
export function useGuardedPress(onPress) {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function press() {
    if (isLocked.current) return;
    const result = onPress();
    if (!result?.then) return;
    isLocked.current = true;
    setIsRunning(true);
    await result.catch(showError);
    isLocked.current = false;
    setIsRunning(false);
  }

  return [press, isRunning];
}
