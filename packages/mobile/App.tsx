// The root component: providers around the navigator.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './src/components/common/ToastProvider';
import { DesignTokensProvider } from './src/context/DesignTokensContext';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupBoundary } from './src/navigation/StartupBoundary';
import type { Services } from './src/services/createServices';

interface AppProps {
  services: Services;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Most queries read SQLite, which needs no network and is its own cache.
        networkMode: 'always',
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
      // An action runs offline too. HttpClient reports a missing connection.
      mutations: { networkMode: 'always' },
    },
  });
}

export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { mapSnapshotter } = services.platform;
  return (
    <GestureHandlerRootView>
      {mapSnapshotter && <mapSnapshotter.HiddenMap />}
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <DesignTokensProvider>
              <ToastProvider>
                <StartupBoundary>
                  <RootNavigator />
                </StartupBoundary>
              </ToastProvider>
            </DesignTokensProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
