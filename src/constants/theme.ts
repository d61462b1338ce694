import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, TONES} from './colors';
import type {ColorName, Tone} from './colors';
import {FONTS} from './typography';

function buildTheme(base: MD3Theme, colors: Record<ColorName, string>) {
  const font = {
    fontFamily: FONTS.medium,
    fontWeight: 'normal',
    letterSpacing: 0,
  } as const;
  return {
    ...base,
    fonts: configureFonts({config: font}),
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.outline,
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_COLORS);

export type AppTheme = typeof LIGHT_THEME;

export interface ColorPair {
  foreground: string;
  background: string;
}

export function useAppTheme() {
  return useTheme<AppTheme>();
}

export function useToneColors(tone: Tone): ColorPair {
  const {colors} = useAppTheme();
  return {
    foreground: colors[TONES[tone].foreground],
    background: colors[TONES[tone].background],
  };
}
