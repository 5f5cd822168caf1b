import '../global.css';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_900Black } from '@expo-google-fonts/dm-sans/900Black';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DisplayProvider } from './components/ui/DisplayProvider';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { SheetProvider } from './components/ui/SheetProvider';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { Toast } from './components/ui/Toast';
import { AppContext, type AppDependencies } from './hooks/useAppContext';
import { AppNavigation } from './navigation/AppNavigation';

/** Renders nothing, behind the splash screen, until the stores and fonts are loaded. */
export function App({ services, stores }: AppDependencies) {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const [areFontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
    DMSans_900Black,
  });
  const [isHydrated, setIsHydrated] = useState(false);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const endSession = stores.hydrate().then(() => {
      const stopSession = stores.startSession();
      setIsHydrated(true);
      return stopSession;
    });
    return () => void endSession.then((stopSession) => stopSession());
  }, [stores]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  /** The open article may be the cause, so the retry starts without it. */
  function handleRenderError(error: unknown): void {
    stores.state.logError(error);
    stores.state.reader.setState({ article: null });
  }

  if (!isReady) return null;
  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <DisplayProvider>
              <ErrorBoundary onError={handleRenderError}>
                <SheetProvider>
                  <AppNavigation />
                </SheetProvider>
                <Toast />
              </ErrorBoundary>
            </DisplayProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
