import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { SnackbarHost } from './src/components/Snackbar';
import { useAppTheme } from './src/hooks/useAppTheme';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { LaunchGate } from './src/navigation/LaunchGate';
import type { Services } from './src/services/Services';
import { createAppServices } from './src/store/appServices';
import { createStore } from './src/store/createStore';
import { ThemeScope } from './src/theme/ThemeScope';

function ThemedApp() {
  const theme = useAppTheme();
  return (
    <ThemeScope theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SnackbarHost>
        <LaunchGate>
          {/* Inside the gate, so that the splash screen is hidden even if the first screen throws. */}
          <ErrorBoundary>
            <AppNavigator />
          </ErrorBoundary>
        </LaunchGate>
      </SnackbarHost>
    </ThemeScope>
  );
}

export function App({ services }: { services: Services }) {
  const [appServices] = useState(() => createAppServices(services));
  const [store] = useState(() => createStore(appServices));
  return (
    <ServicesContext.Provider value={appServices}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext.Provider>
  );
}
