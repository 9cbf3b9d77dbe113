// The bottom tabs. Fleet appears only with an account.
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useDesignTokens } from '../context/DesignTokensContext';
import { useServices } from '../context/ServicesContext';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { ArchiveScreen } from '../screens/main/ArchiveScreen';
import { CoverageMapScreen } from '../screens/main/CoverageMapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TYPOGRAPHY } from '../theme/layout';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT_PT = 56;

function createIconOption(Glyph: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Glyph color={color} size={22} /> };
}

export function TabNavigator(): ReactElement {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const hasAccount = useStore(
    useServices().accountStore,
    state => state.user !== null
  );
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: TYPOGRAPHY.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT_PT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Map"
        component={CoverageMapScreen}
        options={createIconOption(MapIcon)}
      />
      <Tab.Screen
        name="Archive"
        component={ArchiveScreen}
        options={createIconOption(Archive)}
      />
      {hasAccount && (
        <Tab.Screen
          name="Fleet"
          component={FleetScreen}
          options={createIconOption(Users)}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOption(Settings)}
      />
    </Tab.Navigator>
  );
}
