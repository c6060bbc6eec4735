import {setImmediate as endOfTurn} from 'node:timers/promises';
import {idSchema} from '@countermark/contract';
import type {EntityManager} from 'typeorm';
import type {PassCard, PassNotifierContext} from './PassNotifier';

const FIND_CARDS = `
  SELECT card.id, card."businessId", serial, "programId", "customerFirstName", "stampCount", "pendingRewards",
         "rewardsRedeemed", version, "passPushToken", "stampsRequired", "rewardTitle"
  FROM cards card JOIN programs program ON program.id = card."programId"
  WHERE card.id = ANY($1)`;

/** Look-ups made in one turn of the event loop share a query, so that 200 of them do not queue ahead of stamps. */
export function createCardFinder(
  db: EntityManager,
): PassNotifierContext['findCard'] {
  const wanted: string[] = [];
  let nextQuery: Promise<Map<string, PassCard>> | undefined;

  async function queryWanted(): Promise<Map<string, PassCard>> {
    await endOfTurn();
    nextQuery = undefined;
    const cards = await db.query<PassCard[]>(FIND_CARDS, [wanted.splice(0)]);
    return new Map(cards.map(card => [card.id, card]));
  }

  return async cardId => {
    const id = idSchema.safeParse(cardId).data;
    if (!id) {
      return undefined;
    }
    wanted.push(id);
    nextQuery ??= queryWanted();
    return (await nextQuery).get(id);
  };
}
