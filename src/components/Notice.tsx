import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import {CARD_RADIUS} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';
import {Tappable} from './Tappable';

interface Props {
  tone: Tone;
  icon: GlyphName;
  title?: string;
  text?: string;
  onPress?(): void;
}

export function Notice({
  tone,
  icon,
  title,
  text,
  onPress,
}: Props): ReactElement {
  const style = [styles.notice, {backgroundColor: usePalette()[`${tone}Tint`]}];
  const content = (
    <>
      <Glyph name={icon} ink={tone} />
      <View style={styles.words}>
        {title !== undefined && (
          <AppText variant="strong" ink={tone}>
            {title}
          </AppText>
        )}
        {text !== undefined && <AppText variant="caption">{text}</AppText>}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
      <Glyph name="chevron-right" ink={tone} />
    </Tappable>
  ) : (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: CARD_RADIUS,
  },
  words: {flex: 1, gap: 2},
});
