import { NavigationContainer, ThemeProvider } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastHost } from '../components/feedback/ToastHost';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { resolveLanguage } from '../domain/languages';
import { useClock } from '../hooks/use-clock';
import { usePreferredTheme } from '../hooks/use-preferred-theme';
import { ReducedMotionContext, useSystemReducedMotion } from '../hooks/use-reduced-motion';
import { useServices } from '../hooks/use-services';
import { createI18n } from '../i18n/create-i18n';
import { useStoreSelector } from '../redux/hooks';
import { CrashScreen } from '../screens/CrashScreen';
import { RootNavigator } from './RootNavigator';

/** Applies the language, the theme and the motion setting to everything that the app draws. */
export function AppShell(): ReactElement {
  const { device, sharing } = useServices();
  const languagePreference = useStoreSelector(state => state.preferences.language);
  const isSignedIn = useStoreSelector(state => state.session.isSignedIn);
  const theme = usePreferredTheme();
  const language = resolveLanguage(languagePreference, device.getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);
  const isMotionReduced = useSystemReducedMotion();
  useClock();

  useEffect(() => {
    device.hideSplashScreen();
    // The app that received an export has finished reading it by the next launch.
    sharing.removeSharedFiles();
  }, [device, sharing]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={theme}>
        <ReducedMotionContext value={isMotionReduced}>
          <ErrorBoundary Fallback={CrashScreen}>
            {/* The key removes every open screen and sheet when the session starts or ends. */}
            <NavigationContainer key={String(isSignedIn)} theme={theme}>
              <SheetProvider>
                <RootNavigator />
              </SheetProvider>
            </NavigationContainer>
          </ErrorBoundary>
          <ToastHost />
        </ReducedMotionContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}
