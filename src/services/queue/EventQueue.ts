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
  /** Its write reported failure, but may have landed. */
  private unsavedId?: string;
  /** Finished with, but perhaps still on disk. */
  private appliedIds: string[] = [];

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
        this.appliedIds = applied.map(record => record.event.id);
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

  /** Resolves once the event is on disk. After a failure, the same id can be added again. */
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
      // A failed save must be gone first, or a restart would send it beside its replacement.
      await this.removeUnsaved();
      try {
        await this.store.write({[eventKey(event.id)]: record});
      } catch (error) {
        this.unsavedId = event.id;
        await succeeds(this.removeUnsaved());
        throw error;
      }
      this.waiting.add(record);
      return event;
    });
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
          this.appliedIds.push(result.id);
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

  /** Never rejects: what cannot be removed now is left for the next call. */
  async removeLeftovers(): Promise<void> {
    await succeeds(
      this.edits.runExclusive(async () => {
        await this.removeUnsaved();
        await this.store.remove(this.appliedIds.map(eventKey));
        this.appliedIds = [];
      }),
    );
  }

  private async removeUnsaved(): Promise<void> {
    if (this.unsavedId) {
      await this.store.remove([eventKey(this.unsavedId)]);
      this.unsavedId = undefined;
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

  /** Later than every waiting event, so a clock set back cannot reorder events. */
  private takeNextTime(): number {
    const earliest = this.waiting.size > 0 ? this.newestTime + 1 : -Infinity;
    this.newestTime = Math.max(this.clock.now(), earliest);
    return this.newestTime;
  }
}
