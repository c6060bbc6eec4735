import {useEffect, useReducer} from 'react';
import {useCounter} from '../context/PairingContext';
import {formatCountdown} from '../utils/wording';
import {useObserved} from './useObserved';

/** The ticking time left of this person's lockout, or undefined when they can sign in. */
export function useLockoutCountdown(staffId: string): string | undefined {
  const leftMs = useObserved(useCounter().pins).lockoutLeftMs(staffId);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const isLocked = leftMs > 0;

  useEffect(() => {
    if (isLocked) {
      const interval = setInterval(tick, 1000);
      return () => clearInterval(interval);
    }
  }, [isLocked]);

  return isLocked ? formatCountdown(leftMs) : undefined;
}
