import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts, radius, type Theme } from './theme';

export function paperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.m,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: tones.primary.fill,
      onPrimary: colors.onFill,
      error: tones.danger.text,
      background: colors.card,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.body,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
    },
  };
}
