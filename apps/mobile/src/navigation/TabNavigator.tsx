import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { AdvisorScreen } from '../screens/AdvisorScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useColors } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 56;

function buildTabOptions(title: string, icon: IconName) {
  const getColor = (focused: boolean) => (focused ? 'primary' : 'textSecondary');
  return {
    title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} size={21} color={getColor(focused)} maxScale={1} />
    ),
    // Android scales a line height past `maxScale`, which would push the label out of the bar.
    tabBarLabel: ({ focused }: { focused: boolean }) => (
      <AppText
        preset="tabLabel"
        color={getColor(focused)}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions('Restaurants', 'dineIn')}
      />
      <Tab.Screen
        name="Advisor"
        component={AdvisorScreen}
        options={buildTabOptions('Advisor', 'ai')}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={buildTabOptions('Search', 'search')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
