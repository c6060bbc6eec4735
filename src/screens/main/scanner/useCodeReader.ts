import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useCounter} from '../../../context/PairingContext';
import {usePlatform} from '../../../context/PlatformContext';
import {useAction} from '../../../hooks/useAction';
import type {TabProps} from '../../../navigation/routes';
import {RepeatFilter} from '../../../services/cards/RepeatFilter';
import {refuseForeignCard} from '../refuseForeignCard';

interface CodeReader {
  onCode(payload: string): void;
  isLookingUp: boolean;
}

/** Turns the camera's stream of codes into one opened card. */
export function useCodeReader(
  navigation: TabProps<'Scan'>['navigation'],
): CodeReader {
  const {cards, clock} = useCounter();
  const platform = usePlatform();
  const [repeats] = useState(() => new RepeatFilter(clock));
  useFocusEffect(useCallback(() => repeats.restartWindow(), [repeats]));

  const lookUp = useAction(async (payload: string) => {
    platform.playHaptic('read');
    const serial = await cards.open(payload);
    if (serial === null) {
      refuseForeignCard(platform);
    } else if (navigation.isFocused()) {
      navigation.setParams({lastSerial: undefined});
      navigation.navigate('CustomerCard', {serial});
    }
  });

  return {
    isLookingUp: lookUp.isRunning,
    onCode(payload) {
      if (navigation.isFocused() && repeats.accepts(payload)) {
        void lookUp.run(payload);
      }
    },
  };
}
