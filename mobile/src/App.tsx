import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { CrashFallback } from './components/layout/CrashFallback';
import { LaunchView } from './components/layout/LaunchView';
import { ToastHost } from './components/layout/ToastHost';
import { COLORS, FONTS } from './constants/theme';
import { SessionGate } from './navigation/SessionGate';
import { AdaptersContext } from './services/adapters/AdaptersContext';
import type { Adapters } from './services/adapters/types';
import type { ApiConnection } from './services/api/httpClient';
import { createAppServices } from './services/createAppServices';
import { reportError } from './services/reportError';
import { ServicesProvider } from './services/ServicesProvider';

const FONT_SOURCES = {
  ...MaterialCommunityIcons.font,
  [FONTS.regular]: Roboto_400Regular,
  [FONTS.medium]: Roboto_500Medium,
  [FONTS.bold]: Roboto_700Bold,
};

interface AppProps extends ApiConnection {
  adapters: Adapters;
}

export function App(props: AppProps): ReactElement {
  const { adapters } = props;
  const [services] = useState(() => createAppServices(props));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <AdaptersContext value={adapters}>
          <ServicesProvider services={services}>
            <SafeAreaView edges={['left', 'right']} style={styles.root}>
              <ErrorBoundary
                FallbackComponent={CrashFallback}
                onError={(error) => reportError(adapters.crashReporter, 'render', error)}
              >
                {areFontsLoaded || fontError ? <SessionGate /> : <LaunchView />}
              </ErrorBoundary>
            </SafeAreaView>
          </ServicesProvider>
        </AdaptersContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
