import { useRef, useState } from 'react';

const MAX_SCALE = 8;
const WHOLE = { scale: 1, x: 0, y: 0 };

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

function gripOf({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinching and dragging on the view that gets `frameProps` give the `transform` of its content. */
export function useZoom() {
  const [{ scale, x, y }, setView] = useState(WHOLE);
  const frame = useRef({ width: 0, height: 0 });
  const lastGrip = useRef();

  function zoomBy(factor, right = 0, down = 0) {
    setView((view) => {
      const next = clamp(view.scale * factor, 1, MAX_SCALE);
      const shifted = (offset, by, length) => {
        const slack = ((next - 1) * length) / 2;
        return clamp((offset * next) / view.scale + by, -slack, slack);
      };
      const { width, height } = frame.current;
      return { scale: next, x: shifted(view.x, right, width), y: shifted(view.y, down, height) };
    });
  }

  function follow(event) {
    const [before, grip] = [lastGrip.current, gripOf(event)];
    lastGrip.current = grip;
    if (grip.fingers !== before.fingers) return;
    zoomBy(before.span > 0 ? grip.span / before.span : 1, grip.x - before.x, grip.y - before.y);
  }

  return {
    frameProps: {
      onLayout: ({ nativeEvent }) => void (frame.current = nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => void (lastGrip.current = gripOf(event)),
      onResponderMove: follow,
    },
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    canZoomIn: scale < MAX_SCALE,
    canZoomOut: scale > 1,
    zoomBy,
    reset: () => setView(WHOLE),
  };
}
