import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { memoize } from 'es-toolkit';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { CrashFallback } from './components/layout/CrashFallback';
import { LaunchView } from './components/layout/LaunchView';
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

// Android remounts the root, in the same JavaScript runtime, whenever it recreates the activity.
// A second set of services would share its storage with the transfers that the first still runs.
const getAppServices = memoize(createAppServices, { getCacheKey: ({ adapters }) => adapters });

interface AppProps extends ApiConnection {
  adapters: Adapters;
}

export function App(props: AppProps): ReactElement {
  const { adapters } = props;
  const services = getAppServices(props);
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
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
