import type {Card} from '@countermark/contract';
import {prepared} from '../database/prepared';
import type {StampEventEntity} from './stampEvent.entity';

export type StoredEvent = Omit<StampEventEntity, 'seq'>;

export interface LockedCard extends Card {
  stampsRequired: number;
  programDeactivatedAt: Date | null;
}

export interface KnownId {
  kind: 'event' | 'staff' | 'branch';
  id: string;
  deactivatedAt: Date | null;
}

const EVENT_COLUMNS = `id, "businessId", "cardId", "cardSerial", type, delta, reason, "staffId", "deviceId",
  "branchId", "occurredAt", "receivedAt", "countedAt", "rejectCode", "cardAfter"`;

export const lockCards = prepared<
  [businessId: string, serialKeys: string[]],
  LockedCard
>(
  'lock_cards',
  `SELECT card.id, serial, "programId", "customerFirstName", "stampCount", "pendingRewards", "rewardsRedeemed",
          version, "stampsRequired", "deactivatedAt" AS "programDeactivatedAt"
   FROM cards card JOIN programs program ON program.id = card."programId"
   WHERE card."businessId" = $1 AND "serialKey" = ANY($2)
   ORDER BY card.id
   FOR NO KEY UPDATE OF card`,
);

// One statement for three tables, because round trips are most of what a stamp costs.
export const findKnownIds = prepared<
  [
    businessId: string,
    eventIds: string[],
    staffIds: string[],
    branchIds: string[],
  ],
  KnownId
>(
  'find_known_ids',
  `SELECT 'event' AS kind, id, NULL AS "deactivatedAt" FROM stamp_events WHERE "businessId" = $1 AND id = ANY($2)
   UNION ALL
   SELECT 'staff', id, "deactivatedAt" FROM staff_members WHERE "businessId" = $1 AND id = ANY($3)
   UNION ALL
   SELECT 'branch', id, NULL FROM branches WHERE "businessId" = $1 AND id = ANY($4)`,
);

export const findEvents = prepared<
  [businessId: string, ids: string[]],
  StoredEvent
>(
  'find_events',
  `SELECT ${EVENT_COLUMNS} FROM stamp_events WHERE "businessId" = $1 AND id = ANY($2)`,
);

// Numbered in request order but inserted in id order, so that two requests that share ids cannot deadlock.
// The card ids come twice because the planner cannot see into JSON, and would scan the table.
export const storeEventsAndCards = prepared<
  [eventsJson: string, cardsJson: string, cardIds: string[]],
  {inserted: number}
>(
  'store_events_and_cards',
  `WITH numbered AS MATERIALIZED (
     SELECT nextval('stamp_events_seq_seq') AS seq, ${EVENT_COLUMNS}
     FROM json_populate_recordset(NULL::stamp_events, $1)
   ), inserted AS (
     INSERT INTO stamp_events (seq, ${EVENT_COLUMNS})
     SELECT * FROM numbered ORDER BY id
     ON CONFLICT DO NOTHING
     RETURNING 1
   ), updated AS (
     UPDATE cards
     SET "stampCount" = changed."stampCount", "pendingRewards" = changed."pendingRewards",
         "rewardsRedeemed" = changed."rewardsRedeemed", version = changed.version
     FROM json_populate_recordset(NULL::cards, $2) changed
     WHERE cards.id = changed.id AND cards.id = ANY($3)
   )
   SELECT count(*)::int AS inserted FROM inserted`,
);
