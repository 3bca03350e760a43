import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ServicesContext, useServices} from './contexts/ServicesContext';
import {
  StoreContext,
  useLocalizer,
  useSelector,
  useStore,
} from './contexts/StoreContext';
import {ThemeProvider, useTheme} from './contexts/ThemeContext';
import {ToastProvider} from './contexts/ToastContext';
import {useStoreRefresh} from './hooks/useStoreRefresh';
import {RootNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/Failure/ErrorBoundary';
import {FailureScreen} from './screens/Failure/FailureScreen';
import {LaunchScreen} from './screens/Launch/LaunchScreen';

function AppContent() {
  const {crashReporter, device} = useServices();
  const {colors, isDark} = useTheme();
  const {isRightToLeft} = useLocalizer();
  const store = useStore();
  const status = useSelector(state => state.status);
  const storageErrorCode = useSelector(state => state.storageErrorCode);
  useStoreRefresh();

  useEffect(() => {
    if (status === 'ready') {
      device.setRightToLeft(isRightToLeft);
    }
  }, [device, isRightToLeft, status]);

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={crashReporter.reportCrash}>
        {status === 'loading' && <LaunchScreen />}
        {status === 'failed' && (
          <FailureScreen code={storageErrorCode} onRetry={store.refresh} />
        )}
        {status === 'ready' && <RootNavigator />}
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

export default function App({services, store}) {
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <ToastProvider>
              <AppContent />
            </ToastProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </StoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
