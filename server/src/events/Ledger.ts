import {
  isSameEvent,
  judgeEvent,
  serialKey,
  type Card,
  type EventResult,
  type RejectCode,
  type StampEvent,
} from '@countermark/contract';
import {toCard} from '../cards/toCard';
import type {LockedCard, KnownId, StoredEvent} from './eventStatements';

/** The business's records that one transaction's events name. */
export interface LedgerRecords {
  knownIds: KnownId[];
  cards: LockedCard[];
  events: StoredEvent[];
}

function toResult({
  id,
  rejectCode,
  receivedAt,
  cardAfter,
}: StoredEvent): EventResult {
  return {
    id,
    state: rejectCode ? 'rejected' : 'applied',
    rejectCode: rejectCode ?? undefined,
    receivedAt: receivedAt.toISOString(),
    card: cardAfter ?? undefined,
  };
}

/** Judges one transaction's events in memory, in order, and collects what has to be written. */
export class Ledger {
  readonly newEvents: StoredEvent[] = [];
  readonly changedCards = new Set<Card>();
  private readonly cards: Map<string, LockedCard>;
  private readonly events: Map<string, StoredEvent>;
  private readonly knownIds: KnownId[];

  constructor(
    private readonly businessId: string,
    private readonly receivedAt: Date,
    {cards, events, knownIds}: LedgerRecords,
  ) {
    this.cards = new Map(cards.map(card => [serialKey(card.serial), card]));
    this.events = new Map(events.map(event => [event.id, event]));
    this.knownIds = knownIds;
  }

  enter(event: StampEvent, deviceId: string): EventResult {
    const known = this.events.get(event.id);
    if (!known) {
      return toResult(this.judge(event, deviceId));
    }
    const occurredAt = known.occurredAt.toISOString();
    return isSameEvent(event, {...known, occurredAt})
      ? toResult(known)
      : this.refuse(event.id, 'id_conflict');
  }

  /** A rejection that stores nothing. */
  refuse(id: string, rejectCode: RejectCode): EventResult {
    const receivedAt = this.receivedAt.toISOString();
    return {id, state: 'rejected', rejectCode, receivedAt};
  }

  private judge(event: StampEvent, deviceId: string): StoredEvent {
    const card = this.cards.get(serialKey(event.cardSerial));
    const verdict = judgeEvent(event, {
      card: card && {
        counts: card,
        program: {
          stampsRequired: card.stampsRequired,
          deactivatedAt: card.programDeactivatedAt,
        },
      },
      staff: this.find('staff', event.staffId),
      branchExists: !!this.find('branch', event.branchId),
    });
    if (card && verdict.applied) {
      Object.assign(card, verdict.counts, {version: card.version + 1});
      this.changedCards.add(card);
    }
    return this.record(
      event,
      deviceId,
      card,
      verdict.applied ? null : verdict.rejectCode,
    );
  }

  private record(
    event: StampEvent,
    deviceId: string,
    card: Card | undefined,
    rejectCode: RejectCode | null,
  ): StoredEvent {
    const {businessId, receivedAt} = this;
    const occurredAt = new Date(event.occurredAt);
    const stored: StoredEvent = {
      businessId,
      deviceId,
      ...event,
      cardId: card?.id ?? null,
      reason: event.reason ?? null,
      branchId: event.branchId ?? null,
      occurredAt,
      receivedAt,
      countedAt: occurredAt < receivedAt ? occurredAt : receivedAt,
      rejectCode,
      cardAfter: card ? toCard(card) : null,
    };
    this.events.set(stored.id, stored);
    this.newEvents.push(stored);
    return stored;
  }

  private find(
    kind: KnownId['kind'],
    id: string | null | undefined,
  ): KnownId | undefined {
    return this.knownIds.find(row => row.kind === kind && row.id === id);
  }
}
