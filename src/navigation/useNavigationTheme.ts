import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDarkMode } from '../theme';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkMode,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDarkMode],
  );
}
