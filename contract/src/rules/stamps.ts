import type {CardCounts} from '../wire/cards';
import type {RejectCode, StampEvent} from '../wire/events';
import {serialKey} from './serials';

type EventOutcome =
  | {applied: true; counts: CardCounts}
  | {applied: false; rejectCode: RejectCode};

function reject(rejectCode: RejectCode): EventOutcome {
  return {applied: false, rejectCode};
}

/** What one stamp, correction or reward does to a card's counts. */
export function applyToCounts(
  {stampCount, pendingRewards, rewardsRedeemed}: CardCounts,
  {type, delta}: Pick<StampEvent, 'type' | 'delta'>,
  stampsRequired: number,
): EventOutcome {
  const stamps = stampCount + delta;
  const redeemed = type === 'reward_given' ? 1 : 0;
  if (stamps < 0) {
    return reject('insufficient_stamps');
  }
  if (redeemed > pendingRewards) {
    return reject('no_pending_reward');
  }
  const earned = Math.floor(stamps / stampsRequired);
  return {
    applied: true,
    counts: {
      stampCount: stamps % stampsRequired,
      pendingRewards: pendingRewards + earned - redeemed,
      rewardsRedeemed: rewardsRedeemed + redeemed,
    },
  };
}

interface Deactivatable {
  deactivatedAt: Date | null;
}

/** The business's records that an event names; each is missing when the business has no such record. */
interface EventContext {
  card?: {
    counts: CardCounts;
    program: Deactivatable & {stampsRequired: number};
  };
  staff?: Deactivatable;
  branchExists: boolean;
}

function wasInactive({deactivatedAt}: Deactivatable, at: string): boolean {
  return deactivatedAt !== null && Date.parse(at) >= deactivatedAt.getTime();
}

/** A server's whole decision on an event that it has not seen before. */
export function judgeEvent(
  event: StampEvent,
  {card, staff, branchExists}: EventContext,
): EventOutcome {
  if (!card) {
    return reject('unknown_card');
  }
  if (!staff) {
    return reject('unknown_staff');
  }
  if (wasInactive(staff, event.occurredAt)) {
    return reject('staff_inactive');
  }
  if (event.branchId && !branchExists) {
    return reject('unknown_branch');
  }
  if (event.type === 'stamp' && wasInactive(card.program, event.occurredAt)) {
    return reject('program_inactive');
  }
  return applyToCounts(card.counts, event, card.program.stampsRequired);
}

export type EventContent = Omit<StampEvent, 'id'>;

/** Tells a resend from another event under the same id. The device is left out: it may have been paired again. */
export function isSameEvent(a: EventContent, b: EventContent): boolean {
  return (
    serialKey(a.cardSerial) === serialKey(b.cardSerial) &&
    a.type === b.type &&
    a.delta === b.delta &&
    (a.reason ?? null) === (b.reason ?? null) &&
    a.staffId === b.staffId &&
    (a.branchId ?? null) === (b.branchId ?? null) &&
    a.occurredAt === b.occurredAt
  );
}

export function formatProgress(
  stampCount: number,
  stampsRequired: number,
): string {
  return `${stampCount}/${stampsRequired}`;
}
