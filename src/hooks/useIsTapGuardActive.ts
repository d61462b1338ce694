import {useEffect, useState} from 'react';

const TAP_GUARD_MS = 500;

/**
 * True for 500 ms after mounting. A button that appears under a moving finger
 * ignores presses meanwhile, so a double tap cannot confirm it.
 */
export function useIsTapGuardActive() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}
