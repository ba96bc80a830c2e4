import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { DialogProvider } from '../../components/dialogs/dialog-context';
import { useColors, useThemeName } from '../../components/theme';
import { useNotificationTaps } from './use-notification-taps';

/** A route file named `new` or `edit` is a form, and opens as a modal. */
const FORM_ROUTE_NAME = /\/(new|edit)$/;

export function RootStack(): ReactNode {
  useNotificationTaps();
  const isDark = useThemeName() === 'dark';
  const { background, surface, text, border, accent } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: surface, text, border, primary: accent };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // With an explicit `card`, iOS puts a notification's screen behind an open form.
          presentation: FORM_ROUTE_NAME.test(route.name) ? 'fullScreenModal' : undefined,
        })}
        screenLayout={({ children }) => <DialogProvider>{children}</DialogProvider>}
      />
    </ThemeProvider>
  );
}
