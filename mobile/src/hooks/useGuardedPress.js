import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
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

// What a tap brings up may first need the server's answer.
const WATCH_MS = 1500;
// Longer than the gap in a double tap, and shorter than it takes to read a button and decide.
const HOLD_MS = 550;
// A finger doesn't land twice on the very same point.
const FINGER_RADIUS = 16;

const useLastTap = create(() => ({ tap: null }));

/** `control` is the ref of what was tapped. A key or a screen reader gives no point. */
export function noteTap(control, meaning, event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const point = x || y ? { x, y } : null;
  useLastTap.setState({ tap: { control, meaning, point, at: performance.now() } });
}

// A wheel brings a button under a resting pointer on purpose. A finger leaves its spot to scroll.
if (Platform.OS === 'web') {
  const forgetPoint = () => Object.assign(useLastTap.getState().tap ?? {}, { point: null });
  document.addEventListener('scroll', forgetPoint, { capture: true });
}

function liesUnder({ x, y }, view) {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return Math.max(left - x, x - right, top - y, y - bottom) < FINGER_RADIUS;
}

/**
 * `isHeld` for a moment when the control has come under the finger just after a tap: it appeared
 * there, moved there, or changed its `meaning`. Anywhere else on the screen it takes a tap at once.
 */
export function useSecondTapGuard({ meaning, enabled }) {
  const ref = useRef();
  const tap = useLastTap((last) => (enabled ? last.tap : null));
  const [isHeld, setIsHeld] = useState(false);

  useLayoutEffect(() => {
    if (!tap) return undefined;
    let frame, timer;
    const isNewUnderFinger = () =>
      tap.control === ref
        ? tap.meaning !== meaning
        : tap.point && ref.current && liesUnder(tap.point, ref.current);

    // No event tells a view that its ancestors have moved it.
    function watch() {
      if (performance.now() - tap.at > WATCH_MS) return;
      if (isNewUnderFinger()) {
        setIsHeld(true);
        timer = setTimeout(() => setIsHeld(false), HOLD_MS);
      } else {
        frame = requestAnimationFrame(watch);
      }
    }
    watch();

    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      setIsHeld(false);
    };
  }, [tap, meaning]);

  return { ref, isHeld };
}
