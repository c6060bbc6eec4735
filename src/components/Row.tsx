import {ListItem} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PRESSED_OPACITY} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './Glyph';

export interface RowProps extends PropsWithChildren {
  icon: GlyphName;
  title: string;
  tone?: Tone;
  detail?: string;
  /** Shown at the right, before any chevron. */
  accessory?: ReactElement | false;
  greyed?: boolean;
  onPress?(): void;
  choice?: {role: 'checkbox' | 'radio'; checked: boolean};
}

export function Row({
  icon,
  title,
  tone,
  detail,
  accessory,
  greyed,
  onPress,
  choice,
  children,
}: RowProps): ReactElement {
  return (
    <ListItem
      topDivider
      onPress={onPress}
      role={choice?.role ?? (onPress && 'button')}
      aria-checked={choice?.checked}
      style={onPress && (({pressed}) => pressed && styles.pressed)}>
      <Glyph name={icon} ink={tone} />
      <ListItem.Content style={styles.content}>
        <AppText ink={greyed ? 'muted' : 'text'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" ink="muted">
            {detail}
          </AppText>
        )}
        {children}
      </ListItem.Content>
      {accessory}
      {onPress && !choice && <Glyph name="chevron-right" ink="muted" />}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'stretch'},
  pressed: {opacity: PRESSED_OPACITY},
});
