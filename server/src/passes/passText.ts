import {formatProgress} from '@countermark/contract';
import type {PassCard} from './PassNotifier';

export type PassProgress = Pick<
  PassCard,
  'stampCount' | 'stampsRequired' | 'pendingRewards' | 'rewardTitle'
>;

export function passText({
  stampCount,
  stampsRequired,
  pendingRewards,
  rewardTitle,
}: PassProgress): string {
  const progress = formatProgress(stampCount, stampsRequired);
  if (pendingRewards === 0) {
    return progress;
  }
  const rewards = pendingRewards === 1 ? 'Reward' : `${pendingRewards} rewards`;
  return `${progress} · ${rewards} waiting: ${rewardTitle}`;
}
