import { useRef } from 'react';

/** Returns a function that runs `task` unless one is still running, which absorbs double taps. */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  // A ref, because a second tap can arrive before a state update has rendered.
  const isRunning = useRef(false);

  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await task();
    } finally {
      isRunning.current = false;
    }
  };
}
