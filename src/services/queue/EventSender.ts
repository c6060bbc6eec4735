import {
  MAX_BATCH_SIZE,
  NetworkError,
  computeBackoffMs,
  hasErrorCode,
  type EventResult,
  type StampEvent,
} from '@countermark/contract';
import type {ServerLink} from '../api/ServerLink';
import {Timer, type Clock} from '../clock';
import {Observable} from '../Observable';
import {BlockedCards} from './BlockedCards';
import type {EventQueue} from './EventQueue';

const FLUSH_INTERVAL_MS = 30_000;

/** Sends the waiting events in order, one request at a time, for as long as it takes. */
export class EventSender extends Observable {
  readonly blockedCards: BlockedCards;
  sendingIds: ReadonlySet<string> = new Set();

  private readonly timer: Timer;
  private flushing?: Promise<void>;
  private failures = 0;
  private retryAt = -Infinity;
  private wasWokenInFlight = false;
  private isStopped = false;

  constructor(
    private readonly queue: EventQueue,
    private readonly link: ServerLink,
    private readonly clock: Clock,
  ) {
    super();
    this.blockedCards = new BlockedCards(queue.waiting, clock);
    this.timer = new Timer(clock);
    queue.subscribe(() => void this.flush());
  }

  /** Ends any backoff and sends now. Resolves when nothing more can be sent. */
  wake(): Promise<void> {
    this.retryAt = -Infinity;
    this.wasWokenInFlight = true;
    this.blockedCards.endWaits();
    return this.flush();
  }

  stop(): void {
    this.isStopped = true;
    this.timer.cancel();
  }

  private flush(): Promise<void> {
    this.flushing ??= this.sendWhatIsDue();
    return this.flushing;
  }

  private async sendWhatIsDue(): Promise<void> {
    this.wasWokenInFlight = false;
    try {
      await this.queue.load();
      void this.queue.removeLeftovers();
      for (let due = this.nextDue(); due.length > 0; due = this.nextDue()) {
        await this.deliver(due);
        this.failures = 0;
      }
    } catch {
      this.failures += 1;
      // A request that began before the connection returned says nothing about the new connection.
      const failureCount = this.wasWokenInFlight ? 1 : this.failures;
      this.retryAt = this.clock.steady() + computeBackoffMs(failureCount);
    }
    this.flushing = undefined;
    this.markSending([]);
    this.scheduleFlush();
  }

  private nextDue(): StampEvent[] {
    const now = this.clock.steady();
    if (this.isStopped || now < this.retryAt) {
      return [];
    }
    const batch: StampEvent[] = [];
    for (const {event} of this.queue.waiting.all()) {
      if (this.canGo(event) && batch.push(event) === MAX_BATCH_SIZE) {
        break;
      }
    }
    // A known culprit goes alone and last, so it cannot spoil or delay a batch again.
    const [block] = batch.length > 0 ? [] : this.blockedCards.list();
    return block && block.retryAt <= now ? [block.event] : batch;
  }

  private canGo({id, cardSerial}: StampEvent): boolean {
    return !!this.queue.waiting.get(id) && !this.blockedCards.has(cardSerial);
  }

  private async deliver(events: StampEvent[]): Promise<void> {
    const [first] = events;
    if (!first || this.isStopped) {
      return;
    }
    this.wasWokenInFlight = false;
    this.markSending(events);
    try {
      const results = await this.link.request(async api =>
        events.length === 1
          ? [await api.events.send(first)]
          : (
              await api.events.sendBatch(events)
            ).results,
      );
      await this.settle(events, results);
    } catch (error) {
      if (!hasErrorCode(error, 'internal', 'invalid_request')) {
        throw error;
      }
      if (events.length === 1) {
        this.blockedCards.block(first);
        return;
      }
      const half = Math.ceil(events.length / 2);
      await this.deliver(events.slice(0, half));
      await this.deliver(events.slice(half).filter(event => this.canGo(event)));
    }
  }

  /** Stops at the first unanswered event, since a later result's card may already count it. */
  private async settle(
    events: StampEvent[],
    results: EventResult[],
  ): Promise<void> {
    const gap = events.findIndex(({id}, at) => results[at]?.id !== id);
    if (gap !== 0) {
      await this.queue.settle(results.slice(0, gap < 0 ? events.length : gap));
    }
    if (gap >= 0) {
      throw new NetworkError('foreign_reply');
    }
  }

  private markSending(events: StampEvent[]): void {
    this.sendingIds = new Set(events.map(({id}) => id));
    this.changed();
  }

  private scheduleFlush(): void {
    if (this.isStopped) {
      return;
    }
    const now = this.clock.steady();
    const dueAt =
      this.retryAt > now
        ? this.retryAt
        : this.blockedCards.list()[0]?.retryAt ?? Infinity;
    const wait = Math.min(Math.ceil(dueAt - now), FLUSH_INTERVAL_MS);
    this.timer.set(Math.max(wait, 0), () => void this.flush());
  }
}
