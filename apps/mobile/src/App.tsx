import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createApiClient } from './api/createApiClient';
import { ApiClientContext } from './hooks/ApiClientContext';
import { createQueryClient } from './hooks/createQueryClient';
import { DraftQueueProvider } from './hooks/DraftQueueProvider';
import { SyncProvider } from './hooks/SyncProvider';
import { TodayProvider } from './hooks/TodayProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Launch/CrashScreen';
import { LaunchGate } from './screens/Launch/LaunchGate';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { createAppStore } from './store/store';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(createAppStore);
  const [apiClient] = useState(() => createApiClient(services.apiBaseUrl));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ApiClientContext value={apiClient}>
              <QueryClientProvider client={queryClient}>
                <StoreProvider store={store}>
                  <LaunchGate>
                    <SyncProvider>
                      <DraftQueueProvider>
                        <ErrorBoundary FallbackComponent={CrashScreen}>
                          <TodayProvider>
                            <RootNavigator />
                          </TodayProvider>
                        </ErrorBoundary>
                      </DraftQueueProvider>
                    </SyncProvider>
                  </LaunchGate>
                </StoreProvider>
              </QueryClientProvider>
            </ApiClientContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
