import type {ReactElement} from 'react';
import {BareScreen} from '../components/BareScreen';
import {EmptyState} from '../components/EmptyState';
import {Spinner} from '../components/Spinner';
import {usePairing} from '../context/PairingContext';
import {useObserved} from '../hooks/useObserved';

export function StartingScreen(): ReactElement {
  const pairing = useObserved(usePairing());
  return (
    <BareScreen>
      {pairing.state.phase === 'start_failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Cannot open this phone's storage"
          text="Waiting stamps are kept. If this goes on, restart the phone."
          action={{
            title: 'Retry',
            icon: 'refresh',
            onPress: () => pairing.start(),
          }}
        />
      ) : (
        <Spinner label="Starting" />
      )}
    </BareScreen>
  );
}
