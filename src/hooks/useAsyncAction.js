import { useRef, useState } from 'react';

/** Runs one asynchronous action at a time, ignoring a double tap, and keeps the error of the last one. */
export function useAsyncAction() {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(action) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, error };
}
