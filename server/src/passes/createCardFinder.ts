import {idSchema} from '@countermark/contract';
import type {EntityManager} from 'typeorm';
import {batchByTurn} from '../batchByTurn';
import type {PassCard, PassNotifierContext} from './PassNotifier';

const FIND_CARDS = `
  SELECT card.id, card."businessId", serial, "programId", "customerFirstName", "stampCount", "pendingRewards",
         "rewardsRedeemed", version, "passPushToken", "stampsRequired", "rewardTitle"
  FROM cards card JOIN programs program ON program.id = card."programId"
  WHERE card.id = ANY($1)`;

/** Look-ups share a query, so that 200 of them do not queue ahead of stamps. */
export function createCardFinder(
  db: EntityManager,
): PassNotifierContext['findCard'] {
  return batchByTurn(async (cardIds: string[]) => {
    const ids = cardIds.map(id => idSchema.safeParse(id).data);
    const cards = await db.query<PassCard[]>(FIND_CARDS, [ids]);
    const byId = new Map(cards.map(card => [card.id, card]));
    return ids.map(id => byId.get(id ?? ''));
  });
}
