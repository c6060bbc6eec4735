import {MESSAGES_PER_DAY, MESSAGE_GAP_MS} from '@countermark/contract';
import type {ReactElement} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {StackProps} from '../../navigation/routes';
import {formatNumber} from '../../utils/wording';
import {SentMessage} from './SentMessage';

export function MessageResultScreen({
  navigation,
  route,
}: StackProps<'MessageResult'>): ReactElement {
  const {message, mayBeEarlierTry} = route.params;
  const explanations = [
    {
      count: message.sentCount,
      word: 'sent',
      tone: 'success',
      icon: 'check-circle',
      text: 'It is on its way to their lock screens.',
    },
    {
      count: message.skippedCount,
      word: 'skipped',
      tone: 'warning',
      icon: 'timer-sand',
      text: `A customer gets one message in ${
        MESSAGE_GAP_MS / 60_000
      } minutes and ${MESSAGES_PER_DAY} in a day, at most.`,
    },
    {
      count: message.failedCount,
      word: 'failed',
      tone: 'error',
      icon: 'alert-circle',
      text: 'The card is not in a wallet, or the wallet did not answer.',
    },
    {
      count: message.pendingCount,
      word: 'still sending',
      tone: 'accent',
      icon: 'send-clock',
      text: 'You can leave. Messages will show the final counts.',
    },
  ] as const;
  return (
    <ScrollScreen
      footer={
        <ActionButton
          large
          icon="check"
          title="Done"
          onPress={navigation.goBack}
        />
      }>
      {mayBeEarlierTry && (
        <Notice
          tone="accent"
          icon="information"
          title="Only one version went out"
          text="You made changes after a try that got no answer. This is the version that reached the server first."
        />
      )}
      <SentMessage message={message} />
      {explanations.map(
        ({count, word, ...notice}) =>
          count > 0 && (
            <Notice
              key={word}
              title={`${formatNumber(count)} ${word}`}
              {...notice}
            />
          ),
      )}
    </ScrollScreen>
  );
}
