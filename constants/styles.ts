import { StyleSheet, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';
import { dark, light, size, type Theme } from './theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Builds a style sheet once for each theme, and answers with the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (theme: Theme) => Sheet): () => Sheet {
  const [inLight, inDark] = [light, dark].map((theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return useTheme().dark ? inDark : inLight;
  };
}

export function useTwoPanes(): boolean {
  return useWindowDimensions().width >= size.twoPanes;
}

/** Keeps content at a readable width on a tablet. */
export const capped: ViewStyle = { width: '100%', maxWidth: size.content, alignSelf: 'center' };
