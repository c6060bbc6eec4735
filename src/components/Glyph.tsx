import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {usePalette} from '../context/AppearanceContext';
import type {Ink} from '../theme/palettes';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  ink?: Ink;
  size?: number;
}

/** Always decorative: the words beside it carry the meaning. */
export function Glyph({name, ink = 'accent', size = 24}: Props): ReactElement {
  const color = usePalette()[ink];
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
