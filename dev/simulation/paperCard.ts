import type {CardCounts, StampEvent} from '@countermark/contract';

export type Change = Pick<StampEvent, 'type' | 'delta'>;

/**
 * A paper card, inked and rubbed out one stamp at a time. It shares no code with the
 * contract's rule, so that each checks the other. Null means it cannot be done.
 */
export function onPaper(
  card: CardCounts,
  {type, delta}: Change,
  boxes: number,
): CardCounts | null {
  let {stampCount, pendingRewards, rewardsRedeemed} = card;
  if (type === 'reward_given') {
    pendingRewards -= 1;
    rewardsRedeemed += 1;
  }
  for (let done = 0; done < Math.abs(delta); done++) {
    stampCount += type === 'stamp' ? 1 : -1;
    if (stampCount === boxes) {
      stampCount = 0;
      pendingRewards += 1;
    }
  }
  return stampCount < 0 || pendingRewards < 0
    ? null
    : {stampCount, pendingRewards, rewardsRedeemed};
}

export function describeCounts(counts: CardCounts): string {
  return `${counts.stampCount} stamps, ${counts.pendingRewards} rewards waiting and ${counts.rewardsRedeemed} given`;
}
