import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppSettingsScreen } from '../screens/AppSettingsScreen';
import { BreakingFeedScreen } from '../screens/BreakingFeedScreen';
import { SourceListScreen } from '../screens/SourceListScreen';
import { TopStoriesScreen } from '../screens/TopStoriesScreen';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="BreakingFeed" component={BreakingFeedScreen} />
      <Tab.Screen name="TopStories" component={TopStoriesScreen} />
      <Tab.Screen name="SourceList" component={SourceListScreen} />
      <Tab.Screen name="AppSettings" component={AppSettingsScreen} />
    </Tab.Navigator>
  );
}
