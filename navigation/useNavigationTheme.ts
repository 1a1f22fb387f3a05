import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { DARK_PALETTE } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === DARK_PALETTE,
      colors: { ...DefaultTheme.colors, background: palette.background, primary: palette.accent },
    }),
    [palette],
  );
}
