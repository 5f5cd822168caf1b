import '../global.css';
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

/** Renders nothing, behind the splash screen, until the stores are hydrated. */
export function App({ services, stores }: AppDependencies) {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    const endSession = stores.hydrate().then(() => {
      const stopSession = stores.startSession();
      setIsHydrated(true);
      return stopSession;
    });
    return () => void endSession.then((stopSession) => stopSession());
  }, [stores]);

  useEffect(() => {
    if (isHydrated) hideSplashScreen();
  }, [isHydrated]);

  /** The open article may be the cause, so the retry starts without it. */
  function handleRenderError(error: unknown): void {
    stores.state.logError(error);
    stores.state.reader.setState({ article: null });
  }

  if (!isHydrated) return null;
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
