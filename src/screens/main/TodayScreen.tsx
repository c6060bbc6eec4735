import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {RefreshControl} from 'react-native';
import {Figures} from '../../components/Figures';
import {LoadState} from '../../components/LoadState';
import {Notice} from '../../components/Notice';
import {Panel} from '../../components/Panel';
import {RefreshBar} from '../../components/RefreshBar';
import {Row} from '../../components/Row';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCounter} from '../../context/PairingContext';
import {useAction} from '../../hooks/useAction';
import {useBusinessTime} from '../../hooks/useBusinessTime';
import {useObserved} from '../../hooks/useObserved';
import {useOnReconnect} from '../../hooks/useOnReconnect';
import {isOutage} from '../../services/api/ServerLink';
import {describeFailure} from '../../utils/describeFailure';
import {formatDate} from '../../utils/formatTime';
import {succeeds} from '../../utils/succeeds';
import {branchName, countOf, joinDetails} from '../../utils/wording';

export function TodayScreen(): ReactElement {
  const {today, directory, queue} = useCounter();
  const {latest} = useObserved(today);
  const {branches} = useObserved(directory).current;
  const timeOf = useBusinessTime();
  const {
    run: refresh,
    isRunning,
    error,
  } = useAction(useCallback(() => today.refresh(), [today]));
  useFocusEffect(
    useCallback(() => {
      void refresh();
      // Stamps that were still on their way would be missing from that reply.
      return queue.subscribe(
        () => queue.waiting.size === 0 && succeeds(today.refresh()),
      );
    }, [refresh, queue, today]),
  );
  useOnReconnect(() => error && refresh());

  if (!latest) {
    return (
      <LoadState subject="today's figures" error={error} onRetry={refresh} />
    );
  }
  const totals = new Map(latest.branches.map(row => [row.branchId, row]));
  const branchIds = new Set([...branches.map(({id}) => id), ...totals.keys()]);
  return (
    <ScrollScreen
      refreshControl={
        <RefreshControl refreshing={isRunning} onRefresh={refresh} />
      }>
      {Boolean(error) && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={joinDetails(
            isOutage(error) && 'Offline',
            `Figures from ${timeOf(latest.fetchedAt)}`,
          )}
          text={
            isOutage(error)
              ? 'Stamps given since then are not counted here yet.'
              : describeFailure(error)
          }
        />
      )}
      <Panel title={formatDate(latest.date)}>
        <Figures
          figures={[
            {label: 'Stamps', value: latest.stamps, ink: 'accent'},
            {
              label: 'Rewards given',
              value: latest.rewardsGiven,
              ink: 'success',
            },
            {label: 'New cards', value: latest.newCards, ink: 'text'},
          ]}
        />
      </Panel>
      {branchIds.size > 0 && (
        <Panel title="By branch" flush>
          {Array.from(branchIds, id => (
            <Row
              key={id}
              icon={id ? 'store' : 'store-off-outline'}
              title={branchName(branches, id)}
              detail={joinDetails(
                countOf(totals.get(id)?.stamps ?? 0, 'stamp'),
                `${countOf(totals.get(id)?.rewardsGiven ?? 0, 'reward')} given`,
              )}
            />
          ))}
        </Panel>
      )}
      <RefreshBar
        label={`Updated ${timeOf(latest.fetchedAt)}`}
        busy={isRunning}
        onRefresh={refresh}
      />
    </ScrollScreen>
  );
}
