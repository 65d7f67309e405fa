import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PlatformContext } from './hooks/usePlatform';
import type { Platform } from './platform';
import { Appearance } from './shell/Appearance';
import { Crashed, Opening, WouldNotOpen } from './shell/StartupScreens';
import { useSession } from './shell/useSession';
import { Workspace } from './shell/Workspace';

export function App({ platform }: { platform: Platform }) {
  const { store, failure, retry } = useSession(platform);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <Appearance mode="system">
            <ErrorBoundary FallbackComponent={Crashed}>
              {store ? (
                <Provider store={store}>
                  <Workspace />
                </Provider>
              ) : failure ? (
                <WouldNotOpen failure={failure} onRetry={retry} />
              ) : (
                <Opening />
              )}
            </ErrorBoundary>
          </Appearance>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
