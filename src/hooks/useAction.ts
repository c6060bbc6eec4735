import {useCallback, useRef, useState} from 'react';

export interface Action<Args extends unknown[]> {
  /** Ignored while a run is under way, so a double tap does the work once. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  /** Why the last run failed. */
  error: unknown;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [status, setStatus] = useState<{isRunning: boolean; error?: unknown}>({
    isRunning: false,
  });
  const isBusy = useRef(false);

  const run = useCallback(
    async (...args: Args) => {
      if (isBusy.current) {
        return;
      }
      isBusy.current = true;
      setStatus({isRunning: true});
      try {
        await work(...args);
        setStatus({isRunning: false});
      } catch (error) {
        setStatus({isRunning: false, error});
      }
      isBusy.current = false;
    },
    [work],
  );

  return {run, isRunning: status.isRunning, error: status.error};
}
