import './global.css';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomProvider, createStore} from 'jotai';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {keyValueStoreAtom} from '@/atoms/createPersistedAtom';
import {DatabaseGate} from '@/components/DatabaseGate';
import {DatasetGate} from '@/components/DatasetGate';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {ToastHost} from '@/components/ToastHost';
import {useThemeName} from '@/hooks/useTheme';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Services} from '@/services/Services';
import {ServicesContext} from '@/services/ServicesContext';

function createQueryClient(): QueryClient {
  // Queries read the local database: they run offline, and their results
  // change only when a mutation invalidates them.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always'},
    },
  });
}

function createAtomStore({keyValueStore}: Services) {
  const store = createStore();
  store.set(keyValueStoreAtom, keyValueStore);
  return store;
}

export function App({services}: {services: Services}) {
  const [queryClient] = useState(createQueryClient);
  const [atomStore] = useState(() => createAtomStore(services));
  const themeName = useThemeName();

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AtomProvider store={atomStore}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <RootSiblingParent>
                  <StatusBar
                    barStyle={
                      themeName === 'dark' ? 'light-content' : 'dark-content'
                    }
                  />
                  <DatabaseGate>
                    <ErrorBoundary>
                      <DatasetGate>
                        <RootNavigator />
                      </DatasetGate>
                    </ErrorBoundary>
                  </DatabaseGate>
                  <ToastHost />
                </RootSiblingParent>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AtomProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
