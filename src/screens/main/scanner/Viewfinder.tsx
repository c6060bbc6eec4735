import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {darkPalette, overlayColors} from '../../../theme/palettes';

const CORNERS =
  'M2 24V12A10 10 0 0 1 12 2H24 M76 2H88A10 10 0 0 1 98 12V24 ' +
  'M98 76V88A10 10 0 0 1 88 98H76 M24 98H12A10 10 0 0 1 2 88V76';

export function Viewfinder({
  isLookingUp,
}: {
  isLookingUp: boolean;
}): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <View aria-hidden style={styles.corners}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path
            d={CORNERS}
            fill="none"
            stroke={isLookingUp ? darkPalette.accent : darkPalette.onFill}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText ink="onFill" centered>
          {isLookingUp
            ? 'Looking up the card…'
            : 'Point at the code on their card'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 16,
  },
  corners: {width: 256, height: 256, flexShrink: 1},
  hint: {
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: 20,
    backgroundColor: overlayColors.scrim,
  },
});
