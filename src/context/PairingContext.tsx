import type {ConnectApi} from '@countermark/contract';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {useObserved} from '../hooks/useObserved';
import {systemClock} from '../services/clock';
import type {Counter} from '../services/Counter';
import {Pairing} from '../services/pairing/Pairing';
import {usePlatform} from './PlatformContext';
import {requiredContext} from './requiredContext';

const [PairingContext, usePairing] = requiredContext<Pairing>('pairing');
const [CounterContext, useCounter] = requiredContext<Counter>('paired phone');
export {useCounter, usePairing};

export function PairingProvider({
  connectApi,
  children,
}: PropsWithChildren<{connectApi: ConnectApi}>): ReactElement {
  const platform = usePlatform();
  const [pairing] = useState(
    () => new Pairing({platform, connectApi, clock: systemClock}),
  );
  const {counter} = useObserved(pairing);

  useEffect(() => {
    void pairing.start();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') {
        pairing.counter?.resume();
      }
    });
    return () => {
      foreground.remove();
      void pairing.stop();
    };
  }, [pairing]);

  return (
    <PairingContext value={pairing}>
      <CounterContext value={counter}>{children}</CounterContext>
    </PairingContext>
  );
}
