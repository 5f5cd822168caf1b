import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Story } from './feed';

export type TabParamList = {
  BreakingFeed: undefined;
  TopStories: undefined;
  SourceList: undefined;
  AppSettings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: undefined;
  SourceDetail: { sourceId: string };
  SourceForm: { sourceId?: string; initialName?: string };
  StoryCoverage: { story: Story };
  Bookmarks: undefined;
  HeadlineSearch: undefined;
  MutedWords: undefined;
  PrivacyPreferences: undefined;
  PrivacyPolicy: undefined;
  ReadingSummary: undefined;
  DiagnosticsLog: undefined;
  HelpTopics: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation.
    interface RootParamList extends StackParamList {}
  }
}
