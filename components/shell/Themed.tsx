import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { paperTheme } from '@/constants/paperTheme';
import { themedStyles, useTheme } from '@/constants/styles';
import { dark, fonts, fontSizes, light, lineHeightOf, size, space } from '@/constants/theme';

/** Gives the theme to the libraries that draw parts of the app. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={paperTheme(theme)}>
        <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: theme.colors.page } }}>
          <StatusBar style="auto" />
          {children}
          <Toaster
            theme={theme.dark ? 'light' : 'dark'}
            visibleToasts={2}
            position="top-center"
            // Below the header and its tabs, so that they stay in reach.
            offset={top + size.header + size.button + space.xs}
            positionerStyle={styles.toasts}
            toastOptions={{
              style: styles.toast,
              titleStyle: styles.title,
              descriptionStyle: styles.text,
              actionButtonStyle: styles.action,
              actionButtonTextStyle: styles.title,
            }}
          />
        </ThemeProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const small = { fontSize: fontSizes.small, lineHeight: lineHeightOf(fontSizes.small), fontWeight: 'normal' } as const;

// A toast takes the other theme's colours, so that it stands out from the cards beneath it.
const useStyles = themedStyles((theme) => {
  const { colors, tones } = theme.dark ? light : dark;
  return {
    action: { backgroundColor: tones.primary.tint, borderWidth: 0 },
    toasts: { maxWidth: size.form, alignSelf: 'center' },
    toast: { backgroundColor: colors.card },
    title: { ...small, fontFamily: fonts.bold, color: colors.heading },
    text: { ...small, fontFamily: fonts.regular, color: colors.body },
  };
});
