import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {Row} from '../../components/Row';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCounter} from '../../context/PairingContext';
import {useObserved} from '../../hooks/useObserved';
import type {StackNavigation} from '../../navigation/routes';
import {countQueue} from '../../services/queue/queueReport';
import {branchName, countOf} from '../../utils/wording';
import {QUEUE_IS_KEPT} from '../auth/SetupReasonNotice';
import {BranchChoices} from './BranchChoices';
import {OwnerPrompt} from './OwnerPrompt';
import {SyncNowButton} from './SyncNowButton';
import {UnpairConfirmation} from './UnpairConfirmation';

type OwnerTask = 'Branch' | 'Pair again' | 'Unpair device';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const {directory, session, queue, sender} = useCounter();
  const {business, device, branches} = useObserved(directory).current;
  const {waiting, needsAttention} = countQueue({
    queue: useObserved(queue),
    sender: useObserved(sender),
  });
  const [task, setTask] = useState<OwnerTask>();
  const closeTask = (): void => setTask(undefined);
  const openQueue = (): void => navigation.navigate('WaitingStamps');

  return (
    <ScrollScreen
      footer={
        session.isSettingUp && (
          <ActionButton
            large
            icon="check"
            title="Start stamping"
            onPress={() => session.end()}
          />
        )
      }>
      {session.isSettingUp && (
        <Notice
          tone="success"
          icon="check-circle"
          title="This phone is paired"
          text={
            branches.length > 0
              ? 'Choose the branch where it is used.'
              : undefined
          }
        />
      )}
      <Panel title="This phone" flush>
        <Row
          icon="store"
          title="Branch"
          detail={branchName(branches, device.branchId)}
          onPress={() => setTask('Branch')}
        />
        <Row icon="cellphone" title="Name" detail={device.name} />
        <Row icon="domain" title="Business" detail={business.name} />
      </Panel>
      <Panel title="Sync" flush>
        <Row
          icon="clock-outline"
          tone={waiting > 0 ? 'warning' : 'accent'}
          title="Waiting"
          detail={waiting > 0 ? countOf(waiting, 'stamp') : 'Nothing'}
          onPress={openQueue}
        />
        <Row
          icon="alert-circle-outline"
          tone={needsAttention > 0 ? 'error' : 'accent'}
          title="Needs attention"
          detail={
            needsAttention > 0 ? countOf(needsAttention, 'stamp') : 'Nothing'
          }
          onPress={openQueue}
        />
        <View style={styles.sync}>
          <SyncNowButton />
        </View>
      </Panel>
      <Panel title="Pairing" flush>
        <Row
          icon="server-network"
          title="Pair again"
          detail={directory.secrets.serverUrl}
          onPress={() => setTask('Pair again')}
        />
        <Row
          icon="cellphone-off"
          tone="error"
          title="Unpair device"
          onPress={() => setTask('Unpair device')}
        />
      </Panel>

      {task && (
        <OwnerPrompt title={task} onClose={closeTask}>
          {task === 'Branch' && <BranchChoices onChosen={closeTask} />}
          {task === 'Unpair device' && (
            <UnpairConfirmation onCancel={closeTask} />
          )}
          {task === 'Pair again' && (
            <>
              <AppText>
                For when the server has a new address. {QUEUE_IS_KEPT}
              </AppText>
              <ActionButton
                icon="arrow-right"
                title="Continue"
                onPress={() => {
                  closeTask();
                  navigation.navigate('DeviceSetup');
                }}
              />
            </>
          )}
        </OwnerPrompt>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({sync: {gap: 10, padding: 16, paddingTop: 6}});
