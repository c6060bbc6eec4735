import type {ReactElement} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {DiscardWarning} from '../../components/DiscardWarning';
import {FailureNotice} from '../../components/FailureNotice';
import {usePairing} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import {WouldDiscardError} from '../../services/pairing/Pairing';
import {countOf} from '../../utils/wording';

export function UnpairConfirmation({
  onCancel,
}: {
  onCancel(): void;
}): ReactElement {
  const pairing = usePairing();
  const {run, isRunning, error} = useAction((discards: number) =>
    pairing.unpair(discards),
  );
  if (error instanceof WouldDiscardError) {
    return (
      <>
        <DiscardWarning
          count={error.count}
          text="They have not been added to customers' cards. To keep them, connect this phone and check Waiting stamps first."
        />
        <ActionButton look="secondary" title="Keep them" onPress={onCancel} />
        <ActionButton
          look="danger"
          icon="delete"
          title={`Discard ${countOf(error.count, 'stamp')} and unpair`}
          onPress={() => run(error.count)}
        />
      </>
    );
  }
  return (
    <>
      <AppText>
        Waiting stamps are sent first. Then this phone's data is cleared, and it
        needs the owner's password to be used again.
      </AppText>
      <FailureNotice title="Still paired" error={error} />
      <ActionButton
        look="danger"
        icon="cellphone-off"
        title="Unpair"
        busy={isRunning}
        onPress={() => run(0)}
      />
    </>
  );
}
