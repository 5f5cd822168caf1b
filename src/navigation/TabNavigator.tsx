import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayersIcon, NewspaperIcon, SettingsIcon, ZapIcon } from '../components/ui/icons';
import { FONTS } from '../config/theme';
import { usePalette } from '../hooks/useTheme';
import { AppSettingsScreen } from '../screens/AppSettingsScreen';
import { BreakingFeedScreen } from '../screens/BreakingFeedScreen';
import { SourceListScreen } from '../screens/SourceListScreen';
import { TopStoriesScreen } from '../screens/TopStoriesScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;

function getTabOptions(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  // The default label on iOS is English: "Ayarlar, tab, 4 of 4".
  return { title, tabBarAccessibilityLabel: title, tabBarIcon: ({ color }) => <TabIcon size={24} color={color} /> };
}

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette['muted-foreground'],
        tabBarLabelStyle: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3, elevation: 0 },
      }}
    >
      <Tab.Screen name="BreakingFeed" component={BreakingFeedScreen} options={getTabOptions('Son Dakika', ZapIcon)} />
      <Tab.Screen name="TopStories" component={TopStoriesScreen} options={getTabOptions('Öne Çıkanlar', LayersIcon)} />
      <Tab.Screen name="SourceList" component={SourceListScreen} options={getTabOptions('Gazeteler', NewspaperIcon)} />
      <Tab.Screen name="AppSettings" component={AppSettingsScreen} options={getTabOptions('Ayarlar', SettingsIcon)} />
    </Tab.Navigator>
  );
}
