import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Disc} from '../../../components/Disc';
import {Glyph} from '../../../components/Glyph';
import {Panel} from '../../../components/Panel';
import {ProgressRing} from '../../../components/ProgressRing';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import type {CardView} from '../../../services/cards/cardView';
import {CardHeading} from './CardHeading';
import {CardTags} from './CardTags';

const RING_SIZES = {tall: 210, short: 148, beside: 112};

interface Props {
  view: CardView;
  adding: number;
}

export function CardSummary({view, adding}: Props): ReactElement {
  const {details} = view;
  const screen = useIsShortScreen() ? 'short' : 'tall';
  // Under a reward, a short screen has no room to stack the name and the count.
  const isBeside =
    screen === 'short' && Boolean(details?.counts.pendingRewards);
  return (
    <Panel>
      <View style={[styles.summary, isBeside && styles.beside]}>
        <View style={isBeside && styles.besideHeading}>
          <CardHeading view={view} />
        </View>
        {details ? (
          <ProgressRing
            stamps={details.counts.stampCount}
            required={details.program.stampsRequired}
            adding={adding}
            size={RING_SIZES[isBeside ? 'beside' : screen]}
          />
        ) : (
          <View style={styles.unchecked}>
            <Disc size={80} tone="warning">
              <Glyph name="cloud-question-outline" ink="warning" size={40} />
            </Disc>
            <AppText centered>
              This card is not checked yet. You can stamp it now; it is checked
              when the server answers.
            </AppText>
          </View>
        )}
      </View>
      {(details || view.waitingCount > 0) && <CardTags view={view} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 14},
  beside: {flexDirection: 'row', alignItems: 'center'},
  besideHeading: {flex: 1},
  unchecked: {alignItems: 'center', gap: 14},
});
