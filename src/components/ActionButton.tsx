import {Button} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../context/AppearanceContext';
import {Glyph, type GlyphName} from './Glyph';

const LOOKS = {
  primary: {fill: 'primary', ink: 'onFill'},
  success: {fill: 'successFill', ink: 'onFill'},
  danger: {fill: 'errorFill', ink: 'onFill'},
  secondary: {fill: 'accentTint', ink: 'accent'},
  link: {fill: null, ink: 'accent'},
} as const;

export interface ActionButtonProps {
  title: string;
  onPress(): void;
  icon?: GlyphName;
  look?: keyof typeof LOOKS;
  /** For a screen's main action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function ActionButton({
  title,
  onPress,
  icon,
  look = 'primary',
  large,
  busy,
  disabled,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const {fill, ink} = LOOKS[look];
  return (
    <Button
      title={title}
      aria-label={title}
      onPress={() => onPress()}
      icon={
        icon && <Glyph name={icon} ink={disabled ? 'muted' : ink} size={22} />
      }
      type={fill ? 'solid' : 'clear'}
      color={fill ? palette[fill] : undefined}
      buttonStyle={[large && styles.large]}
      titleStyle={[{color: palette[ink]}, large && styles.largeTitle]}
      loading={busy}
      loadingProps={{color: palette[ink], 'aria-label': 'Working'}}
      disabled={disabled}
    />
  );
}

const styles = StyleSheet.create({
  large: {minHeight: 58},
  largeTitle: {fontSize: 19},
});
