import {ThemeProvider, useTheme} from '@rneui/themed';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {darkPalette, lightPalette, type Palette} from '../theme/palettes';
import {elementsTheme} from '../theme/themes';

export function AppearanceProvider({
  children,
}: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => elementsTheme(isDark ? darkPalette : lightPalette, isDark),
    [isDark],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function usePalette(): Palette {
  return useTheme().theme.colors;
}
