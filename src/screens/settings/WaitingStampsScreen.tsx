import {useState, type ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Figures} from '../../components/Figures';
import {Panel} from '../../components/Panel';
import {ScreenFrame} from '../../components/ScreenFrame';
import {WhenQueueIsRead} from '../../components/WhenQueueIsRead';
import {useCounter} from '../../context/PairingContext';
import {useObserved} from '../../hooks/useObserved';
import type {StackProps} from '../../navigation/routes';
import {listQueue, type QueueRow} from '../../services/queue/queueReport';
import {LIST_WINDOW, PAGE_PADDING, TOUCH_TARGET} from '../../theme/metrics';
import {QueueRowItem} from './QueueRowItem';
import {RemovalPrompt} from './RemovalPrompt';
import {SyncNowButton} from './SyncNowButton';

export function WaitingStampsScreen({
  navigation,
}: StackProps<'WaitingStamps'>): ReactElement {
  const {queue, sender} = useCounter();
  const {waiting, needsAttention} = listQueue({
    queue: useObserved(queue),
    sender: useObserved(sender),
  });
  const [removing, setRemoving] = useState<QueueRow>();
  // A day's waiting stamps would otherwise bury the ones that need attention.
  const [isFolded, setIsFolded] = useState(false);
  const sections = [
    {key: 'Waiting', rows: waiting, data: isFolded ? [] : waiting},
    {key: 'Needs attention', rows: needsAttention, data: needsAttention},
  ].filter(({rows}) => rows.length > 0);

  return (
    <WhenQueueIsRead>
      <ScreenFrame>
        <SectionList
          sections={sections}
          keyExtractor={row => row.id}
          windowSize={LIST_WINDOW}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.content}
          ListHeaderComponentStyle={styles.summary}
          ListHeaderComponent={
            <Panel>
              <Figures
                figures={[
                  {label: 'Waiting', value: waiting.length, ink: 'warning'},
                  {
                    label: 'Needs attention',
                    value: needsAttention.length,
                    ink: 'error',
                  },
                ]}
              />
              <SyncNowButton />
            </Panel>
          }
          ListEmptyComponent={
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title="Everything is sent"
              text="Stamps given without a connection wait here until it returns."
            />
          }
          renderSectionHeader={({section}) => (
            <View style={styles.section}>
              <AppText role="heading" variant="strong">
                {section.key}
              </AppText>
              {section.rows === waiting && (
                <ActionButton
                  look="link"
                  title={isFolded ? 'Show' : 'Hide'}
                  onPress={() => setIsFolded(!isFolded)}
                />
              )}
            </View>
          )}
          renderItem={({item}) => (
            <QueueRowItem
              row={item}
              onOpenCard={serial =>
                navigation.navigate('ManualEntry', {serial})
              }
              onRemove={setRemoving}
            />
          )}
        />
        {removing && (
          <RemovalPrompt
            row={removing}
            onClose={() => setRemoving(undefined)}
          />
        )}
      </ScreenFrame>
    </WhenQueueIsRead>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  summary: {padding: PAGE_PADDING, paddingBottom: 4},
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingLeft: 16,
    paddingRight: 6,
  },
});
