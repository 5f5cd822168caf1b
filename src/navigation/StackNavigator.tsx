import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { ArticleScreen } from '../screens/ArticleScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { DiagnosticsLogScreen } from '../screens/DiagnosticsLogScreen';
import { HeadlineSearchScreen } from '../screens/HeadlineSearchScreen';
import { HelpTopicsScreen } from '../screens/HelpTopicsScreen';
import { MutedWordsScreen } from '../screens/MutedWordsScreen';
import { PrivacyPolicyScreen } from '../screens/PrivacyPolicyScreen';
import { PrivacyPreferencesScreen } from '../screens/PrivacyPreferencesScreen';
import { ReadingSummaryScreen } from '../screens/ReadingSummaryScreen';
import { SourceDetailScreen } from '../screens/SourceDetailScreen';
import { SourceFormScreen } from '../screens/SourceFormScreen';
import { StoryCoverageScreen } from '../screens/StoryCoverageScreen';
import type { StackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** No screen is a native modal, because one would cover the bottom sheet and the toast. */
export const StackNavigator = memo(function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
      <Stack.Screen name="SourceForm" component={SourceFormScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="StoryCoverage" component={StoryCoverageScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="HeadlineSearch" component={HeadlineSearchScreen} />
      <Stack.Screen name="MutedWords" component={MutedWordsScreen} />
      <Stack.Screen name="PrivacyPreferences" component={PrivacyPreferencesScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      <Stack.Screen name="ReadingSummary" component={ReadingSummaryScreen} />
      <Stack.Screen name="DiagnosticsLog" component={DiagnosticsLogScreen} />
      <Stack.Screen name="HelpTopics" component={HelpTopicsScreen} />
    </Stack.Navigator>
  );
});
