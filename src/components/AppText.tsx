import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import {typeScale} from '../theme/metrics';
import type {Ink} from '../theme/palettes';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const color = usePalette()[ink];
  const alignment = centered ? styles.centered : styles.leading;
  return (
    <Text {...props} style={[typeScale[variant], {color}, alignment, style]} />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center', maxWidth: '100%'},
  // Stated, so that a right-to-left name stays beside its icon.
  leading: {textAlign: 'left'},
});
