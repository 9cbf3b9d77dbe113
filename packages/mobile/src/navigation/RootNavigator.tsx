// The app's native stack: onboarding, or the tabs and the screens above them.
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RecoverySheet } from '../components/recording/RecoverySheet';
import { useDesignTokens } from '../context/DesignTokensContext';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../hooks/common/useSetting';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FleetMembersScreen } from '../screens/fleet/FleetMembersScreen';
import { FleetUploadScreen } from '../screens/fleet/FleetUploadScreen';
import { FormerUploadsScreen } from '../screens/fleet/FormerUploadsScreen';
import { HeatExportScreen } from '../screens/main/HeatExportScreen';
import { CalibrationScreen } from '../screens/settings/CalibrationScreen';
import { ExclusionZoneEditorScreen } from '../screens/settings/ExclusionZoneEditorScreen';
import { ExclusionZonesScreen } from '../screens/settings/ExclusionZonesScreen';
import { ComparisonScreen } from '../screens/survey/ComparisonScreen';
import { LiveSurveyScreen } from '../screens/survey/LiveSurveyScreen';
import { PlanScaleScreen } from '../screens/survey/PlanScaleScreen';
import { StartSurveyScreen } from '../screens/survey/StartSurveyScreen';
import { SurveyDetailScreen } from '../screens/survey/SurveyDetailScreen';
import { TrimSurveyScreen } from '../screens/survey/TrimSurveyScreen';
import { COLORS, type ColorScheme } from '../theme/colors';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { colorScheme } = useDesignTokens();
  const theme = useMemo(
    () => createNavigationTheme(colorScheme),
    [colorScheme]
  );
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const accountStatus = useStore(
    useServices().accountStore,
    state => state.status
  );
  const hasFleet = useStore(
    useServices().fleetStore,
    state => state.fleet !== null
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          // On iOS, a drag on a map or a slider would otherwise go back.
          fullScreenGestureEnabled: false,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        {hasCompletedOnboarding || accountStatus !== 'signedOut' ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, title: 'Wavetrail' }}
            />
            <Stack.Screen
              name="StartSurvey"
              component={StartSurveyScreen}
              options={{ title: 'Start Survey' }}
            />
            <Stack.Screen
              name="PlanScale"
              component={PlanScaleScreen}
              options={{ title: 'Set the scale' }}
            />
            <Stack.Screen
              name="LiveSurvey"
              component={LiveSurveyScreen}
              options={{ headerShown: false, title: 'Live Survey' }}
            />
            <Stack.Screen
              name="SurveyDetail"
              component={SurveyDetailScreen}
              options={{ title: 'Survey' }}
            />
            <Stack.Screen
              name="TrimSurvey"
              component={TrimSurveyScreen}
              options={{ title: 'Trim survey' }}
            />
            <Stack.Screen
              name="Comparison"
              component={ComparisonScreen}
              options={{ title: 'Compare' }}
            />
            <Stack.Screen
              name="HeatExport"
              // Without a fleet, an open Fleet export would become a Personal one.
              navigationKey={String(hasFleet)}
              component={HeatExportScreen}
              options={{ title: 'Export squares' }}
            />
            {/* These close when the user is removed from the fleet. */}
            {hasFleet && (
              <>
                <Stack.Screen
                  name="FleetMembers"
                  component={FleetMembersScreen}
                  options={{ title: 'Fleet Members' }}
                />
                <Stack.Screen
                  name="FleetUpload"
                  component={FleetUploadScreen}
                  options={({ route }) => ({ title: route.params.upload.name })}
                />
              </>
            )}
            <Stack.Screen
              name="FormerUploads"
              component={FormerUploadsScreen}
              options={{ title: 'Former fleets' }}
            />
            <Stack.Screen
              name="Calibration"
              component={CalibrationScreen}
              options={({ route }) => ({
                title: `Calibrate ${route.params.signalType}`,
              })}
            />
            <Stack.Screen
              name="ExclusionZones"
              component={ExclusionZonesScreen}
              options={{ title: 'Private areas' }}
            />
            <Stack.Screen
              name="ExclusionZoneEditor"
              component={ExclusionZoneEditorScreen}
              options={{ title: 'Private area' }}
            />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
              options={{ title: 'Change password' }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ headerShown: false, title: 'Welcome' }}
          />
        )}
        {accountStatus !== 'signedIn' && (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={({ route }) => ({
              title: route.params.isNewAccount ? 'Create account' : 'Sign in',
            })}
          />
        )}
      </Stack.Navigator>
      <RecoverySheet />
    </NavigationContainer>
  );
}
