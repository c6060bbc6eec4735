import type {ReactElement} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {FailureNotice} from '../../components/FailureNotice';
import {Prompt} from '../../components/Prompt';
import {useCounter} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import type {QueueRow} from '../../services/queue/queueReport';

interface Props {
  row: QueueRow;
  onClose(): void;
}

export function RemovalPrompt({row, onClose}: Props): ReactElement {
  const {queue} = useCounter();
  const remove = useAction(() => queue.discard(row.id).then(onClose));
  const wasAnswered = row.state === 'rejected';
  const verb = wasAnswered ? 'Dismiss' : 'Discard';
  return (
    <Prompt title={`${verb} this stamp?`} onClose={onClose}>
      <AppText>
        {wasAnswered
          ? 'The server refused it, so no card changed. It only leaves this list.'
          : "It will not be sent again, and may never reach the customer's card. This cannot be undone."}
      </AppText>
      <FailureNotice title="Still on the list" error={remove.error} />
      <ActionButton
        look="danger"
        icon="delete"
        title={verb}
        busy={remove.isRunning}
        onPress={remove.run}
      />
    </Prompt>
  );
}
