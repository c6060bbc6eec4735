import {useEffect, useState, type ReactElement} from 'react';
import {useCounter} from '../context/PairingContext';
import {useObserved} from '../hooks/useObserved';
import {countQueue} from '../services/queue/queueReport';
import {succeeds} from '../utils/succeeds';
import {countOf, formatNumber} from '../utils/wording';
import {Notice} from './Notice';

/** Whether the oldest waiting event has waited this long. */
function useHasWaited(ms: number): boolean {
  const {queue, clock} = useCounter();
  const since = queue.waiting.oldest?.event.occurredAt;
  const [timedOutSince, setTimedOutSince] = useState<string>();
  const leftMs = since ? Date.parse(since) + ms - clock.now() : Infinity;

  useEffect(() => {
    if (since) {
      // Capped, since a clock set back leaves events dated in the future.
      const wait = Math.min(Date.parse(since) + ms - clock.now(), ms);
      return clock.after(Math.max(wait, 0), () => setTimedOutSince(since));
    }
  }, [since, ms, clock]);

  return since !== undefined && (leftMs <= 0 || timedOutSince === since);
}

interface Props {
  /** Keeps it from flashing for a stamp that is sent at once. */
  graceMs?: number;
  onPress?(): void;
}

export function QueueBanner({
  graceMs = 0,
  onPress,
}: Props): ReactElement | null {
  const counter = useCounter();
  const queue = useObserved(counter.queue);
  const sender = useObserved(counter.sender);
  const hasWaited = useHasWaited(graceMs);
  const {waiting, needsAttention} = countQueue({queue, sender});

  if (queue.status === 'failed') {
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        title="Cannot read the waiting stamps"
        text="Nothing has been lost. Tap to retry."
        onPress={() => succeeds(queue.load())}
      />
    );
  }
  const attention =
    needsAttention > 0
      ? `${formatNumber(needsAttention)} ${
          needsAttention === 1 ? 'needs' : 'need'
        } attention`
      : undefined;
  if (waiting > 0 && hasWaited) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={`Offline · ${countOf(waiting, 'stamp')} waiting`}
        text={attention}
        onPress={onPress}
      />
    );
  }
  return attention ? (
    <Notice
      tone="error"
      icon="alert-circle"
      title={attention}
      onPress={onPress}
    />
  ) : null;
}
