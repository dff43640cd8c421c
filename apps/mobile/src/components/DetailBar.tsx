import { getFocusedRouteNameFromRoute, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { BarButton, NavigationBar } from './NavigationBar';

function useBackLabel(): string {
  const routes = useNavigation().getState()?.routes ?? [];
  const { key } = useRoute();
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
  if (previousRoute?.name !== 'Tabs') {
    return 'Back';
  }
  const tabName = getFocusedRouteNameFromRoute(previousRoute) ?? 'Home';
  return tabName === 'Home' ? 'Restaurants' : tabName;
}

/** The bar of a screen that opens from several others. Its back button names the tab below it. */
export function DetailBar({ title, trailing }: { title?: string; trailing?: ReactNode }) {
  const navigation = useNavigation();
  const backProps = { label: useBackLabel(), onPress: () => navigation.goBack() };
  return (
    <NavigationBar
      title={title}
      leading={
        title === undefined ? (
          <BarButton isBack {...backProps} />
        ) : (
          <View style={styles.backIcon}>
            <IconButton icon="back" {...backProps} />
          </View>
        )
      }
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the chevron where it stands beside the label.
  backIcon: { marginLeft: -14 },
});
