import type {ReactElement} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {FailureNotice} from '../../components/FailureNotice';
import {useCounter} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import {useBusinessTime} from '../../hooks/useBusinessTime';
import {useObserved} from '../../hooks/useObserved';

export function SyncNowButton(): ReactElement {
  const counter = useCounter();
  const {lastSyncAt} = useObserved(counter.statusCheck);
  const timeOf = useBusinessTime();
  const sync = useAction(() => counter.syncNow());
  return (
    <>
      <FailureNotice title="Not synced" error={sync.error} />
      <ActionButton
        look="secondary"
        icon="sync"
        title="Sync now"
        busy={sync.isRunning}
        onPress={sync.run}
      />
      <AppText variant="caption" ink="muted" centered>
        {lastSyncAt ? `Last sync ${timeOf(lastSyncAt)}` : 'Not synced yet'}
      </AppText>
    </>
  );
}
