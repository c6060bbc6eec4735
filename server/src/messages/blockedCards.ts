import {
  MESSAGE_GAP_MS,
  nextEligibleAt,
  type RecentMessages,
} from '@countermark/contract';
import type {EntityManager} from 'typeorm';
import type {BusinessTime} from '../businesses/businesses.service';
import {addMs} from '../clock';
import {COUNTS_TOWARD_LIMIT} from './delivery.entity';

// A reserved delivery has no time yet and may go out at any moment, so it counts as sent now.
const RECENT_MESSAGES = `
  SELECT "cardId", max(coalesce("sentAt", $2)) AS "lastSentAt",
         count(*) FILTER (WHERE coalesce("sentAt", $2) >= $3)::int AS "sentToday"
  FROM deliveries
  WHERE "cardId" = ANY($1) AND ${COUNTS_TOWARD_LIMIT}
    AND ("sentAt" IS NULL OR "sentAt" >= least($3::timestamptz, $4::timestamptz))
  GROUP BY "cardId"`;

/** Those of the cards that the message limit blocks now, each with the time it is next eligible. */
export async function findBlockedCards(
  db: EntityManager,
  cardIds: string[],
  {now, today}: BusinessTime,
): Promise<Map<string, Date>> {
  const rows = await db.query<(RecentMessages & {cardId: string})[]>(
    RECENT_MESSAGES,
    [cardIds, now, today.start, addMs(now, -MESSAGE_GAP_MS)],
  );
  const blocked = new Map<string, Date>();
  for (const recent of rows) {
    const eligibleAt = nextEligibleAt(recent, now, today);
    if (eligibleAt) {
      blocked.set(recent.cardId, eligibleAt);
    }
  }
  return blocked;
}
