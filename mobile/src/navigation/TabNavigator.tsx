import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common/Icon';
import { usePhotoRecovery } from '../components/pages/photos/usePhotoRecovery';
import { COLORS, FONTS, SPACING } from '../constants/theme';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParamList } from './types';

const TAB_ICON_ROW_HEIGHT = 44;
const TAB_LABEL_HEIGHT = 16;

const Tabs = createBottomTabNavigator<TabParamList>();

function createIconOptions(icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? focusedIcon : icon} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  usePhotoRecovery();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.brand,
        tabBarInactiveTintColor: COLORS.secondaryText,
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: TAB_LABEL_HEIGHT },
        tabBarStyle: {
          height: TAB_ICON_ROW_HEIGHT + TAB_LABEL_HEIGHT * fontScale + insets.bottom,
          paddingTop: SPACING.xs,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createIconOptions('home-city-outline', 'home-city')}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={createIconOptions('shape-outline', 'shape')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions('cog-outline', 'cog')}
      />
    </Tabs.Navigator>
  );
}
