import {
  computeBackoffMs,
  serialKey,
  type StampEvent,
} from '@countermark/contract';
import type {Clock} from '../clock';
import type {WaitingEvents} from './WaitingEvents';

interface Block {
  event: StampEvent;
  failures: number;
  retryAt: number;
}

/** Cards whose oldest waiting event makes the server fail. Each backs off by itself. */
export class BlockedCards {
  private readonly byCard = new Map<string, Block>();

  constructor(
    private readonly waiting: WaitingEvents,
    private readonly clock: Clock,
  ) {}

  block(event: StampEvent): void {
    const failures = (this.blockOf(event.cardSerial)?.failures ?? 0) + 1;
    const retryAt = this.clock.steady() + computeBackoffMs(failures);
    this.byCard.set(serialKey(event.cardSerial), {event, failures, retryAt});
  }

  has(serial: string): boolean {
    return this.blockOf(serial) !== undefined;
  }

  /** The events at fault, the one due soonest first. */
  list(): Block[] {
    return Array.from(this.byCard.values())
      .filter(({event}) => this.waiting.get(event.id))
      .sort((a, b) => a.retryAt - b.retryAt);
  }

  endWaits(): void {
    for (const block of this.byCard.values()) {
      block.retryAt = Math.min(block.retryAt, this.clock.steady());
    }
  }

  /** A block ends when its event is answered or discarded. */
  private blockOf(serial: string): Block | undefined {
    const block = this.byCard.get(serialKey(serial));
    return block && this.waiting.get(block.event.id) ? block : undefined;
  }
}
