import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AutoStopReason } from '../drafts/RecordingMonitor';

import type { EditorTarget } from '../domain/editorSession';

export type TabRoutes = {
  Home: undefined;
  Advisor: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Record: { restaurantId?: string };
  Processing: { draftId: string; stopReason?: AutoStopReason };
  ReviewEditor: EditorTarget;
  /** A new `savedAt` resets the tab, filters and scroll position, which could hide a saved review. */
  RestaurantDetail: { restaurantId: string; savedAt?: number };
  RestaurantEditor: { restaurantId?: string };
  ReviewDetail: { reviewId: string };
  Person: { personKey: string };
  Drafts: undefined;
  Privacy: undefined;
  Licences: undefined;
  DeleteAllData: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // React Navigation reads the root route types from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
