import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useServices } from '../../context/services-context';
import { SettingsContext } from '../../context/settings-context';
import { TodayProvider } from '../../context/today-context';
import { getSettings } from '../../services/settings';
import { startApp } from '../../services/startup';
import { StartupFailureScreen } from './failure-screens';

const FONTS = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowCondensed_600SemiBold,
};

/** Renders `children` once the fonts, the database and the settings are ready. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const startupQuery = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services).then(() => true),
    // Exempts start-up from the refetch that follows every mutation.
    staleTime: 'static',
  });
  const settingsQuery = useQuery({
    queryKey: ['settings'],
    queryFn: () => getSettings(services),
    // Start-up may finish an interrupted import, which replaces the settings.
    enabled: startupQuery.isSuccess,
  });
  const isLoading = (!hasFonts && !fontError) || (settingsQuery.isPending && !startupQuery.isError);
  const theme = settingsQuery.data?.theme;

  useEffect(() => {
    if (theme) services.setNativeTheme?.(theme);
  }, [theme, services]);

  useEffect(() => {
    if (!isLoading) services.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return null;
  if (startupQuery.isError)
    return <StartupFailureScreen error={startupQuery.error} onRetry={startupQuery.refetch} />;
  if (!settingsQuery.data)
    return <StartupFailureScreen error={settingsQuery.error} onRetry={settingsQuery.refetch} />;

  return (
    <SettingsContext value={settingsQuery.data}>
      <TodayProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </TodayProvider>
    </SettingsContext>
  );
}
