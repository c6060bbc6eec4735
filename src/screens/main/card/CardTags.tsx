import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {useCounter} from '../../../context/PairingContext';
import {useBusinessTime} from '../../../hooks/useBusinessTime';
import type {CardView} from '../../../services/cards/cardView';
import {countOf} from '../../../utils/wording';

function describeWaiting({waitingStamps, waitingCount}: CardView): string {
  if (waitingStamps === 0) {
    return `${countOf(waitingCount, 'change')} pending`;
  }
  return `${waitingStamps > 0 ? '+' : '−'}${Math.abs(waitingStamps)} pending`;
}

/** How far the counts can be trusted: what has not been sent, and when the server last spoke. */
export function CardTags({view}: {view: CardView}): ReactElement {
  const isFresh = useCounter().cards.checkOf(view.serial) === 'fresh';
  const timeOf = useBusinessTime();
  return (
    <View style={styles.tags}>
      {view.waitingCount > 0 && (
        <Tag
          tone="warning"
          icon="clock-outline"
          label={describeWaiting(view)}
        />
      )}
      {view.details && (
        <Tag
          tone="muted"
          icon={isFresh ? 'cloud-check-outline' : 'history'}
          label={
            isFresh
              ? 'Up to date'
              : `Last checked ${timeOf(view.details.checkedAt)}`
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
