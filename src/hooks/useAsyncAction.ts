import {useRef, useState} from 'react';

/** Returns a function that ignores calls while `action` runs, and whether it is running. */
export function useAsyncAction(action: (() => Promise<unknown>) | undefined) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second call made before the next render.
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action?.();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
