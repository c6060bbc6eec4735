import {serialKey} from '@countermark/contract';
import type {EventRecord} from './eventRecords';

/** The unanswered events, oldest first, indexed so that a long queue does not slow a scan. */
export class WaitingEvents {
  private readonly byId = new Map<string, EventRecord>();
  private readonly byCard = new Map<string, Set<EventRecord>>();
  private readonly additionsByCard = new Map<string, number>();

  get size(): number {
    return this.byId.size;
  }

  get oldest(): EventRecord | undefined {
    return this.all().next().value;
  }

  all(): IterableIterator<EventRecord, undefined> {
    return this.byId.values();
  }

  get(id: string): EventRecord | undefined {
    return this.byId.get(id);
  }

  forCard(serial: string): EventRecord[] {
    return Array.from(this.byCard.get(serialKey(serial)) ?? []);
  }

  hasCard(serial: string): boolean {
    return this.byCard.has(serialKey(serial));
  }

  /** Returns a test of whether the card has had nothing waiting from now until it is called. */
  watchCard(serial: string): () => boolean {
    const card = serialKey(serial);
    const wasQuiet = !this.byCard.has(card);
    const additions = this.additionsByCard.get(card);
    return () => wasQuiet && this.additionsByCard.get(card) === additions;
  }

  add(record: EventRecord): void {
    const card = serialKey(record.event.cardSerial);
    const ofCard = this.byCard.get(card) ?? new Set();
    this.byId.set(record.event.id, record);
    this.byCard.set(card, ofCard.add(record));
    this.additionsByCard.set(card, (this.additionsByCard.get(card) ?? 0) + 1);
  }

  delete(id: string): void {
    const record = this.byId.get(id);
    if (!record) {
      return;
    }
    const card = serialKey(record.event.cardSerial);
    const ofCard = this.byCard.get(card);
    this.byId.delete(id);
    ofCard?.delete(record);
    if (ofCard?.size === 0) {
      this.byCard.delete(card);
    }
  }
}
