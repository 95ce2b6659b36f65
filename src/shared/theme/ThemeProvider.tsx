import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Appearance, useColorScheme} from 'react-native';

import {darkColors, lightColors, type ThemeColors} from './colors';

export type AppearancePreference = 'system' | 'light' | 'dark';

const ThemeContext = createContext(lightColors);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{appearance: AppearancePreference}>): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The system's date and time pickers follow this.
  useEffect(
    () =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    [appearance],
  );

  return (
    <ThemeContext value={scheme === 'dark' ? darkColors : lightColors}>
      {children}
    </ThemeContext>
  );
}

export function useThemeColors(): ThemeColors {
  return useContext(ThemeContext);
}

export function useThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): Styles {
  const colors = useThemeColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
