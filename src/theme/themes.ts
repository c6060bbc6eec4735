import type {Theme} from '@react-navigation/native';
import {createTheme, type CreateThemeOptions} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {CARD_RADIUS, CONTROL_RADIUS, TOUCH_TARGET, typeScale} from './metrics';
import {overlayColors, type Palette} from './palettes';

declare module '@rneui/themed' {
  interface Colors extends Palette {}
}

/** A style prop adds to these only if it is an object or an array: a bare `false` replaces them. */
export function elementsTheme(
  colors: Palette,
  isDark: boolean,
): CreateThemeOptions {
  const themeColors = {...colors, white: colors.surface, black: colors.text};
  return createTheme({
    mode: isDark ? 'dark' : 'light',
    lightColors: themeColors,
    darkColors: themeColors,
    components: {
      Button: {
        radius: CONTROL_RADIUS,
        buttonStyle: {minHeight: TOUCH_TARGET, gap: 8},
        titleStyle: {...typeScale.strong, flexShrink: 1},
        disabledTitleStyle: {color: colors.muted},
      },
      Card: {
        containerStyle: {
          margin: 0,
          padding: 0,
          overflow: 'hidden',
          borderRadius: CARD_RADIUS,
          borderWidth: StyleSheet.hairlineWidth,
          borderColor: colors.divider,
          shadowOpacity: 0,
          elevation: 0,
        },
      },
      Dialog: {
        backdropStyle: {backgroundColor: overlayColors.scrim},
        overlayStyle: {
          width: '92%',
          maxWidth: 400,
          maxHeight: '90%',
          padding: 0,
          borderRadius: CARD_RADIUS,
          backgroundColor: colors.surface,
        },
      },
      Input: {
        renderErrorMessage: false,
        placeholderTextColor: colors.muted,
        containerStyle: {paddingHorizontal: 0},
        labelStyle: {
          ...typeScale.caption,
          color: colors.muted,
          marginBottom: 4,
        },
        inputContainerStyle: {
          borderWidth: 1,
          borderRadius: CONTROL_RADIUS,
          borderColor: colors.outline,
        },
        inputStyle: {
          minWidth: 0,
          minHeight: TOUCH_TARGET,
          paddingHorizontal: 12,
          borderRadius: CONTROL_RADIUS,
          fontSize: 17,
        },
        errorStyle: {
          ...typeScale.caption,
          marginHorizontal: 0,
          marginBottom: 0,
        },
      },
      ListItem: {
        pad: 12,
        containerStyle: {
          minHeight: 56,
          paddingVertical: 10,
          paddingHorizontal: 16,
          backgroundColor: colors.surface,
        },
      },
    },
  });
}

export function navigationTheme(colors: Palette, isDark: boolean): Theme {
  return {
    fonts: {
      regular: {fontFamily: 'System', fontWeight: '400'},
      medium: {fontFamily: 'System', fontWeight: '500'},
      bold: {fontFamily: 'System', fontWeight: '600'},
      heavy: {fontFamily: 'System', fontWeight: '700'},
    },
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
