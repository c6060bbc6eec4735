import type {ReactElement} from 'react';
import {AppText} from '../../../components/AppText';
import {Panel} from '../../../components/Panel';
import {Row} from '../../../components/Row';
import {useBusinessTime} from '../../../hooks/useBusinessTime';
import type {HistoryRow} from '../../../services/cards/cardView';
import {describeEvent, joinDetails} from '../../../utils/wording';

const EVENT_LOOKS = {
  stamp: {icon: 'stamper', tone: 'accent'},
  correction: {icon: 'undo-variant', tone: 'error'},
  reward_given: {icon: 'gift', tone: 'success'},
} as const;

export function CardHistory({history}: {history: HistoryRow[]}): ReactElement {
  const timeOf = useBusinessTime();
  return (
    <Panel title="Recent activity" flush>
      {history.map(entry => (
        <Row
          key={entry.id}
          {...EVENT_LOOKS[entry.type]}
          title={describeEvent(entry)}
          detail={joinDetails(
            entry.staffName ?? false,
            timeOf(entry.occurredAt),
          )}
          accessory={
            entry.isPending && (
              <AppText variant="caption" ink="warning">
                pending
              </AppText>
            )
          }>
          {entry.reason !== null && (
            <AppText variant="caption">“{entry.reason}”</AppText>
          )}
        </Row>
      ))}
      {history.length === 0 && (
        <Row icon="star-outline" tone="muted" greyed title="No stamps yet" />
      )}
    </Panel>
  );
}
