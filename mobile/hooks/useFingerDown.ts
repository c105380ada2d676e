import { useEffect, useRef, useState } from 'react';

/** Between two swipes, or two tries at a tap, her finger is still over the list. */
const lingerMs = 1200;

/** Whether she is touching a list or has just done so. Spread the handlers on the list's parts. */
export function useFingerDown() {
  const [down, setDown] = useState(false);
  const holds = useRef(new Set<string>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = (kind: string) => () => {
    clearTimeout(timer.current);
    holds.current.add(kind);
    setDown(true);
  };
  const release = (kind: string) => () => {
    if (holds.current.delete(kind) && holds.current.size === 0) {
      timer.current = setTimeout(() => setDown(false), lingerMs);
    }
  };

  // A scroll cancels the touch on Android and the pointer in a browser, so each is followed apart.
  return {
    down,
    frameHandlers: {
      onTouchStart: hold('touch'),
      onTouchEnd: release('touch'),
      onTouchCancel: release('touch'),
      onPointerDown: hold('pointer'),
      onPointerUp: release('pointer'),
      onPointerCancel: release('pointer'),
      onPointerLeave: release('pointer'),
    },
    scrollHandlers: { onScrollBeginDrag: hold('drag'), onScrollEndDrag: release('drag') },
  };
}
