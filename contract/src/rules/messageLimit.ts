import type {BusinessDay} from './businessDay';

export const MESSAGE_GAP_MS = 10 * 60_000;
export const MESSAGES_PER_DAY = 3;

export interface RecentMessages {
  lastSentAt: Date | null;
  sentToday: number;
}

/** When a card can next be messaged, or null if it can be now. */
export function nextEligibleAt(
  {lastSentAt, sentToday}: RecentMessages,
  now: Date,
  today: BusinessDay,
): Date | null {
  const afterGap = lastSentAt ? lastSentAt.getTime() + MESSAGE_GAP_MS : 0;
  const afterDay = sentToday >= MESSAGES_PER_DAY ? today.end.getTime() : 0;
  const eligibleAt = Math.max(afterGap, afterDay);
  return eligibleAt > now.getTime() ? new Date(eligibleAt) : null;
}
