import { DefaultTheme as NavigationTheme, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
// Not `MD3LightTheme` or `MD3DarkTheme`: Paper's Babel plugin does not know them, and would then bundle all of Paper.
import { DefaultTheme as PaperTheme, PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { useIsDark } from '@/constants/dark-mode';
import { useColours } from '@/constants/theme';

import { KeyboardProvider } from './keyboard';
import { ToastHost } from './toast';

// In a browser this is off by default, and the keyboard could then reach the tabs that are not shown.
enableScreens();

export function useNavigationTheme(): Theme {
  const { primary, page, surface, ink, line, danger } = useColours();
  const dark = useIsDark();
  return useMemo(
    () => ({
      ...NavigationTheme,
      dark,
      colors: { primary, background: page, card: surface, text: ink, border: line, notification: danger },
    }),
    [dark, primary, page, surface, ink, line, danger],
  );
}

function usePaperTheme(): typeof PaperTheme {
  const colours = useColours();
  const dark = useIsDark();
  return useMemo(
    () => ({
      ...PaperTheme,
      dark,
      colors: {
        ...PaperTheme.colors,
        primary: colours.primary,
        onPrimary: colours['on-primary'],
        background: colours.page,
        surface: colours.surface,
        surfaceVariant: colours.subtle,
        onSurface: colours.ink,
        outline: colours.outline,
        error: colours.danger,
      },
    }),
    [colours, dark],
  );
}

export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <PaperProvider theme={usePaperTheme()}>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
        </PaperProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
