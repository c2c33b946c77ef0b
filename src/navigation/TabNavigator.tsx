import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { FamilyScreen } from '@/screens/family/FamilyScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tab.Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Tab.Screen name="Family" getComponent={() => FamilyScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
