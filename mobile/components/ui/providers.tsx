import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';

import { useIsDark } from '@/constants/dark-mode';
import { useColours } from '@/constants/theme';

import { KeyboardProvider } from './keyboard';
import { ToastHost } from './toast';

// In a browser this is off by default, and the keyboard could then reach the tabs that are not shown.
enableScreens();

/** Hands the one palette to Paper and the navigators. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  const colours = useColours();
  const isDark = useIsDark();

  const themes = useMemo(() => {
    const { primary, page, surface, ink, line, subtle } = colours;
    const paper = isDark ? MD3DarkTheme : MD3LightTheme;
    const navigation = isDark ? DarkTheme : DefaultTheme;
    return {
      paper: {
        ...paper,
        colors: {
          ...paper.colors,
          primary,
          onPrimary: colours['on-primary'],
          background: page,
          surface,
          surfaceVariant: subtle,
          onSurface: ink,
          outline: colours.outline,
          error: colours.danger,
        },
      },
      navigation: {
        ...navigation,
        colors: { ...navigation.colors, primary, background: page, card: surface, text: ink, border: line },
      },
    };
  }, [colours, isDark]);

  return (
    <KeyboardProvider>
      <PaperProvider theme={themes.paper}>
        <ThemeProvider value={themes.navigation}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
        </ThemeProvider>
      </PaperProvider>
    </KeyboardProvider>
  );
}
