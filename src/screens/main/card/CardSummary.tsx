import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Disc} from '../../../components/Disc';
import {Glyph} from '../../../components/Glyph';
import {Panel} from '../../../components/Panel';
import {ProgressRing} from '../../../components/ProgressRing';
import type {CardView} from '../../../services/cards/cardView';
import {CardHeading} from './CardHeading';
import {CardTags} from './CardTags';

interface Props {
  view: CardView;
  adding: number;
}

export function CardSummary({view, adding}: Props): ReactElement {
  const ringSize = Math.min(useWindowDimensions().height / 4, 210);
  const {details} = view;
  return (
    <Panel>
      <CardHeading view={view} />
      {details ? (
        <ProgressRing
          stamps={details.counts.stampCount}
          required={details.program.stampsRequired}
          adding={adding}
          size={ringSize}
        />
      ) : (
        <View style={styles.unchecked}>
          <Disc size={ringSize / 2} tone="warning">
            <Glyph
              name="cloud-question-outline"
              ink="warning"
              size={ringSize / 4}
            />
          </Disc>
          <AppText centered>
            This card is not checked yet. You can stamp it now; it is checked
            when the server answers.
          </AppText>
        </View>
      )}
      <CardTags view={view} />
    </Panel>
  );
}

const styles = StyleSheet.create({unchecked: {alignItems: 'center', gap: 14}});
