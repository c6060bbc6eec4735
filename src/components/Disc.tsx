import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import type {Tone} from '../theme/palettes';

interface Props extends PropsWithChildren {
  size: number;
  tone?: Tone;
}

export function Disc({size, tone = 'accent', children}: Props): ReactElement {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <View aria-hidden style={[styles.disc, shape, {backgroundColor}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
