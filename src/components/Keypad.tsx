import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import {CARD_RADIUS} from '../theme/metrics';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';

function shuffledDigits(): string[] {
  return Array.from('0123456789', digit => ({digit, place: Math.random()}))
    .sort((a, b) => a.place - b.place)
    .map(({digit}) => digit);
}

interface Props {
  onDigit(digit: string): void;
  onDelete(): void;
}

/** Shuffled each time it mounts, so a customer cannot read a PIN from where the finger goes. */
export function Keypad({onDigit, onDelete}: Props): ReactElement {
  const [digits] = useState(shuffledDigits);
  const backgroundColor = usePalette().mutedTint;
  const keys = digits.map(digit => (
    <Tappable
      key={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, {backgroundColor}]}>
      <AppText variant="display" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </Tappable>
  ));
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {keys.slice(0, -1)}
      <View style={styles.key} />
      {keys.slice(-1)}
      <Tappable aria-label="Delete digit" onPress={onDelete} style={styles.key}>
        <Glyph name="backspace-outline" ink="text" size={28} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  key: {flexBasis: '30%', flexGrow: 1, height: 64, borderRadius: CARD_RADIUS},
});
