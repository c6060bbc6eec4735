import {
  stampEventSchema,
  type EventResult,
  type StampEvent,
} from '@countermark/contract';
import {Mutex} from 'async-mutex';
import {succeeds} from '../../utils/succeeds';
import type {AnsweredEvent, CardCache} from '../cards/CardCache';
import type {Clock} from '../clock';
import {Observable} from '../Observable';
import type {RecordStore} from '../storage/RecordStore';
import {eventKey, readStoredEvents, type EventRecord} from './eventRecords';
import type {WaitingEvents} from './WaitingEvents';

export const MAX_WAITING_EVENTS = 20_000;

export class QueueFullError extends Error {}

/** The events on this phone. Memory changes only after the disk has. See docs/offline.md. */
export class EventQueue extends Observable {
  status: 'loading' | 'ready' | 'failed' = 'loading';
  readonly rejected = new Map<string, EventRecord>();
  readonly unreadableIds = new Set<string>();

  private loading?: Promise<void>;
  private readonly edits = new Mutex();
  private newestTime = -Infinity;
  /** Their write reported failure, but may have landed. */
  private readonly unconfirmedIds = new Set<string>();
  /** Finished with, but perhaps still on disk. */
  private readonly leftoverIds = new Set<string>();

  constructor(
    private readonly store: RecordStore,
    readonly waiting: WaitingEvents,
    private readonly cache: CardCache,
    private readonly clock: Clock,
  ) {
    super();
  }

  /** Reads the queue once. After a failure, the next call tries again. */
  load(): Promise<void> {
    this.loading ??= readStoredEvents(this.store).then(
      ({queued, rejected, applied, unreadableIds}) => {
        queued.forEach(record => this.waiting.add(record));
        rejected.forEach(record => this.rejected.set(record.event.id, record));
        applied.forEach(record => this.leftoverIds.add(record.event.id));
        unreadableIds.forEach(id => this.unreadableIds.add(id));
        const newest = queued[queued.length - 1]?.event;
        this.newestTime = newest ? Date.parse(newest.occurredAt) : -Infinity;
        this.status = 'ready';
        this.changed();
      },
      (error: unknown) => {
        this.loading = undefined;
        this.status = 'failed';
        this.changed();
        throw error;
      },
    );
    return this.loading;
  }

  /** Resolves once the event is on disk. After a failure, add the same id again or `abandon` it. */
  add(
    fields: Omit<StampEvent, 'occurredAt'>,
    staffName: string,
  ): Promise<StampEvent> {
    return this.edit(async () => {
      if (this.waiting.size >= MAX_WAITING_EVENTS) {
        throw new QueueFullError();
      }
      const occurredAt = new Date(this.takeNextTime()).toISOString();
      const event = stampEventSchema.parse({...fields, occurredAt});
      const record: EventRecord = {state: 'queued', event, staffName};
      this.unconfirmedIds.add(event.id);
      await this.store.write({[eventKey(event.id)]: record});
      this.unconfirmedIds.delete(event.id);
      this.waiting.add(record);
      return event;
    });
  }

  /** Removes whatever a failed `add` left on disk. A saved event is untouched. */
  async abandon(id: string): Promise<void> {
    await this.edits.waitForUnlock();
    if (this.unconfirmedIds.has(id)) {
      this.leftoverIds.add(id);
      await this.removeLeftovers();
    }
  }

  /** Stores the answers and their cards in one write, so no kill can leave an event both counted and waiting. */
  async settle(results: EventResult[]): Promise<void> {
    await this.edit(async () => {
      const answered = results.flatMap((result): AnsweredEvent[] => {
        const record = this.waiting.get(result.id);
        const {state, rejectCode} = result;
        return record ? [{record: {...record, state, rejectCode}, result}] : [];
      });
      const cards = await this.cache.stageAnswers(answered);
      await this.store.write({
        ...cards.records,
        ...Object.fromEntries(
          answered.map(({record}) => [eventKey(record.event.id), record]),
        ),
      });
      cards.commit();
      for (const {record, result} of answered) {
        this.waiting.delete(result.id);
        if (result.state === 'applied') {
          this.leftoverIds.add(result.id);
        } else {
          this.rejected.set(result.id, record);
        }
      }
    });
    void this.removeLeftovers();
  }

  /** Forgets an event for good. Only a person's explicit choice may lead here. */
  discard(id: string): Promise<void> {
    return this.edit(async () => {
      await this.store.remove([eventKey(id)]);
      this.waiting.delete(id);
      this.rejected.delete(id);
      this.unreadableIds.delete(id);
    });
  }

  async removeLeftovers(): Promise<void> {
    const ids = Array.from(this.leftoverIds);
    if (await succeeds(this.store.remove(ids.map(eventKey)))) {
      for (const id of ids) {
        this.leftoverIds.delete(id);
        this.unconfirmedIds.delete(id);
      }
    }
  }

  private edit<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.edits.runExclusive(async () => {
      await this.load();
      const result = await change();
      this.changed();
      return result;
    });
  }

  /** Later than anything that could still be sent, so a clock set back cannot reorder events. */
  private takeNextTime(): number {
    const hasUnsent = this.waiting.size + this.unconfirmedIds.size > 0;
    const earliest = hasUnsent ? this.newestTime + 1 : -Infinity;
    this.newestTime = Math.max(this.clock.now(), earliest);
    return this.newestTime;
  }
}
