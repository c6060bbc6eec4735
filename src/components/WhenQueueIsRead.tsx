import type {PropsWithChildren, ReactNode} from 'react';
import {useCounter} from '../context/PairingContext';
import {useObserved} from '../hooks/useObserved';
import {succeeds} from '../utils/succeeds';
import {LoadState} from './LoadState';

/** Counts shown before the queue is read would leave out the waiting stamps. */
export function WhenQueueIsRead({children}: PropsWithChildren): ReactNode {
  const queue = useObserved(useCounter().queue);
  return queue.status === 'ready' ? (
    children
  ) : (
    <LoadState
      subject="the waiting stamps"
      error={queue.status === 'failed'}
      onRetry={() => succeeds(queue.load())}
    />
  );
}
