import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import { ErrorBoundary } from '@/pages/Launch/ErrorBoundary';
import { StoreGate } from '@/pages/Launch/StoreGate';
import { type RootNavigation, RootNavigator } from '@/router/RootNavigator';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/types';
import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';

interface AppProps {
  services: Services;
  /** Called once the first page is on screen. */
  onReady?: (store: AppStore, navigation: RootNavigation) => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <StoreGate>
                {store => (
                  <Provider store={store}>
                    <RootNavigator
                      onReady={navigation => onReady?.(store, navigation)}
                    />
                  </Provider>
                )}
              </StoreGate>
            </ErrorBoundary>
          </ServicesContext>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
