import type {Message} from '@countermark/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Figures, type Figure} from '../../components/Figures';
import {Panel} from '../../components/Panel';
import {useBusinessTime} from '../../hooks/useBusinessTime';
import {joinDetails} from '../../utils/wording';

function deliveryFigures(message: Message): Figure[] {
  const settled: Figure[] = [
    {label: 'Sent', value: message.sentCount, ink: 'success'},
    {label: 'Skipped', value: message.skippedCount, ink: 'warning'},
    {label: 'Failed', value: message.failedCount, ink: 'error'},
  ];
  return message.pendingCount > 0
    ? [
        ...settled,
        {label: 'Still sending', value: message.pendingCount, ink: 'accent'},
      ]
    : settled;
}

export function SentMessage({message}: {message: Message}): ReactElement {
  const timeOf = useBusinessTime();
  return (
    <Panel>
      <View>
        <AppText variant="caption" ink="muted">
          {joinDetails(message.authorName, timeOf(message.createdAt))}
        </AppText>
        <AppText>{message.text}</AppText>
      </View>
      <Figures figures={deliveryFigures(message)} />
    </Panel>
  );
}
