import {
  CARD_HISTORY_LENGTH,
  MAX_CORRECTION,
  applyToCounts,
  type CardCounts,
  type Program,
} from '@countermark/contract';
import type {EventRecord} from '../queue/eventRecords';
import {toHistoryEntry, type CachedCard, type HistoryEntry} from './CardCache';

export interface CardDetails {
  customerFirstName: string;
  program: Program;
  /** With the waiting events applied. */
  counts: CardCounts;
  /** Rewards that the server has confirmed and no waiting event has used. */
  givableRewards: number;
  checkedAt: number;
}

export interface HistoryRow extends HistoryEntry {
  isPending: boolean;
}

export interface CardView {
  serial: string;
  /** Missing until this phone has heard from the server about the card. */
  details?: CardDetails;
  waitingCount: number;
  /** Stamps in the waiting events, net of corrections. */
  waitingStamps: number;
  /** Newest first. */
  history: HistoryRow[];
  maxStamps: number;
  maxCorrection: number;
}

function withWaiting(
  {card, checkedAt}: CachedCard,
  program: Program,
  waiting: EventRecord[],
): CardDetails {
  const counts = waiting.reduce<CardCounts>((before, {event}) => {
    const verdict = applyToCounts(before, event, program.stampsRequired);
    return verdict.applied ? verdict.counts : before;
  }, card);
  const rewardsUsed = counts.rewardsRedeemed - card.rewardsRedeemed;
  return {
    customerFirstName: card.customerFirstName,
    program,
    counts,
    givableRewards: Math.max(card.pendingRewards - rewardsUsed, 0),
    checkedAt,
  };
}

function stampLimit(programs: Program[], details?: CardDetails): number {
  if (details) {
    const {program, counts} = details;
    return program.active ? program.stampsRequired - counts.stampCount : 0;
  }
  const sizes = programs
    .filter(program => program.active)
    .map(program => program.stampsRequired);
  return sizes.length > 0 ? Math.min(...sizes) : 0;
}

/** What the screens show of a card: its cached copy with its waiting events on top. */
export function buildCardView(
  serial: string,
  cached: CachedCard | undefined,
  waiting: EventRecord[],
  programs: Program[],
): CardView {
  const program = programs.find(({id}) => id === cached?.card.programId);
  const details = cached && program && withWaiting(cached, program, waiting);
  const waitingStamps = waiting.reduce((sum, {event}) => sum + event.delta, 0);
  const stamps = details?.counts.stampCount ?? Math.max(waitingStamps, 0);
  const pending = waiting.slice(-CARD_HISTORY_LENGTH).reverse();
  return {
    serial: cached?.card.serial ?? serial,
    details,
    waitingCount: waiting.length,
    waitingStamps,
    history: [
      ...pending.map(record => ({...toHistoryEntry(record), isPending: true})),
      ...(cached?.events ?? []).map(entry => ({...entry, isPending: false})),
    ].slice(0, CARD_HISTORY_LENGTH),
    maxStamps: stampLimit(programs, details),
    maxCorrection: Math.min(stamps, MAX_CORRECTION),
  };
}
