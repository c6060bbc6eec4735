import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Disc} from './Disc';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** Picks a number from 1 to `max`. */
export function Stepper({label, value, max, onChange}: Props): ReactElement {
  const stepButton = (step: 1 | -1): ReactElement => {
    const isAllowed = value + step >= 1 && value + step <= max;
    const tone = isAllowed ? 'accent' : 'muted';
    return (
      <Tappable
        aria-label={step > 0 ? 'One more' : 'One fewer'}
        disabled={!isAllowed}
        onPress={() => onChange(value + step)}
        style={!isAllowed && styles.unavailable}>
        <Disc size={52} tone={tone}>
          <Glyph name={step > 0 ? 'plus' : 'minus'} ink={tone} size={28} />
        </Disc>
      </Tappable>
    );
  };
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {stepButton(-1)}
      <AppText
        variant="display"
        aria-live="polite"
        centered
        style={styles.value}>
        {value}
      </AppText>
      {stepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: {minWidth: 52},
  unavailable: {opacity: 0.5},
});
