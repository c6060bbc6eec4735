import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Disc} from '../../components/Disc';
import {Glyph} from '../../components/Glyph';
import {usePalette} from '../../context/AppearanceContext';
import {CARD_RADIUS} from '../../theme/metrics';
import {overlayColors} from '../../theme/palettes';

interface Props {
  sender: string;
  text: string;
}

export function LockScreenPreview({sender, text}: Props): ReactElement {
  const backgroundColor = usePalette().surface;
  return (
    <View
      role="group"
      aria-label="Lock screen preview"
      style={styles.lockScreen}>
      <AppText variant="caption" ink="onFill" centered>
        On their lock screen
      </AppText>
      <View style={[styles.notification, {backgroundColor}]}>
        <Disc size={36}>
          <Glyph name="wallet" size={20} />
        </Disc>
        <View style={styles.words}>
          <AppText variant="strong">{sender}</AppText>
          <AppText ink={text ? 'text' : 'muted'}>
            {text || 'Your message appears here.'}
          </AppText>
        </View>
        <AppText variant="caption" ink="muted">
          now
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    gap: 10,
    padding: 12,
    borderRadius: CARD_RADIUS,
    backgroundColor: overlayColors.wallpaper,
  },
  notification: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
  words: {flex: 1},
});
