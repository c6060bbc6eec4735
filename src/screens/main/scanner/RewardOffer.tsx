import type {ReactElement} from 'react';
import {Notice} from '../../../components/Notice';
import {useCounter} from '../../../context/PairingContext';
import {useObserved} from '../../../hooks/useObserved';
import {isolate} from '../../../utils/wording';

interface Props {
  serial: string;
  onPress(): void;
}

export function RewardOffer({serial, onPress}: Props): ReactElement | null {
  const {details} = useObserved(useCounter().cards).view(serial);
  if (!details?.counts.pendingRewards) {
    return null;
  }
  return (
    <Notice
      tone="success"
      icon="gift"
      title={`Reward for ${isolate(details.customerFirstName)}`}
      text={details.program.rewardTitle}
      onPress={onPress}
    />
  );
}
