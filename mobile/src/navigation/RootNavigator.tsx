import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { PhotosAndCracksScreen } from '../screens/PhotosAndCracksScreen';
import { ProjectDetailScreen } from '../screens/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SiteConditionsScreen } from '../screens/SiteConditionsScreen';
import { SurveyDetailsScreen } from '../screens/SurveyDetailsScreen';
import { SurveyScreen } from '../screens/SurveyScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { ConflictsScreen } from '../screens/ConflictsScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { UnderlayScreen } from '../screens/UnderlayScreen';
import { useAdapters } from '../services/adapters/AdaptersContext';
import { NAVIGATION_THEME } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAllowedOrientation } from './useAllowedOrientation';

// The back swipe of iOS would take over a drag on a canvas.
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false };
// From iOS 26 the back swipe starts anywhere, and would take over a swipe to the previous photo.
const GALLERY_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { depthScanner } = useAdapters();
  const orientation = useAllowedOrientation();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation }}
        // Each screen hosts its own sheets, so that a screen opened from a sheet covers it.
        screenLayout={({ children }) => <PortalProvider>{children}</PortalProvider>}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
            <Stack.Screen
              name="PhotosAndCracks"
              component={PhotosAndCracksScreen}
              options={GALLERY_SCREEN_OPTIONS}
            />
            <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="Conflicts" component={ConflictsScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="SurveyDetails" component={SurveyDetailsScreen} />
            <Stack.Screen name="Survey" component={SurveyScreen} options={CANVAS_SCREEN_OPTIONS} />
            <Stack.Screen name="SiteConditions" component={SiteConditionsScreen} />
            <Stack.Screen
              name="Underlay"
              component={UnderlayScreen}
              options={CANVAS_SCREEN_OPTIONS}
            />
            {depthScanner.isSupported() && (
              <Stack.Screen name="Scan" component={ScanScreen} options={CANVAS_SCREEN_OPTIONS} />
            )}
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
