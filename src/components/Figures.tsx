import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Ink} from '../theme/palettes';
import {formatNumber} from '../utils/wording';
import {AppText} from './AppText';

export interface Figure {
  label: string;
  value: number;
  ink: Ink;
}

export function Figures({figures}: {figures: Figure[]}): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({label, value, ink}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <AppText variant="display" ink={value === 0 ? 'muted' : ink} centered>
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" ink="muted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  figure: {flexGrow: 1},
});
