import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {FailureNotice} from '../../components/FailureNotice';
import {Notice} from '../../components/Notice';
import {RefreshBar} from '../../components/RefreshBar';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useCounter} from '../../context/PairingContext';
import {useObserved} from '../../hooks/useObserved';
import {usePagedList} from '../../hooks/usePagedList';
import type {TabProps} from '../../navigation/routes';
import {LIST_WINDOW, PAGE_PADDING} from '../../theme/metrics';
import {PagedListFooter} from './PagedListFooter';
import {SentMessage} from './SentMessage';

export function MessageHistoryScreen({
  navigation,
}: TabProps<'Messages'>): ReactElement {
  const {link, directory} = useCounter();
  const {canMessage} = useObserved(directory).current;
  const history = usePagedList(
    useCallback(
      (cursor?: string) => link.request(api => api.messages.history(cursor)),
      [link],
    ),
  );
  useFocusEffect(history.reload);

  return (
    <ScreenFrame
      footer={
        canMessage ? (
          <ActionButton
            large
            icon="pencil"
            title="New message"
            onPress={() => navigation.navigate('MessageAudience')}
          />
        ) : (
          <Notice
            tone="warning"
            icon="message-off"
            title="Messages are not set up"
            text="The server is not connected to customers' wallets. Ask whoever runs it to add a pass notifier."
          />
        )
      }>
      <FlatList
        data={history.loaded?.items}
        renderItem={({item}) => <SentMessage message={item} />}
        windowSize={LIST_WINDOW}
        onEndReached={history.loadMore}
        refreshing={false}
        onRefresh={history.reload}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          history.loaded && (
            <>
              <RefreshBar
                label="Sent messages"
                busy={history.isLoading}
                onRefresh={history.reload}
              />
              <FailureNotice title="Not up to date" error={history.error} />
            </>
          )
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <PagedListFooter
            list={history}
            subject="messages"
            empty={{
              icon: 'message-text-outline',
              title: 'No messages yet',
              text: "A message appears on customers' lock screens, from their wallet card.",
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
  },
  footer: {flexGrow: 1},
});
