import type {Card} from '@countermark/contract';

/** Only what a phone may see: a row also holds the push token. */
export function toCard(row: Card): Card {
  return {
    id: row.id,
    serial: row.serial,
    programId: row.programId,
    customerFirstName: row.customerFirstName,
    stampCount: row.stampCount,
    pendingRewards: row.pendingRewards,
    rewardsRedeemed: row.rewardsRedeemed,
    version: row.version,
  };
}
