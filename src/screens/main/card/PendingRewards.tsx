import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {AppText} from '../../../components/AppText';
import {usePalette} from '../../../context/AppearanceContext';
import type {CardDetails} from '../../../services/cards/cardView';
import {CARD_RADIUS} from '../../../theme/metrics';
import {countOf, joinDetails} from '../../../utils/wording';

interface Props {
  details: CardDetails;
  onPress(): void;
}

export function PendingRewards({
  details: {counts, program},
  onPress,
}: Props): ReactElement | null {
  const backgroundColor = usePalette().successTint;
  if (counts.pendingRewards === 0) {
    return null;
  }
  return (
    <View style={[styles.rewards, {backgroundColor}]}>
      <AppText variant="strong" ink="success" centered>
        {joinDetails(
          `${countOf(counts.pendingRewards, 'reward')} waiting`,
          program.rewardTitle,
        )}
      </AppText>
      <ActionButton
        look="success"
        icon="gift"
        title="Mark reward given"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rewards: {gap: 10, padding: 12, borderRadius: CARD_RADIUS},
});
