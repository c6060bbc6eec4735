import type {
  Card,
  CardCounts,
  LoggedEvent,
  StampEvent,
} from '@countermark/contract';
import type {CardView} from '../../src/services/cards/cardView';
import type {EventDraft} from '../../src/services/queue/EventIntent';
import {describeCounts, onPaper, type Change} from './paperCard';

/** The promise that a finding breaks. */
type Violation = 'lost' | 'doubled' | 'order' | 'screen' | 'stuck';

type SavedDraft = EventDraft & {staffId?: string};

/** What a person tried to do on one visit to a screen, and what the phone told them. */
export interface Attempt {
  phone: number;
  /** Stands for the run of the app, from a launch or pairing to the next. */
  run: object;
  /** Set once the phone has said "saved". */
  saved?: SavedDraft;
  /** The phone's last word was "not saved". */
  wasRefused?: boolean;
}

function isAsSaved(logged: LoggedEvent, saved: SavedDraft): boolean {
  const fields = ['cardSerial', 'type', 'delta', 'staffId'] as const;
  return fields.every(field => logged[field] === saved[field]);
}

/** Keeps its own account of what people were told, and holds the server and the screens to it. */
export class Tally {
  readonly findings: {violation: Violation; detail: string}[] = [];
  /** By event id, in the order they were made. */
  readonly attempts = new Map<string, Attempt>();
  /** Ids whose record the simulation has made unreadable. */
  readonly damaged = new Set<string>();

  private readonly openingCounts: Map<Card, CardCounts>;

  constructor(
    cards: Card[],
    private readonly boxes: number,
    private readonly serverLog: readonly LoggedEvent[],
  ) {
    this.openingCounts = new Map(cards.map(card => [card, {...card}]));
  }

  report(violation: Violation, detail: string): void {
    this.findings.push({violation, detail});
  }

  /** A screen must show a state the card had before any waiting event reached it, plus each of those once. */
  checkScreen(card: Card, view: CardView, waiting: StampEvent[]): void {
    if (new Set(view.history.map(({id}) => id)).size < view.history.length) {
      this.report('screen', `${card.serial} lists an event twice`);
    }
    if (!view.details) {
      return;
    }
    const shown = describeCounts(view.details.counts);
    const applied = this.appliedTo(card);
    const firstWaiting = applied.findIndex(({id}) =>
      waiting.some(event => event.id === id),
    );
    const earlier = firstWaiting < 0 ? applied : applied.slice(0, firstWaiting);
    for (let known = earlier.length; known >= 0; known--) {
      const changes = [...earlier.slice(0, known), ...waiting];
      if (this.replay(card, changes) === shown) {
        return;
      }
    }
    this.report('screen', `${card.serial} showed ${shown}`);
  }

  /** For when the faults have stopped and the phones have had time to send. */
  checkOutcome(needsAttention: Set<string>): void {
    const runsWithLaterSave = new Set<object>();
    for (const [id, {saved, run}] of [...this.attempts].reverse()) {
      const [first, second] = this.serverLog.filter(event => event.id === id);
      if (second) {
        this.report('doubled', `${id} was judged more than once`);
      }
      if (saved) {
        runsWithLaterSave.add(run);
        const hasCause = first || this.damaged.has(id);
        const isListed = hasCause && needsAttention.has(id);
        if (first?.state !== 'applied' && !isListed) {
          this.report('lost', `${id} was saved, but not applied or listed`);
        } else if (first && !isAsSaved(first, saved)) {
          this.report('lost', `${id} did not arrive as it was saved`);
        }
      } else if (first && runsWithLaterSave.has(run)) {
        // Told that it was not saved, a person gives it again.
        this.report('doubled', `${id} counted as well as its replacement`);
      }
    }
    for (const card of this.openingCounts.keys()) {
      this.checkCount(card);
      this.checkOrder(card);
    }
  }

  private checkCount(card: Card): void {
    const made = this.appliedTo(card).filter(({id}) => this.attempts.has(id));
    const eachOnce = new Map(made.map(event => [event.id, event]));
    const expected = this.replay(card, [...eachOnce.values()]);
    const actual = describeCounts(card);
    if (actual !== expected) {
      this.report('doubled', `${card.serial} has ${actual}, not ${expected}`);
    }
  }

  private checkOrder(card: Card): void {
    const ids = [...this.attempts.keys()];
    const latestByPhone = new Map<number, number>();
    for (const {id} of this.judgedFor(card)) {
      const attempt = this.attempts.get(id);
      if (attempt && !this.damaged.has(id)) {
        const place = ids.indexOf(id);
        if (place < (latestByPhone.get(attempt.phone) ?? 0)) {
          this.report('order', `${id} reached ${card.serial} out of turn`);
        }
        latestByPhone.set(attempt.phone, place);
      }
    }
  }

  private judgedFor({serial}: Card): LoggedEvent[] {
    return this.serverLog.filter(
      ({cardSerial}) => cardSerial.toUpperCase() === serial.toUpperCase(),
    );
  }

  private appliedTo(card: Card): LoggedEvent[] {
    return this.judgedFor(card).filter(({state}) => state === 'applied');
  }

  private replay(card: Card, changes: Change[]): string {
    return describeCounts(
      changes.reduce<CardCounts>(
        (counts, change) => onPaper(counts, change, this.boxes) ?? counts,
        this.openingCounts.get(card) ?? card,
      ),
    );
  }
}
