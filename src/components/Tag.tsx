import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import type {Tone} from '../theme/palettes';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';

interface Props {
  tone: Tone;
  icon: GlyphName;
  label: string;
}

export function Tag({tone, icon, label}: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.tag, {backgroundColor}]}>
      <Glyph name={icon} ink={tone} size={16} />
      <AppText variant="caption" ink={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
  label: {flexShrink: 1},
});
