import {
  CARD_HISTORY_LENGTH,
  cardSchema,
  loggedEventSchema,
  serialKey,
  type CardReply,
  type EventResult,
} from '@countermark/contract';
import {z} from 'zod';
import {succeeds} from '../../utils/succeeds';
import type {Clock} from '../clock';
import type {EventRecord} from '../queue/eventRecords';
import type {WaitingEvents} from '../queue/WaitingEvents';
import {readableOrNull} from '../storage/recordFormat';
import type {RecordStore} from '../storage/RecordStore';

const KEY_PREFIX = 'card:';
const CACHED_CARDS = 10_000;
// Trimming reads every card, so it waits until there is this much to remove.
export const TRIM_MARGIN = 500;

const historyEntrySchema = loggedEventSchema.pick({
  id: true,
  type: true,
  delta: true,
  reason: true,
  staffName: true,
  occurredAt: true,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const cachedCardSchema = z.object({
  card: cardSchema,
  events: z.array(historyEntrySchema),
  checkedAt: z.number(),
  seenAt: z.number(),
});
export type CachedCard = z.infer<typeof cachedCardSchema>;

export interface AnsweredEvent {
  record: EventRecord;
  result: EventResult;
}

export function toHistoryEntry({event, staffName}: EventRecord): HistoryEntry {
  const {id, type, delta, reason = null, occurredAt} = event;
  return {id, type, delta, reason, staffName, occurredAt};
}

export function cardKey(serial: string): string {
  return KEY_PREFIX + serialKey(serial);
}

/** The server's last word on each card. A cached card never counts an event that is still waiting. */
export class CardCache {
  /** Null marks a card that is known not to be stored. */
  private readonly loaded = new Map<string, CachedCard | null>();
  private roomLeft = 0;

  constructor(
    private readonly store: RecordStore,
    private readonly waiting: WaitingEvents,
    private readonly clock: Clock,
  ) {}

  /** Knows only the cards that `load` has been asked for. */
  peek(serial: string): CachedCard | undefined {
    return this.loaded.get(cardKey(serial)) ?? undefined;
  }

  async load(serials: string[]): Promise<void> {
    const keys = Array.from(new Set(serials.map(cardKey)));
    const unread = keys.filter(key => !this.loaded.has(key));
    const records = await this.store.readMany(cachedCardSchema, unread);
    for (const [key, record] of records) {
      if (!this.loaded.has(key)) {
        this.loaded.set(key, readableOrNull(record));
      }
    }
  }

  markSeen(serial: string): void {
    const cached = this.peek(serial);
    // While events wait, only their settlement may write the card.
    if (cached && !this.waiting.hasCard(serial)) {
      this.keep({...cached, seenAt: this.clock.now()});
    }
  }

  /** Caches the server's copy, unless it may count a waiting event. Resolves with whether it did. */
  async refresh(
    serial: string,
    fetchCard: () => Promise<CardReply>,
  ): Promise<boolean> {
    const hasStayedQuiet = this.waiting.watchCard(serial);
    const before = this.peek(serial)?.card;
    const reply = await fetchCard();
    const current = this.peek(serial)?.card;
    const wasOvertaken =
      current && current !== before && current.version > reply.card.version;
    if (!hasStayedQuiet() || wasOvertaken) {
      return false;
    }
    const now = this.clock.now();
    this.keep(cachedCardSchema.parse({...reply, checkedAt: now, seenAt: now}));
    return true;
  }

  /** The card records for the queue to write with these answers; `commit` once they are on disk. */
  async stageAnswers(
    answered: AnsweredEvent[],
  ): Promise<{records: Record<string, CachedCard>; commit(): void}> {
    await this.load(answered.map(({record}) => record.event.cardSerial));
    const records: Record<string, CachedCard> = {};
    for (const {record, result} of answered) {
      if (result.card) {
        const key = cardKey(result.card.serial);
        const earlier = (records[key] ?? this.loaded.get(key))?.events ?? [];
        const latest =
          result.state === 'applied' ? [toHistoryEntry(record)] : [];
        records[key] = {
          card: result.card,
          events: [...latest, ...earlier].slice(0, CARD_HISTORY_LENGTH),
          checkedAt: Date.parse(result.receivedAt),
          seenAt: this.clock.now(),
        };
      }
    }
    return {
      records,
      commit: () => Object.values(records).forEach(card => this.remember(card)),
    };
  }

  /** Drops the cards seen longest ago, but none with waiting events. */
  async trim(): Promise<void> {
    if (this.roomLeft >= 0) {
      return;
    }
    const keys = await this.store.keys(KEY_PREFIX);
    this.roomLeft = CACHED_CARDS + TRIM_MARGIN - keys.length;
    if (this.roomLeft >= 0) {
      return;
    }
    const stored = await this.store.readMany(cachedCardSchema, keys);
    const stale = Array.from(stored, ([key, record]) => ({
      key,
      seenAt: (this.loaded.get(key) ?? readableOrNull(record))?.seenAt ?? 0,
    }))
      .sort((a, b) => b.seenAt - a.seenAt)
      .slice(CACHED_CARDS)
      .map(({key}) => key)
      .filter(key => !this.waiting.hasCard(key.slice(KEY_PREFIX.length)));
    stale.forEach(key => this.loaded.set(key, null));
    await this.store.remove(stale);
    this.roomLeft = TRIM_MARGIN;
  }

  private keep(cached: CachedCard): void {
    this.remember(cached);
    void succeeds(this.store.write({[cardKey(cached.card.serial)]: cached}));
  }

  private remember(cached: CachedCard): void {
    const key = cardKey(cached.card.serial);
    if (!this.loaded.get(key)) {
      this.roomLeft -= 1;
    }
    this.loaded.set(key, cached);
  }
}
