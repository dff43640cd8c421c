import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSettings } from '../hooks/settings';
import { DeleteAllDataScreen } from '../screens/DeleteAllDataScreen';
import { DraftsScreen } from '../screens/DraftsScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProcessingScreen } from '../screens/ProcessingScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { RestaurantDetailScreen } from '../screens/RestaurantDetailScreen';
import { RestaurantEditorScreen } from '../screens/RestaurantEditorScreen';
import { ReviewDetailScreen } from '../screens/ReviewDetailScreen';
import { ReviewEditorScreen } from '../screens/ReviewEditorScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useOpenFinishedDrafts } from './useOpenFinishedDrafts';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26 a right swipe anywhere goes back, which would take over a drag on the seek bar.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isOnboardingDone = useSettings().data?.onboardingDone;
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useOpenFinishedDrafts(navigationRef);
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Record"
              component={RecordScreen}
              options={{ animation: 'fade_from_bottom' }}
            />
            <Stack.Screen name="Processing" component={ProcessingScreen} />
            <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
            <Stack.Screen name="RestaurantDetail" component={RestaurantDetailScreen} />
            <Stack.Screen name="RestaurantEditor" component={RestaurantEditorScreen} />
            <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen name="Drafts" component={DraftsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
