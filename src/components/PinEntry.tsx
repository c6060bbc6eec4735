import type {StaffMember} from '@countermark/contract';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCounter} from '../context/PairingContext';
import {usePlatform} from '../context/PlatformContext';
import {useLockoutCountdown} from '../hooks/useLockoutCountdown';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';
import {Glyph} from './Glyph';
import {Keypad} from './Keypad';

interface Props {
  member: StaffMember;
  onAccepted(): void;
}

export function PinEntry({member, onAccepted}: Props): ReactElement {
  const {pins} = useCounter();
  const platform = usePlatform();
  const countdown = useLockoutCountdown(member.id);
  const [typed, setTyped] = useState('');
  const [wasWrong, setWasWrong] = useState(false);
  const triesLeft = pins.triesLeft(member.id);

  async function addDigit(digit: string): Promise<void> {
    const pin = typed + digit;
    setTyped(pin);
    if (pin.length !== member.pinLength) {
      return;
    }
    if (await pins.accepts(member, pin)) {
      return onAccepted();
    }
    platform.playHaptic('refused');
    setTyped('');
    setWasWrong(pins.lockoutLeftMs(member.id) === 0);
  }

  if (countdown) {
    return (
      <EmptyState
        icon="lock-clock"
        tone="error"
        title={`Locked for ${countdown}`}
        text="Too many wrong PINs. Anyone else on the team can still sign in."
      />
    );
  }
  return (
    <View style={styles.entry}>
      <View
        accessible
        role="img"
        aria-label={`${typed.length} of ${member.pinLength} digits entered`}
        style={styles.dots}>
        {Array.from({length: member.pinLength}, (_, at) => (
          <Glyph
            key={at}
            name={at < typed.length ? 'circle' : 'circle-outline'}
          />
        ))}
      </View>
      <AppText ink={wasWrong ? 'error' : 'muted'} aria-live="polite" centered>
        {wasWrong
          ? `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`
          : 'Enter your PIN'}
      </AppText>
      <Keypad
        key={triesLeft}
        onDigit={addDigit}
        onDelete={() => setTyped(typed.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {gap: 14},
  dots: {flexDirection: 'row', justifyContent: 'center', gap: 10},
});
