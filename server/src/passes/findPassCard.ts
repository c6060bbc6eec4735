import type {EntityManager} from 'typeorm';
import {prepared} from '../database/prepared';
import type {PassCard} from './PassNotifier';

const findById = prepared<[cardId: string], PassCard>(
  'find_pass_card',
  `SELECT card.id, card."businessId", serial, "programId", "customerFirstName", "stampCount", "pendingRewards",
          "rewardsRedeemed", version, "passPushToken", "stampsRequired", "rewardTitle"
   FROM cards card JOIN programs program ON program.id = card."programId"
   WHERE card.id = $1`,
);

export async function findPassCard(
  db: EntityManager,
  cardId: string,
): Promise<PassCard | undefined> {
  const [card] = await findById(db, [cardId]);
  return card;
}
